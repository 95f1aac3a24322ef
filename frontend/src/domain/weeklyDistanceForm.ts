import { z } from 'zod';

import { formatDecimal } from './format';
import { createDecimalTextSchema, type FieldResult, parseField } from './numberInput';
import type { Units } from './records';
import { convertKmToUnits, convertUnitsToKm } from './units';
import { MAX_WEEKLY_KM } from './weeklyDistance';

export function formatWeeklyDistanceText(weeklyKm: number, units: Units): string {
  return formatDecimal(convertKmToUnits(weeklyKm, units), 1);
}

/** Returns kilometres. Text that still shows `prefilledKm` keeps that value exactly. */
export function parseWeeklyDistance(
  text: string,
  units: Units,
  prefilledKm: number | null,
): FieldResult<number> {
  if (prefilledKm !== null && text === formatWeeklyDistanceText(prefilledKm, units)) {
    return { value: prefilledKm };
  }
  const limitText = formatWeeklyDistanceText(MAX_WEEKLY_KM, units);
  const schema = createDecimalTextSchema('Enter your weekly distance. 0 is fine.')
    .transform((distance) => convertUnitsToKm(distance, units))
    .pipe(z.number().max(MAX_WEEKLY_KM, `Enter a distance between 0 and ${limitText} ${units}.`));
  return parseField(schema, text);
}

import type { Units } from './records';
import { createDistanceInput, parseDistance, type RunFormValues } from './runForm';
import { formatWeeklyDistanceText, parseWeeklyDistance } from './weeklyDistanceForm';

/** Shows the same run in `newUnits`. Text that cannot be read yet stays as it was typed. */
export function convertRunFormValues(
  values: RunFormValues,
  units: Units,
  newUnits: Units,
): RunFormValues {
  const distanceM = parseDistance(values.distance, units).value;
  if (distanceM === undefined) return values;
  return { ...values, distance: createDistanceInput(distanceM, newUnits) };
}

/** Shows the same weekly distance in `newUnits`. Text that cannot be read stays as it was typed. */
export function convertWeeklyDistanceText(text: string, units: Units, newUnits: Units): string {
  const { value } = parseWeeklyDistance(text, units, null);
  return value === undefined ? text : formatWeeklyDistanceText(value, newUnits);
}

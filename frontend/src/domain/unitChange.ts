import type { Units } from './records';
import {
  createDistanceInput,
  type RunFormContext,
  type RunFormValues,
  validateRunForm,
} from './runForm';
import { formatWeeklyDistanceText, parseWeeklyDistance } from './weeklyDistanceForm';

/** Shows the same run in `newUnits`. Text that cannot be read yet stays as it was typed. */
export function convertRunFormValues(
  values: RunFormValues,
  context: RunFormContext,
  newUnits: Units,
): RunFormValues {
  const distanceM =
    values.distance.exactM ?? validateRunForm(values, context).performance?.distanceM;
  if (distanceM === undefined) return values;
  return { ...values, distance: createDistanceInput(distanceM, newUnits) };
}

/** Shows the same weekly distance in `newUnits`. Text that cannot be read stays as it was typed. */
export function convertWeeklyDistanceText(text: string, units: Units, newUnits: Units): string {
  const { value } = parseWeeklyDistance(text, units, null);
  return value === undefined ? text : formatWeeklyDistanceText(value, newUnits);
}

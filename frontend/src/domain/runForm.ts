import { min } from 'date-fns/min';
import { setHours } from 'date-fns/setHours';
import { z } from 'zod';

import { addLocalDays, type DateRange, parseLocalDate } from './dates';
import { formatDecimal, formatDuration, splitDuration } from './format';
import {
  createDecimalTextSchema,
  type DurationText,
  durationTextSchema,
  EMPTY_DURATION_TEXT,
  type FieldResult,
  parseField,
} from './numberInput';
import type { LocalDate, Performance, Run, RunKind, Timestamp, Units } from './records';
import {
  FASTEST_PACE_S_PER_KM,
  isDistanceInLimits,
  isPaceInLimits,
  MAX_RUN_AGE_DAYS,
  MAX_RUN_DISTANCE_M,
  MIN_RUN_DISTANCE_M,
  SLOWEST_PACE_S_PER_KM,
} from './runLimits';
import { computePace, convertMetresToUnits, convertUnitsToMetres } from './units';

/** A validated run, before it has an id. */
export type RunEntry = Pick<Run, 'distanceM' | 'durationS' | 'localDate' | 'kind'>;

export interface DistanceInput {
  text: string;
  /** The metres that `text` rounds, from a preset or a stored run. Null once the runner types. */
  exactM: number | null;
}

export interface RunFormValues {
  distance: DistanceInput;
  duration: DurationText;
  localDate: LocalDate;
  kind: RunKind;
}

export interface RunFormContext {
  units: Units;
  today: LocalDate;
  /** The date of the run being edited, which stays valid however old it becomes. */
  storedDate?: LocalDate;
}

export type RunFormErrors = Partial<Record<'distance' | 'duration' | 'localDate', string>>;

interface RunFormResult {
  /** Null while any field has an error. */
  entry: RunEntry | null;
  /** The distance and time as typed, for the live pace. Null until both can be read. */
  performance: Performance | null;
  errors: RunFormErrors;
}

export function createDistanceInput(distanceM: number, units: Units): DistanceInput {
  return { text: formatDecimal(convertMetresToUnits(distanceM, units), 2), exactM: distanceM };
}

export function createEmptyRunFormValues(today: LocalDate): RunFormValues {
  const distance = { text: '', exactM: null };
  return { distance, duration: EMPTY_DURATION_TEXT, localDate: today, kind: 'race' };
}

export function createRunFormValues(entry: RunEntry, units: Units): RunFormValues {
  const { hours, minutes, seconds } = splitDuration(entry.durationS);
  return {
    distance: createDistanceInput(entry.distanceM, units),
    duration: {
      hours: String(hours),
      minutes: String(minutes),
      seconds: String(seconds).padStart(2, '0'),
    },
    localDate: entry.localDate,
    kind: entry.kind,
  };
}

export function getRunDateRange(today: LocalDate): DateRange {
  return { from: addLocalDays(today, -MAX_RUN_AGE_DAYS), to: today };
}

/** A manual run has a day but no time: it starts at noon, or now while noon is still ahead. */
export function computeManualStartTime(localDate: LocalDate, now: Timestamp): Timestamp {
  return min([setHours(parseLocalDate(localDate), 12), new Date(now)]).toISOString();
}

// Both messages round their limits inwards, so that each limit that they name is accepted.
function describeDistanceLimits(units: Units): string {
  const lowest = Math.ceil(convertMetresToUnits(MIN_RUN_DISTANCE_M, units) * 100) / 100;
  const highest = Math.floor(convertMetresToUnits(MAX_RUN_DISTANCE_M, units) * 100) / 100;
  return `Enter a distance between ${lowest} and ${highest} ${units}.`;
}

function describePaceLimits(performance: Performance, units: Units): string {
  const fastestS = Math.ceil(
    computePace({ distanceM: 1000, durationS: FASTEST_PACE_S_PER_KM }, units),
  );
  const slowestS = Math.floor(
    computePace({ distanceM: 1000, durationS: SLOWEST_PACE_S_PER_KM }, units),
  );
  const paceS = computePace(performance, units);
  const displayedPaceS =
    paceS < fastestS ? Math.min(paceS, fastestS - 1) : Math.max(paceS, slowestS + 1);
  return (
    `That's a pace of ${formatDuration(displayedPaceS)} /${units}. ` +
    `Enter a run between ${formatDuration(fastestS)} and ${formatDuration(slowestS)} /${units}.`
  );
}

/** Returns a hint if reading hours as minutes, and minutes as seconds, gives a valid pace. */
export function suggestShiftedTime(text: DurationText, distanceM: number): string | null {
  const hoursS = parseField(durationTextSchema, {
    ...EMPTY_DURATION_TEXT,
    hours: text.hours,
  }).value;
  const shiftedText = { hours: '', minutes: text.hours, seconds: text.minutes };
  const durationS = parseField(durationTextSchema, shiftedText).value;
  if (!hoursS || !durationS || !isPaceInLimits({ distanceM, durationS })) return null;
  return `Did you mean ${formatDuration(durationS)}? The first box is for hours.`;
}

function describePaceError(performance: Performance, text: DurationText, units: Units): string {
  const limitsText = describePaceLimits(performance, units);
  const hint = suggestShiftedTime(text, performance.distanceM);
  return hint ? `${limitsText} ${hint}` : limitsText;
}

export function parseDistance({ text, exactM }: DistanceInput, units: Units): FieldResult<number> {
  if (exactM !== null) return { value: exactM };
  const schema = createDecimalTextSchema('Enter the distance.')
    .transform((distance) => convertUnitsToMetres(distance, units))
    .refine(isDistanceInLimits, describeDistanceLimits(units));
  return parseField(schema, text);
}

function parseDate(localDate: LocalDate, context: RunFormContext): FieldResult<LocalDate> {
  if (localDate === context.storedDate) return { value: localDate };
  const { from, to } = getRunDateRange(context.today);
  const schema = z.iso
    .date('Choose a date.')
    .refine((date) => date <= to, 'That date is in the future. Choose today or earlier.')
    .refine((date) => date >= from, `Choose a date in the last ${MAX_RUN_AGE_DAYS} days.`);
  return parseField(schema, localDate);
}

export function validateRunForm(values: RunFormValues, context: RunFormContext): RunFormResult {
  const distance = parseDistance(values.distance, context.units);
  const duration = parseField(durationTextSchema, values.duration);
  const date = parseDate(values.localDate, context);
  const performance =
    distance.value === undefined || duration.value === undefined
      ? null
      : { distanceM: distance.value, durationS: duration.value };
  const paceError =
    performance && !isPaceInLimits(performance)
      ? describePaceError(performance, values.duration, context.units)
      : undefined;
  const isValid = performance && !paceError && !date.error;
  return {
    entry: isValid ? { ...performance, localDate: values.localDate, kind: values.kind } : null,
    performance,
    errors: {
      distance: distance.error,
      duration: duration.error ?? paceError,
      localDate: date.error,
    },
  };
}

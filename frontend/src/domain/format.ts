import { format } from 'date-fns/format';

import { addLocalDays, parseLocalDate, toLocalDate } from './dates';
import type { LocalDate, Performance, RunKind, Timestamp, Units } from './records';
import { computePace, convertKmToUnits, convertMetresToUnits } from './units';

export const RUN_KIND_LABELS: Record<RunKind, string> = {
  race: 'Race',
  hard: 'Hard run',
  easy: 'Easy run',
};

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds to whole seconds before splitting, so that no part reaches 60. */
export function splitDuration(durationS: number): DurationParts {
  'worklet';
  const roundedS = Math.round(durationS);
  return {
    hours: Math.floor(roundedS / 3600),
    minutes: Math.floor((roundedS % 3600) / 60),
    seconds: roundedS % 60,
  };
}

/** "47:30" or "1:50:19". A worklet, because the Reveal formats on the UI thread. */
export function formatDuration(durationS: number): string {
  'worklet';
  const { hours, minutes, seconds } = splitDuration(durationS);
  const paddedSeconds = String(seconds).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${paddedSeconds}`
    : `${minutes}:${paddedSeconds}`;
}

/** "1 run" or "3 runs", for nouns with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "47 minutes 30 seconds", for screen readers. */
export function formatSpokenDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  const spokenParts = [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ];
  return spokenParts.filter(Boolean).join(' ') || '0 seconds';
}

/** Subtracts the displayed times, so that the three numbers on a screen add up. */
export function subtractRoundedDurations(minuendS: number, subtrahendS: number): number {
  return Math.round(minuendS) - Math.round(subtrahendS);
}

/** The magnitude of a time difference: "30 s" under a minute, otherwise "2:30". */
export function formatDurationDifference(differenceS: number): string {
  const magnitudeS = Math.round(Math.abs(differenceS));
  return magnitudeS < 60 ? `${magnitudeS} s` : formatDuration(magnitudeS);
}

/** "5:00 /km" or "8:03 /mi". */
export function formatPace(performance: Performance, units: Units): string {
  return `${formatDuration(computePace(performance, units))} /${units}`;
}

/** "10.0 km" or "6.2 mi". */
export function formatDistance(distanceM: number, units: Units): string {
  return `${convertMetresToUnits(distanceM, units).toFixed(1)} ${units}`;
}

/** At most `fractionDigits` decimals, with no trailing zeros. */
export function formatDecimal(value: number, fractionDigits: number): string {
  return String(Number(value.toFixed(fractionDigits)));
}

/** "30 km", "32.5 km" or "18.6 mi". */
export function formatWeeklyDistance(weeklyKm: number, units: Units): string {
  return `${formatDecimal(convertKmToUnits(weeklyKm, units), 1)} ${units}`;
}

/** "10.0 km in 48:30". */
export function formatPerformance({ distanceM, durationS }: Performance, units: Units): string {
  return `${formatDistance(distanceM, units)} in ${formatDuration(durationS)}`;
}

/** "5.0%". */
export function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

/** "3 Mar". */
export function formatShortDate(localDate: LocalDate): string {
  return format(parseLocalDate(localDate), 'd MMM');
}

/** "3 Mar 2028". */
export function formatLongDate(localDate: LocalDate): string {
  return format(parseLocalDate(localDate), 'd MMM yyyy');
}

/** "3 Mar" in the current year, otherwise "3 Mar 2026". */
export function formatDate(localDate: LocalDate, today: LocalDate): string {
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatShortDate(localDate) : formatLongDate(localDate);
}

/** "Today, 3 Mar", "Yesterday, 2 Mar" or "1 Mar". */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  const dateText = formatDate(localDate, today);
  if (localDate === today) return `Today, ${dateText}`;
  if (localDate === addLocalDays(today, -1)) return `Yesterday, ${dateText}`;
  return dateText;
}

/** "08:12" today, otherwise "3 Mar, 08:12". */
export function formatTimestamp(timestamp: Timestamp, today: LocalDate): string {
  const localDate = toLocalDate(timestamp);
  const timeText = format(new Date(timestamp), 'HH:mm');
  return localDate === today ? timeText : `${formatDate(localDate, today)}, ${timeText}`;
}

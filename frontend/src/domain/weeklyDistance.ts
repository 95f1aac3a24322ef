import { addLocalDays, isInDateRange } from './dates';
import type { DistinctRun } from './deduplication';
import type { Connection, LocalDate, Timestamp, User } from './records';

export const MAX_WEEKLY_KM = 250;
const AVERAGE_WEEK_COUNT = 4;
export const AVERAGE_WINDOW_DAYS = 7 * AVERAGE_WEEK_COUNT;
const AVERAGE_WINDOW_MS = AVERAGE_WINDOW_DAYS * 24 * 60 * 60 * 1000;

export function sumDistanceKm(runs: DistinctRun[]): number {
  return runs.reduce((totalM, run) => totalM + run.distanceM, 0) / 1000;
}

/** The runs that count as distance in the week that starts on the Monday `weekStart`. */
export function filterRunsInWeek(runs: DistinctRun[], weekStart: LocalDate): DistinctRun[] {
  const week = { from: weekStart, to: addLocalDays(weekStart, 6) };
  return runs.filter((run) => !run.isExcluded && isInDateRange(run.localDate, week));
}

/** The time of the last import, from any source, that returned a run. */
export function findLastImportTime(connections: Connection[]): Timestamp | null {
  const importTimes = connections.flatMap((connection) => connection.lastSyncAt ?? []);
  return importTimes.sort().at(-1) ?? null;
}

/** A quarter of the distance in the 28 days that end at `windowEnd`. */
export function computeAverageWeeklyKm(runs: DistinctRun[], windowEnd: Timestamp): number {
  const windowStart = new Date(Date.parse(windowEnd) - AVERAGE_WINDOW_MS).toISOString();
  const countedRuns = runs.filter(
    (run) => !run.isExcluded && run.startedAt > windowStart && run.startedAt <= windowEnd,
  );
  return Math.min(MAX_WEEKLY_KM, sumDistanceKm(countedRuns) / AVERAGE_WEEK_COUNT);
}

/** The window ends at the last import, so the value does not decay when imports stop. */
export function resolveWeeklyKm(
  user: User,
  runs: DistinctRun[],
  lastImportTime: Timestamp | null,
): number {
  return user.weeklyKmSource === 'auto' && lastImportTime !== null
    ? computeAverageWeeklyKm(runs, lastImportTime)
    : user.weeklyKm;
}

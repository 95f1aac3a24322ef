import { compareStrings } from './compare';
import { addLocalDays } from './dates';
import type { DistinctRun } from './deduplication';
import { predictRaceTime } from './forecast';
import type { Baseline, LocalDate, Performance } from './records';
import { isPerformanceInLimits } from './runLimits';

export const RECENT_RUN_DAYS = 90;
export const MIN_BASELINE_DISTANCE_M = 3000;
const RACE_PREFERENCE_FACTOR = 1.01;
const RANKING_DISTANCE_M = 10000;
/** Keeps a race that is exactly 1% slower within the limit after floating-point rounding. */
const RANKING_TOLERANCE_S = 1e-6;

export interface BaselineSelection {
  run: DistinctRun;
  chosenBy: Baseline['chosenBy'];
  isOld: boolean;
  isShort: boolean;
}

/** The formula ranks runs in the same order at every goal distance, so one distance ranks all. */
export function computeRankingTime(run: Performance): number {
  return predictRaceTime(run, RANKING_DISTANCE_M);
}

/** The first day that still counts as recent. */
export function getRecentStartDate(today: LocalDate): LocalDate {
  return addLocalDays(today, -RECENT_RUN_DAYS);
}

export function canBeBaseline(run: DistinctRun): boolean {
  return !run.isExcluded && isPerformanceInLimits(run);
}

/** The runs that the automatic choice considers first. */
export function filterPreferredRuns(runs: DistinctRun[], today: LocalDate): DistinctRun[] {
  const recentStartDate = getRecentStartDate(today);
  return runs.filter(
    (run) =>
      run.localDate >= recentStartDate &&
      run.distanceM >= MIN_BASELINE_DISTANCE_M &&
      canBeBaseline(run),
  );
}

/** Returns the fastest run, or the fastest race within 1% of it. The newer run wins a tie. */
export function findBestRun(runs: DistinctRun[]): DistinctRun | undefined {
  const timedRuns = runs.map((run) => ({ run, timeS: computeRankingTime(run) }));
  const fastestS = timedRuns.reduce((lowestS, { timeS }) => Math.min(lowestS, timeS), Infinity);
  const raceLimitS = RACE_PREFERENCE_FACTOR * fastestS + RANKING_TOLERANCE_S;
  const closeRuns = timedRuns
    .filter(({ timeS }) => timeS <= raceLimitS)
    .sort(
      (left, right) =>
        left.timeS - right.timeS ||
        compareStrings(right.run.startedAt, left.run.startedAt) ||
        compareStrings(left.run.id, right.run.id),
    )
    .map(({ run }) => run);
  return closeRuns.find((run) => run.kind === 'race') ?? closeRuns[0];
}

export function findAutomaticBaseline(
  runs: DistinctRun[],
  today: LocalDate,
): DistinctRun | undefined {
  return findBestRun(filterPreferredRuns(runs, today)) ?? findBestRun(runs.filter(canBeBaseline));
}

/** Finds the run that has `runId` among its copies, if it can be a baseline. */
export function findUsableRun(runs: DistinctRun[], runId: string): DistinctRun | undefined {
  return runs.find((run) => run.copyIds.includes(runId) && canBeBaseline(run));
}

/** The runner's `choice` stands while its run exists and is not excluded. */
export function chooseBaseline(
  runs: DistinctRun[],
  choice: Baseline | null,
  today: LocalDate,
): BaselineSelection | null {
  const chosenRun = choice?.runId ? findUsableRun(runs, choice.runId) : undefined;
  const run = chosenRun ?? findAutomaticBaseline(runs, today);
  if (!run) return null;
  return {
    run,
    chosenBy: chosenRun ? 'user' : 'auto',
    isOld: run.localDate < getRecentStartDate(today),
    isShort: run.distanceM < MIN_BASELINE_DISTANCE_M,
  };
}

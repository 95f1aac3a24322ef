import { canBeBaseline, findBestRun } from './baseline';
import { addLocalDays } from './dates';
import type { DistinctRun } from './deduplication';
import { RACE_DISTANCES } from './distances';
import {
  computeWeekTarget,
  type ForecastResult,
  PLAN_WEEK_COUNT,
  predictRaceTime,
} from './forecast';
import { findForecastBefore, recomputeForecast } from './forecastHistory';
import { subtractRoundedDurations } from './format';
import { getPlanWeekNumber, getPlanWeekStart } from './plan';
import type { Forecast, LocalDate, User } from './records';
import { filterRunsInWeek, sumDistanceKm } from './weeklyDistance';

const EFFORT_WINDOW_DAYS = 28;
const ON_TRACK_TOLERANCE = 0.005;

interface ProgressInputs {
  user: User;
  /** The current forecast's time for today. */
  todayS: number;
  reference: ForecastResult;
  /** Oldest first. */
  forecasts: Forecast[];
  runs: DistinctRun[];
  today: LocalDate;
}

export interface PlanComparison {
  kind: 'ahead' | 'onTrack' | 'behind';
  /** The week of the reference curve that is compared; 0 is its start. */
  week: number;
  targetS: number;
  /** The time that is judged, at the goal distance. */
  timeS: number;
  /** Whole seconds; negative when `timeS` is slower than `targetS`. */
  aheadS: number;
}

export type ProgressStatus = { kind: 'upcoming' } | { kind: 'needsEffort' } | PlanComparison;

export interface Progress {
  status: ProgressStatus;
  /** The best race or hard run of the last four weeks, preferring those after week 1. */
  recentEffort: DistinctRun | null;
  /** The predicted time at the end of each week, from week 0. The last one is today's. */
  weeklyTimesS: number[];
  /** The distance of each week that has begun, from week 1. */
  weeklyDistancesKm: number[];
}

/** The plan week of `localDate`, limited to 0 before the plan and 12 after it. */
function getClampedWeek({ planStartDate }: User, localDate: LocalDate): number {
  return Math.min(PLAN_WEEK_COUNT, Math.max(0, getPlanWeekNumber(planStartDate, localDate)));
}

/** After the plan, the window stays open from its last four weeks, so that a result stands. */
function findRecentEffort({ user, runs, today }: ProgressInputs): DistinctRun | null {
  const planEndDate = addLocalDays(getPlanWeekStart(user.planStartDate, PLAN_WEEK_COUNT), 6);
  const windowEndDate = today < planEndDate ? today : planEndDate;
  const cutoffDate = addLocalDays(windowEndDate, -EFFORT_WINDOW_DAYS);
  const efforts = runs.filter(
    (run) => run.kind !== 'easy' && canBeBaseline(run) && run.localDate > cutoffDate,
  );
  const midPlanEfforts = efforts.filter((run) => getComparisonWeek(user, run.localDate) > 0);
  return findBestRun(midPlanEfforts) ?? findBestRun(efforts) ?? null;
}

/** The reference is fixed when week 1 ends, so that week is compared with the curve's start. */
function getComparisonWeek(user: User, localDate: LocalDate): number {
  const week = getClampedWeek(user, localDate);
  return week === 1 ? 0 : week;
}

function compareWithPlan(reference: ForecastResult, week: number, timeS: number): PlanComparison {
  const targetS = computeWeekTarget(reference.todayS, reference.gainFraction, week);
  const aheadS = subtractRoundedDurations(targetS, timeS);
  const isOnTrack = Math.abs(aheadS) <= ON_TRACK_TOLERANCE * targetS;
  if (isOnTrack) return { kind: 'onTrack', week, targetS, timeS, aheadS };
  return { kind: aheadS > 0 ? 'ahead' : 'behind', week, targetS, timeS, aheadS };
}

/** Mid-plan, `effort` is judged by its own time in its own week, whichever run is the baseline. */
function compareEffort(inputs: ProgressInputs, effort: DistinctRun): PlanComparison {
  const { user, reference, todayS, today } = inputs;
  const effortS = predictRaceTime(effort, RACE_DISTANCES[user.goalDistance].distanceM);
  if (getPlanWeekNumber(user.planStartDate, today) > PLAN_WEEK_COUNT) {
    return compareWithPlan(reference, PLAN_WEEK_COUNT, Math.min(effortS, todayS));
  }
  const week = getComparisonWeek(user, effort.localDate);
  return compareWithPlan(reference, week, week === 0 ? todayS : effortS);
}

/** Whether `status` is a time at or under the reference forecast for week 12. */
export function isFinalTargetMet(status: ProgressStatus): boolean {
  return 'aheadS' in status && status.week === PLAN_WEEK_COUNT && status.aheadS >= 0;
}

function computeStatus(inputs: ProgressInputs, effort: DistinctRun | null): ProgressStatus {
  const { user, reference, todayS, today } = inputs;
  if (today < user.planStartDate) return { kind: 'upcoming' };
  if (effort) return compareEffort(inputs, effort);
  const comparison = compareWithPlan(reference, getComparisonWeek(user, today), todayS);
  // An old or easy run can prove a gain, but never that the runner is behind.
  const isGainProven = comparison.kind === 'ahead' || isFinalTargetMet(comparison);
  return isGainProven ? comparison : { kind: 'needsEffort' };
}

export function computeProgress(inputs: ProgressInputs): Progress {
  const { user, todayS, reference, forecasts, runs, today } = inputs;
  const currentWeek = getClampedWeek(user, today);
  const begunWeeks = Array.from({ length: currentWeek }, (_, index) => index + 1);
  const recentEffort = findRecentEffort(inputs);

  function getTimeAtEndOfWeek(week: number): number {
    const record = findForecastBefore(forecasts, getPlanWeekStart(user.planStartDate, week + 1));
    if (week === currentWeek || !record) return todayS;
    return recomputeForecast(record, user.goalDistance).todayS;
  }

  return {
    status: computeStatus(inputs, recentEffort),
    recentEffort,
    weeklyTimesS: [reference.todayS, ...begunWeeks.map(getTimeAtEndOfWeek)],
    weeklyDistancesKm: begunWeeks.map((week) =>
      sumDistanceKm(filterRunsInWeek(runs, getPlanWeekStart(user.planStartDate, week))),
    ),
  };
}

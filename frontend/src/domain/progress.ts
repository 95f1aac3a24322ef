import { canBeBaseline } from './baseline';
import { compareStrings } from './compare';
import { addLocalDays } from './dates';
import type { DistinctRun } from './deduplication';
import { computeWeekTarget, type ForecastResult, PLAN_WEEK_COUNT } from './forecast';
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
  /** Whole seconds; negative when today's time is slower than `targetS`. */
  aheadS: number;
}

export type ProgressStatus = { kind: 'upcoming' } | { kind: 'needsEffort' } | PlanComparison;

export interface Progress {
  status: ProgressStatus;
  /** The newest race or hard run of the last four weeks. */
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
  const efforts = runs
    .filter((run) => run.kind !== 'easy' && canBeBaseline(run) && run.localDate > cutoffDate)
    .sort((left, right) => compareStrings(left.localDate, right.localDate));
  return efforts.at(-1) ?? null;
}

/** Fitness shows only in a hard effort, so the curve is read in the week of the newest one. */
function getComparisonWeek({ user, today }: ProgressInputs, effort: DistinctRun | null): number {
  if (getPlanWeekNumber(user.planStartDate, today) > PLAN_WEEK_COUNT) return PLAN_WEEK_COUNT;
  const week = getClampedWeek(user, effort?.localDate ?? today);
  // The reference is fixed when week 1 ends, so it starts from the runs of that week.
  return week === 1 ? 0 : week;
}

function compareWithPlan({ reference, todayS }: ProgressInputs, week: number): PlanComparison {
  const targetS = computeWeekTarget(reference.todayS, reference.gainFraction, week);
  const aheadS = subtractRoundedDurations(targetS, todayS);
  const isOnTrack = Math.abs(aheadS) <= ON_TRACK_TOLERANCE * targetS;
  if (isOnTrack) return { kind: 'onTrack', week, targetS, aheadS };
  return { kind: aheadS > 0 ? 'ahead' : 'behind', week, targetS, aheadS };
}

function computeStatus(inputs: ProgressInputs, effort: DistinctRun | null): ProgressStatus {
  if (inputs.today < inputs.user.planStartDate) return { kind: 'upcoming' };
  const comparison = compareWithPlan(inputs, getComparisonWeek(inputs, effort));
  // An old or easy run can prove that the runner is ahead, but never that they are behind.
  return effort || comparison.kind === 'ahead' ? comparison : { kind: 'needsEffort' };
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

import type { CurrentForecast } from './currentForecast';
import { addLocalDays, countDaysBetween, getWeekStart } from './dates';
import { computeWeekTarget, type ForecastResult, PLAN_WEEK_COUNT } from './forecast';
import { findForecastBefore, recomputeForecast } from './forecastHistory';
import type { Forecast, LocalDate, User } from './records';

export type PlanStatus =
  { phase: 'upcoming' } | { phase: 'active'; week: number } | { phase: 'finished' };

export interface PlanWeek {
  week: number;
  monday: LocalDate;
  targetS: number;
  /** The target without the gain already made; null unless the baseline is from this plan. */
  adjustedTargetS: number | null;
}

/** The Monday on or after `today`. */
export function computePlanStartDate(today: LocalDate): LocalDate {
  return getWeekStart(addLocalDays(today, 6));
}

/** The plan week that holds `localDate`: under 1 before the plan, over 12 after it. */
export function getPlanWeekNumber(planStartDate: LocalDate, localDate: LocalDate): number {
  return Math.floor(countDaysBetween(planStartDate, localDate) / 7) + 1;
}

export function getPlanWeekStart(planStartDate: LocalDate, week: number): LocalDate {
  return addLocalDays(planStartDate, 7 * (week - 1));
}

export function getPlanStatus(planStartDate: LocalDate, today: LocalDate): PlanStatus {
  const week = getPlanWeekNumber(planStartDate, today);
  if (week < 1) return { phase: 'upcoming' };
  if (week > PLAN_WEEK_COUNT) return { phase: 'finished' };
  return { phase: 'active', week };
}

export function buildPlanWeeks(forecast: CurrentForecast, planStartDate: LocalDate): PlanWeek[] {
  const { todayS, gainFraction, weekly, baseline } = forecast;
  const baselineWeek = getPlanWeekNumber(planStartDate, baseline.run.localDate);
  // A run in week 1 sets the reference forecast, so it is the starting point and holds no gain.
  const isBaselineMidPlan = baselineWeek > 1;
  // A baseline from week k already holds k weeks of gain, which the curve would count again.
  const adjustmentFactor = todayS / computeWeekTarget(todayS, gainFraction, baselineWeek);
  return weekly.map((targetS, index) => {
    const week = index + 1;
    const isAdjusted = isBaselineMidPlan && week >= baselineWeek;
    return {
      week,
      monday: getPlanWeekStart(planStartDate, week),
      targetS,
      adjustedTargetS: isAdjusted ? targetS * adjustmentFactor : null,
    };
  });
}

/** The time that paces and splits aim for. */
export function getEffectiveTarget({ targetS, adjustedTargetS }: PlanWeek): number {
  return adjustedTargetS ?? targetS;
}

/** The forecast that progress is judged against: the last one before week 1 ends. */
export function computeReferenceForecast(forecasts: Forecast[], user: User): ForecastResult | null {
  const record = findForecastBefore(forecasts, getPlanWeekStart(user.planStartDate, 2));
  return record ? recomputeForecast(record, user.goalDistance) : null;
}

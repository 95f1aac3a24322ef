import type { CurrentForecast } from './currentForecast';
import type { ForecastResult } from './forecast';
import { subtractRoundedDurations } from './format';
import { getPlanWeekNumber } from './plan';
import type { LocalDate } from './records';

export interface PlanResult {
  /** `unmeasured`: the baseline is from week 1 or earlier, or is an easy run that falls short. */
  outcome: 'reached' | 'missed' | 'unmeasured';
  /** Whole seconds by which today's time beats the reference's week 12. Negative when slower. */
  marginS: number;
}

export function computePlanResult(
  forecast: CurrentForecast,
  reference: ForecastResult,
  planStartDate: LocalDate,
): PlanResult {
  const marginS = subtractRoundedDurations(reference.week12S, forecast.todayS);
  const { localDate, kind } = forecast.baseline.run;
  if (getPlanWeekNumber(planStartDate, localDate) <= 1) return { outcome: 'unmeasured', marginS };
  if (marginS >= 0) return { outcome: 'reached', marginS };
  return { outcome: kind === 'easy' ? 'unmeasured' : 'missed', marginS };
}

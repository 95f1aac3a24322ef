import type { CurrentForecast } from './currentForecast';
import type { ForecastResult } from './forecast';
import { subtractRoundedDurations } from './format';
import type { LocalDate } from './records';

export interface PlanResult {
  /** `unmeasured`: the baseline predates the plan, so it says nothing about the 12 weeks. */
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
  if (forecast.baseline.run.localDate < planStartDate) return { outcome: 'unmeasured', marginS };
  return { outcome: marginS >= 0 ? 'reached' : 'missed', marginS };
}

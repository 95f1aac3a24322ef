import type { CurrentForecast } from './currentForecast';
import { computeForecast, type ForecastResult, MAX_GAIN_WEEKLY_KM } from './forecast';
import { subtractRoundedDurations } from './format';
import type { Units } from './records';
import { convertKmToUnits } from './units';

const MAX_EXTRA_WEEKLY_KM = 30;
const STEEP_INCREASE_SHARE = 0.5;

export interface WhatIfResult extends ForecastResult {
  /** Whole seconds gained over the base forecast. */
  gainedS: number;
  /** Some or all of the extra distance is past the point where the gain stops growing. */
  isPastGainCap: boolean;
  /** The extra distance is over half of the current distance. */
  isSteepIncrease: boolean;
}

/** The slider's upper end, in whole `units`. */
export function getMaxExtraDistance(units: Units): number {
  return Math.floor(convertKmToUnits(MAX_EXTRA_WEEKLY_KM, units));
}

export function computeWhatIf(forecast: CurrentForecast, extraWeeklyKm: number): WhatIfResult {
  const weeklyKm = forecast.weeklyKm + extraWeeklyKm;
  const result = computeForecast(forecast.baseline.run, forecast.distanceM, weeklyKm);
  return {
    ...result,
    gainedS: subtractRoundedDurations(forecast.week12S, result.week12S),
    isPastGainCap: weeklyKm > MAX_GAIN_WEEKLY_KM,
    isSteepIncrease: extraWeeklyKm > STEEP_INCREASE_SHARE * forecast.weeklyKm,
  };
}

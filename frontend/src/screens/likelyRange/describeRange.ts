import type { CurrentForecast } from '../../domain/currentForecast';
import { RACE_DISTANCES } from '../../domain/distances';
import { formatDuration, formatWeeklyDistance } from '../../domain/format';
import type { FormulaPosition, LikelyRangeResult } from '../../domain/predictionInterval';
import type { Units } from '../../domain/records';

const POSITION_TEXTS: Record<Exclude<FormulaPosition, 'middle'>, string> = {
  fasterThanRange: 'faster than this range',
  fastEnd: 'at the fast end',
  slowEnd: 'at the slow end',
};

/** Says why today's time is off the middle of `range`. Null when it is not. */
export function describeRangePosition(
  range: LikelyRangeResult,
  forecast: CurrentForecast,
  units: Units,
): string | null {
  const { position, medianS } = range;
  if (position === 'middle') return null;
  const { todayS, weeklyKm, distance } = forecast;
  const { noun } = RACE_DISTANCES[distance];
  const cause =
    todayS < medianS
      ? `On ${formatWeeklyDistance(weeklyKm, units)} a week, most runners slow more over a ${noun} than the formula assumes.`
      : `Most runners fade over a run as long as yours, so the formula underrates their ${noun}.`;
  return `${formatDuration(todayS)} is ${POSITION_TEXTS[position]}, and ${formatDuration(medianS)} is typical. ${cause}`;
}

import { type BaselineSelection, chooseBaseline } from './baseline';
import type { DistinctRun } from './deduplication';
import { RACE_DISTANCES } from './distances';
import { computeForecast, type ForecastResult } from './forecast';
import type { Baseline, DistanceKey, LocalDate, Timestamp, User } from './records';
import { resolveWeeklyKm } from './weeklyDistance';

export interface ForecastInputs {
  user: User;
  runs: DistinctRun[];
  choice: Baseline | null;
  lastImportTime: Timestamp | null;
  today: LocalDate;
}

export interface CurrentForecast extends ForecastResult {
  distance: DistanceKey;
  distanceM: number;
  baseline: BaselineSelection;
  weeklyKm: number;
}

export function computeForecastForDistance(
  { baseline, weeklyKm }: Pick<CurrentForecast, 'baseline' | 'weeklyKm'>,
  distance: DistanceKey,
): CurrentForecast {
  const { distanceM } = RACE_DISTANCES[distance];
  const result = computeForecast(baseline.run, distanceM, weeklyKm);
  return { ...result, distance, distanceM, baseline, weeklyKm };
}

/** Returns the forecast for the runner's goal, or null when no run can be a baseline. */
export function deriveForecast(inputs: ForecastInputs): CurrentForecast | null {
  const { user, runs, choice, lastImportTime, today } = inputs;
  const baseline = chooseBaseline(runs, choice, today);
  if (!baseline) return null;
  const weeklyKm = resolveWeeklyKm(user, runs, lastImportTime);
  return computeForecastForDistance({ baseline, weeklyKm }, user.goalDistance);
}

import type { CurrentForecast } from './currentForecast';
import { RACE_DISTANCES } from './distances';
import coefficients from './predictionIntervalCoefficients.json';
import { evaluateModel, type PredictionInterval } from './predictionIntervalModel';
import type { Performance } from './records';
import { MAX_RUN_DISTANCE_M } from './runLimits';

/** Admits 3 miles, and a 5K that a watch measured short. */
const MIN_DISTANCE_M = 4750;
/** The closest distances in the data, 5 miles and 10 km, differ by a factor of 1.24. */
const MIN_DISTANCE_RATIO = 1.2;

export type UnsupportedReason = 'easyRun' | 'tooShort' | 'tooLong' | 'similarDistance';

/** Where the formula's time lies. An end of the range is nearer to its bound than to the median. */
export type FormulaPosition = 'fasterThanRange' | 'fastEnd' | 'middle' | 'slowEnd';

export interface LikelyRangeResult extends PredictionInterval {
  position: FormulaPosition;
}

function findUnsupportedDistanceReason(runM: number, targetM: number): UnsupportedReason | null {
  const shorterM = Math.min(runM, targetM);
  if (shorterM < MIN_DISTANCE_M) return 'tooShort';
  if (runM > MAX_RUN_DISTANCE_M || targetM > RACE_DISTANCES.marathon.distanceM) return 'tooLong';
  if (Math.max(runM, targetM) / shorterM < MIN_DISTANCE_RATIO) return 'similarDistance';
  return null;
}

/**
 * Returns the 10th, 50th and 90th percentiles of today's finish time for similar runners, or null
 * for a pair of distances that the data does not support. docs/accuracy.md has the method.
 */
export function computePredictionInterval(
  run: Performance,
  targetDistanceM: number,
  weeklyKm: number,
): PredictionInterval | null {
  const values = { distanceM: run.distanceM, durationS: run.durationS, targetDistanceM, weeklyKm };
  for (const [name, value] of Object.entries(values)) {
    if (!Number.isFinite(value) || value < 0) {
      throw new RangeError(`${name} must be a finite, non-negative number, got ${value}`);
    }
  }
  if (findUnsupportedDistanceReason(run.distanceM, targetDistanceM)) return null;
  return evaluateModel(coefficients, { run, targetDistanceM, weeklyKm });
}

/** Why `forecast` has no likely range, or null when it has one. */
export function findUnsupportedReason({
  baseline: { run },
  distanceM,
}: CurrentForecast): UnsupportedReason | null {
  const distanceReason = findUnsupportedDistanceReason(run.distanceM, distanceM);
  return distanceReason ?? (run.kind === 'easy' ? 'easyRun' : null);
}

/** Compares displayed times, so that the words never contradict the digits. */
function classifyPosition(formulaS: number, interval: PredictionInterval): FormulaPosition {
  const { lowerBoundS, medianS, upperBoundS } = interval;
  if (Math.round(formulaS) < Math.round(lowerBoundS)) return 'fasterThanRange';
  if (formulaS < (lowerBoundS + medianS) / 2) return 'fastEnd';
  return formulaS > (medianS + upperBoundS) / 2 ? 'slowEnd' : 'middle';
}

export function computeLikelyRange(forecast: CurrentForecast): LikelyRangeResult | null {
  if (findUnsupportedReason(forecast)) return null;
  const { baseline, distanceM, weeklyKm, todayS } = forecast;
  const interval = computePredictionInterval(baseline.run, distanceM, weeklyKm);
  return interval && { ...interval, position: classifyPosition(todayS, interval) };
}

import { predictRaceTime } from '../../frontend/src/domain/forecast';
import {
  computeFeatures,
  computeWeightedSum,
  type IntervalModel,
  type Terms,
} from '../../frontend/src/domain/predictionIntervalModel';
import { fitQuantileRegression } from './quantileRegression';
import type { RacePair } from './racePairs';

/** Covering this share of the residuals on each side of the median leaves 10% in each tail. */
const COVERAGE = 0.8;

function computeLogRatio({ run, targetDistanceM, targetDurationS }: RacePair): number {
  return Math.log(targetDurationS / predictRaceTime(run, targetDistanceM));
}

/** `sign` is -1 for the margin below the median, and 1 for the margin above it. */
function fitMargin(pairs: RacePair[], median: Terms, sign: -1 | 1): Terms {
  const observations = pairs.flatMap((pair) => {
    const features = computeFeatures(pair);
    const deviation = sign * (computeLogRatio(pair) - computeWeightedSum(median, features.median));
    return deviation > 0 ? { features: features.margin, response: Math.log(deviation) } : [];
  });
  return fitQuantileRegression(observations, COVERAGE);
}

export function fitModel(pairs: RacePair[]): IntervalModel {
  const median = fitQuantileRegression(
    pairs.map((pair) => ({
      features: computeFeatures(pair).median,
      response: computeLogRatio(pair),
    })),
    0.5,
  );
  return {
    median,
    lowerMargin: fitMargin(pairs, median, -1),
    upperMargin: fitMargin(pairs, median, 1),
  };
}

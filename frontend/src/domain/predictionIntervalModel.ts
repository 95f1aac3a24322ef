import { RACE_DISTANCES } from './distances';
import { predictRaceTime } from './forecast';
import type { Performance } from './records';

const MIN_WEEKLY_KM = 15;
const MAX_WEEKLY_KM = 120;
const TYPICAL_WEEKLY_KM = 50;

/** Feature values or their coefficients, by feature name. */
export type Terms = Record<string, number>;

/** Each part is a linear model of the log ratio between the finish time and Riegel's formula. */
export interface IntervalModel {
  median: Terms;
  /** Predicts the logarithm of the distance from the median down to the 10th percentile. */
  lowerMargin: Terms;
  /** Predicts the logarithm of the distance from the median up to the 90th percentile. */
  upperMargin: Terms;
}

export interface IntervalInputs {
  run: Performance;
  targetDistanceM: number;
  weeklyKm: number;
}

export interface PredictionInterval {
  lowerBoundS: number;
  medianS: number;
  upperBoundS: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** 0 up to the half marathon, rising with log distance to 1 at the marathon. */
function computeMarathonShare(distanceM: number): number {
  return clamp(Math.log2(distanceM / RACE_DISTANCES.half.distanceM), 0, 1);
}

export function computeFeatures({ run, targetDistanceM, weeklyKm }: IntervalInputs): {
  median: Terms;
  margin: Terms;
} {
  const logDistanceRatio = Math.log(targetDistanceM / run.distanceM);
  const logVolumeRatio = Math.log(
    clamp(weeklyKm, MIN_WEEKLY_KM, MAX_WEEKLY_KM) / TYPICAL_WEEKLY_KM,
  );
  const marathonWeight =
    computeMarathonShare(targetDistanceM) - computeMarathonShare(run.distanceM);
  return {
    median: {
      logDistanceRatio,
      logDistanceRatioByVolume: logDistanceRatio * logVolumeRatio,
      marathonWeight,
      marathonWeightByVolume: marathonWeight * logVolumeRatio,
    },
    margin: {
      intercept: 1,
      logVolumeRatio,
      absoluteLogDistanceRatio: Math.abs(logDistanceRatio),
      marathonWeight,
      absoluteMarathonWeight: Math.abs(marathonWeight),
    },
  };
}

export function computeWeightedSum(coefficients: Terms, features: Terms): number {
  return Object.entries(features).reduce((sum, [name, value]) => {
    const coefficient = coefficients[name];
    if (coefficient === undefined) throw new Error(`coefficients has no entry for ${name}`);
    return sum + coefficient * value;
  }, 0);
}

/** Both margins are exponentials, so the bounds are ordered for any coefficients. */
export function evaluateModel(model: IntervalModel, inputs: IntervalInputs): PredictionInterval {
  const features = computeFeatures(inputs);
  const formulaS = predictRaceTime(inputs.run, inputs.targetDistanceM);
  const medianS = formulaS * Math.exp(computeWeightedSum(model.median, features.median));
  const lowerMargin = Math.exp(computeWeightedSum(model.lowerMargin, features.margin));
  const upperMargin = Math.exp(computeWeightedSum(model.upperMargin, features.margin));
  return {
    lowerBoundS: medianS * Math.exp(-lowerMargin),
    medianS,
    upperBoundS: medianS * Math.exp(upperMargin),
  };
}

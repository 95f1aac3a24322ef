import { Matrix, solve } from 'ml-matrix';

import type { Terms } from '../../frontend/src/domain/predictionIntervalModel';

const ITERATION_COUNT = 50;
/** Bounds the weight of an observation that the fit passes through. */
const MIN_RESIDUAL = 0.001;

interface Observation {
  features: Terms;
  response: number;
}

/** Minimises the pinball loss at `quantile`, by iteratively reweighted least squares. */
export function fitQuantileRegression(observations: Observation[], quantile: number): Terms {
  const [first] = observations;
  if (!first) throw new RangeError('observations must not be empty');
  const design = new Matrix(observations.map(({ features }) => Object.values(features)));
  const responses = Matrix.columnVector(observations.map(({ response }) => response));

  let coefficients = solve(design, responses);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const weights = Matrix.sub(responses, design.mmul(coefficients))
      .to1DArray()
      .map(
        (residual) =>
          (residual > 0 ? quantile : 1 - quantile) / Math.max(Math.abs(residual), MIN_RESIDUAL),
      );
    const weightedTranspose = design.transpose().mulRowVector(weights);
    coefficients = solve(weightedTranspose.mmul(design), weightedTranspose.mmul(responses));
  }
  return Object.fromEntries(
    Object.keys(first.features).map((name, index) => [name, coefficients.get(index, 0)]),
  );
}

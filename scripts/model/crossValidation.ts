import { createHash } from 'node:crypto';

import {
  evaluateModel,
  type PredictionInterval,
} from '../../frontend/src/domain/predictionIntervalModel';
import { fitModel } from './fitModel';
import type { RacePair } from './racePairs';

export const FOLD_COUNT = 10;

export type Prediction = RacePair & PredictionInterval;

function getFoldIndex({ runnerId }: RacePair, seed: number): number {
  return createHash('sha256').update(`${seed}:${runnerId}`).digest().readUInt32BE() % FOLD_COUNT;
}

/** Predicts each pair with a model that was fitted without any pair of its runner. */
export function crossValidate(pairs: RacePair[], seed: number): Prediction[] {
  const indexedPairs = pairs.map((pair) => ({ pair, foldIndex: getFoldIndex(pair, seed) }));
  return Array.from({ length: FOLD_COUNT }, (_, heldOutIndex) => {
    const trainingPairs = indexedPairs.filter(({ foldIndex }) => foldIndex !== heldOutIndex);
    const model = fitModel(trainingPairs.map(({ pair }) => pair));
    return indexedPairs
      .filter(({ foldIndex }) => foldIndex === heldOutIndex)
      .map(({ pair }) => ({ ...pair, ...evaluateModel(model, pair) }));
  }).flat();
}

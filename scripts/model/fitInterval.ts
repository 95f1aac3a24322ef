import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatAccuracyTable } from './accuracyTable';
import { crossValidate, FOLD_COUNT } from './crossValidation';
import { fitModel } from './fitModel';
import { parseRacePairs } from './racePairs';

const FOLD_SEEDS = [1, 2, 3, 4, 5];
const COEFFICIENTS_PATH = path.join(
  __dirname,
  '../../frontend/src/domain/predictionIntervalCoefficients.json',
);

function roundCoefficient(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(4)) : value;
}

function fitAndReport(csvPath: string | undefined): void {
  if (csvPath === undefined) throw new Error('Usage: npm run fit:interval -- <race-pairs.csv>');
  const pairs = parseRacePairs(readFileSync(csvPath, 'utf8'));
  const runnerCount = new Set(pairs.map(({ runnerId }) => runnerId)).size;
  const table = formatAccuracyTable(FOLD_SEEDS.map((seed) => crossValidate(pairs, seed)));
  writeFileSync(COEFFICIENTS_PATH, `${JSON.stringify(fitModel(pairs), roundCoefficient, 2)}\n`);

  console.log(`Wrote ${path.relative('.', COEFFICIENTS_PATH)}`);
  console.log(
    `${pairs.length} pairs, ${runnerCount} runners, ` +
      `${FOLD_COUNT} folds by runner, ${FOLD_SEEDS.length} seeds\n\n${table}`,
  );
}

try {
  fitAndReport(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

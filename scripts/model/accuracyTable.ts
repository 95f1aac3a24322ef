import { extent, mean } from 'simple-statistics';

import { DISTANCE_KEYS, RACE_DISTANCES } from '../../frontend/src/domain/distances';
import { predictRaceTime } from '../../frontend/src/domain/forecast';
import { formatDuration, formatPercent } from '../../frontend/src/domain/format';
import type { Prediction } from './crossValidation';

const LOW_WEEKLY_KM = 30;

interface Group {
  name: string;
  includes: (prediction: Prediction) => boolean;
}

const isLowVolume = ({ weeklyKm }: Prediction): boolean => weeklyKm <= LOW_WEEKLY_KM;

const GROUPS: Group[] = [
  ...DISTANCE_KEYS.map((key): Group => {
    const { title, distanceM } = RACE_DISTANCES[key];
    return { name: title, includes: ({ targetDistanceM }) => targetDistanceM === distanceM };
  }),
  { name: `Any, ≤ ${LOW_WEEKLY_KM} km a week`, includes: isLowVolume },
  {
    name: `Marathon, ≤ ${LOW_WEEKLY_KM} km a week`,
    includes: (prediction) =>
      isLowVolume(prediction) && prediction.targetDistanceM === RACE_DISTANCES.marathon.distanceM,
  },
];

const HEADINGS = [
  'Target',
  'Pairs',
  'Formula too fast',
  'Formula MAE',
  'Model MAE',
  'Error reduction',
  'Coverage',
];

function computeFormulaError({ run, targetDistanceM, targetDurationS }: Prediction): number {
  return predictRaceTime(run, targetDistanceM) - targetDurationS;
}

function computeModelMae(predictions: Prediction[]): number {
  return mean(
    predictions.map(({ medianS, targetDurationS }) => Math.abs(medianS - targetDurationS)),
  );
}

function computeCoverage(predictions: Prediction[]): number {
  const covered = predictions.filter(
    ({ lowerBoundS, upperBoundS, targetDurationS }) =>
      targetDurationS >= lowerBoundS && targetDurationS <= upperBoundS,
  );
  return covered.length / predictions.length;
}

/** "79.6% (79.3–79.9)": the mean over the seeds, then the extremes. */
function formatSpread(fractions: number[]): string {
  const extremes = extent(fractions).map((fraction) => (fraction * 100).toFixed(1));
  return `${formatPercent(mean(fractions))} (${extremes.join('–')})`;
}

function buildRow({ name, includes }: Group, predictionsBySeed: Prediction[][]): string[] {
  const samples = predictionsBySeed.map((predictions) => predictions.filter(includes));
  const formulaErrors = (samples[0] ?? []).map(computeFormulaError);
  if (formulaErrors.length === 0) return [name, '0'];
  const formulaMaeS = mean(formulaErrors.map(Math.abs));
  const modelMaesS = samples.map(computeModelMae);
  return [
    name,
    String(formulaErrors.length),
    formatPercent(formulaErrors.filter((errorS) => errorS < 0).length / formulaErrors.length),
    formatDuration(formulaMaeS),
    formatDuration(mean(modelMaesS)),
    formatSpread(modelMaesS.map((maeS) => 1 - maeS / formulaMaeS)),
    formatSpread(samples.map(computeCoverage)),
  ];
}

/** A Markdown table. `predictionsBySeed` holds one whole cross-validation for each fold seed. */
export function formatAccuracyTable(predictionsBySeed: Prediction[][]): string {
  const rows = GROUPS.map((group) => buildRow(group, predictionsBySeed));
  return [HEADINGS, HEADINGS.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

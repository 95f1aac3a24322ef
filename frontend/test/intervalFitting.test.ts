import { formatAccuracyTable } from '../../scripts/model/accuracyTable';
import { crossValidate } from '../../scripts/model/crossValidation';
import { fitQuantileRegression } from '../../scripts/model/quantileRegression';
import { parseRacePairs } from '../../scripts/model/racePairs';
import { predictRaceTime } from '../src/domain/forecast';

const HEADER =
  'runner_id,baseline_distance_m,baseline_duration_s,target_distance_m,target_duration_s,weekly_km';
const DISTANCES_M = [5000, 10000, 21097.5, 42195];

/** Every ordered pair of distances for 40 runners, within 5% of the formula. */
function createRacePairs() {
  const distancePairs = DISTANCES_M.flatMap((fromM) =>
    DISTANCES_M.filter((toM) => toM !== fromM).map((toM) => [fromM, toM]),
  );
  return Array.from({ length: 40 }, (_, runnerIndex) =>
    distancePairs.map(([distanceM, targetDistanceM], pairIndex) => {
      const run = { distanceM, durationS: distanceM * 0.3 };
      const noiseFactor = 1 + 0.05 * Math.sin(runnerIndex * 13 + pairIndex * 7);
      return {
        runnerId: String(runnerIndex),
        run,
        targetDistanceM,
        targetDurationS: predictRaceTime(run, targetDistanceM) * noiseFactor,
        weeklyKm: 20 + 2 * runnerIndex,
      };
    }),
  ).flat();
}

describe('parseRacePairs', () => {
  it('reads a row', () => {
    expect(parseRacePairs(`${HEADER}\n7,5000,1500,10000,3150,32.2\n`)).toEqual([
      {
        runnerId: '7',
        run: { distanceM: 5000, durationS: 1500 },
        targetDistanceM: 10000,
        targetDurationS: 3150,
        weeklyKm: 32.2,
      },
    ]);
  });

  it('names the row and column of an invalid value', () => {
    expect(() => parseRacePairs(`${HEADER}\n7,5000,1500,10000,3150,`)).toThrow(
      /row 1[^]*weekly_km/,
    );
  });

  it('refuses a file without rows', () => {
    expect(() => parseRacePairs(HEADER)).toThrow('no data rows');
  });
});

it.each([0.5, 0.8])('fitQuantileRegression recovers the line of quantile %d', (quantile) => {
  const observations = [0, 1, 2].flatMap((x) =>
    Array.from({ length: 101 }, (_, percent) => ({
      features: { intercept: 1, x },
      response: 2 * x + percent / 100,
    })),
  );

  expect(fitQuantileRegression(observations, quantile)).toEqual({
    intercept: expect.closeTo(quantile, 1),
    x: expect.closeTo(2, 1),
  });
});

it("crossValidate never uses a runner's own results to predict them", () => {
  const pairs = createRacePairs();
  const alteredPairs = pairs.map((pair) =>
    pair.runnerId === '0' ? { ...pair, targetDurationS: 2 * pair.targetDurationS } : pair,
  );
  const listUpperBounds = (racePairs) =>
    crossValidate(racePairs, 1)
      .filter(({ runnerId }) => runnerId === '0')
      .map(({ upperBoundS }) => upperBoundS);

  const upperBoundsS = listUpperBounds(pairs);

  expect(upperBoundsS).toHaveLength(12);
  expect(listUpperBounds(alteredPairs)).toEqual(upperBoundsS);
});

it('formatAccuracyTable reports the errors and the coverage of a distance', () => {
  const prediction = {
    run: { distanceM: 5000, durationS: 1500 },
    targetDistanceM: 5000,
    weeklyKm: 50,
    lowerBoundS: 1490,
    medianS: 1520,
    upperBoundS: 1550,
  };
  const predictions = [1520, 1560].map((targetDurationS) => ({ ...prediction, targetDurationS }));

  expect(formatAccuracyTable([predictions])).toContain(
    '| 5K | 2 | 100.0% | 0:40 | 0:20 | 50.0% (50.0–50.0) | 50.0% (50.0–50.0) |',
  );
});

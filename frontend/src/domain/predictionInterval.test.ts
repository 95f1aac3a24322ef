import * as fc from 'fast-check';

import { createCurrentForecast } from '../../test/factories';
import { predictRaceTime } from './forecast';
import {
  computeLikelyRange,
  computePredictionInterval,
  findUnsupportedReason,
} from './predictionInterval';
import { computeWeightedSum } from './predictionIntervalModel';

const HALF = { distanceM: 21097.5, durationS: 6600 };
const TEN_K = { distanceM: 10000, durationS: 3000 };
const MARATHON_M = 42195;
const MARATHON = { distanceM: MARATHON_M, durationS: 14400 };

describe('computePredictionInterval', () => {
  it('expects a marathon slower than the formula does', () => {
    const { medianS } = computePredictionInterval(HALF, MARATHON_M, 50)!;

    expect(medianS / predictRaceTime(HALF, MARATHON_M)).toBeCloseTo(1.07, 2);
  });

  it('expects a slower marathon at a lower weekly distance', () => {
    const [low, high] = [25, 90].map((km) => computePredictionInterval(HALF, MARATHON_M, km)!);

    expect(low.medianS).toBeGreaterThan(high.medianS);
  });

  it('is wider at a lower weekly distance', () => {
    const [low, high] = [25, 90].map((km) => computePredictionInterval(TEN_K, 5000, km)!);

    expect(low.upperBoundS / low.lowerBoundS).toBeGreaterThan(high.upperBoundS / high.lowerBoundS);
  });

  it('does not extrapolate beyond 15 and 120 km a week', () => {
    const predict = (weeklyKm) => computePredictionInterval(HALF, MARATHON_M, weeklyKm);

    expect([predict(0), predict(250)]).toEqual([predict(15), predict(120)]);
  });

  it.each([
    ['the same distance', 10000, 10000],
    ['nearly the same distance', 10400, 10000],
    ['a run well under 5 km', 4000, 10000],
    ['a target well under 5 km', 10000, 3000],
    ['a target beyond the marathon', 10000, 50000],
  ])('is null for %s', (_name, distanceM, targetM) => {
    const run = { distanceM, durationS: distanceM * 0.3 };

    expect(computePredictionInterval(run, targetM, 40)).toBeNull();
  });

  it.each([
    ['3 miles', 4828],
    ['5 miles', 8045],
  ])('supports %s for a 10K', (_name, distanceM) => {
    const run = { distanceM, durationS: distanceM * 0.3 };

    expect(computePredictionInterval(run, 10000, 40)).not.toBeNull();
  });

  it('names an argument that is not a number', () => {
    expect(() => computePredictionInterval(TEN_K, 5000, NaN)).toThrow(/weeklyKm .* got NaN/);
  });

  describe('for any input that the forms accept', () => {
    const inputs = fc.record({
      distanceM: fc.integer({ min: 1000, max: 49990 }),
      paceSPerKm: fc.integer({ min: 150, max: 900 }),
      targetM: fc.constantFrom(5000, 10000, 21097.5, MARATHON_M),
      weeklyKm: fc.integer({ min: 0, max: 250 }),
    });

    function predict({ distanceM, paceSPerKm, targetM, weeklyKm }) {
      const run = { distanceM, durationS: (distanceM * paceSPerKm) / 1000 };
      const interval = computePredictionInterval(run, targetM, weeklyKm);
      fc.pre(interval !== null);
      return { ...interval, formulaS: predictRaceTime(run, targetM) };
    }

    function assertProperty(check) {
      fc.assert(fc.property(inputs, check), { seed: 1, numRuns: 500 });
    }

    it('orders the bounds around the median', () => {
      assertProperty((input) => {
        const { lowerBoundS, medianS, upperBoundS } = predict(input);
        expect(lowerBoundS).toBeLessThan(medianS);
        expect(medianS).toBeLessThan(upperBoundS);
      });
    });

    it('stays within a factor of 1.6 of the formula', () => {
      assertProperty((input) => {
        const { lowerBoundS, upperBoundS, formulaS } = predict(input);
        expect(lowerBoundS).toBeGreaterThan(formulaS / 1.6);
        expect(upperBoundS).toBeLessThan(formulaS * 1.6);
      });
    });
  });

  it('has no jump as the run grows from 12 to 50 km', () => {
    const mediansS = Array.from({ length: 381 }, (_, index) => {
      const distanceM = 12000 + 100 * index;
      return computePredictionInterval({ distanceM, durationS: distanceM * 0.3 }, 5000, 20)!
        .medianS;
    });

    const steps = mediansS
      .slice(1)
      .map((medianS, index) => Math.abs(medianS / mediansS[index] - 1));

    expect(Math.max(...steps)).toBeLessThan(0.002);
  });
});

describe('computeLikelyRange', () => {
  it.each([
    ['fasterThanRange', { distanceM: 5000, durationS: 1500 }, 'marathon', 30],
    ['fastEnd', TEN_K, 'marathon', 100],
    ['middle', TEN_K, 'half', 50],
    ['slowEnd', MARATHON, 'half', 50],
  ])('classifies the formula as %s', (position, run, goalDistance, weeklyKm) => {
    const forecast = createCurrentForecast(run, { goalDistance, weeklyKm });

    expect(computeLikelyRange(forecast)?.position).toBe(position);
  });

  it.each([
    ['easyRun', { kind: 'easy' }],
    ['tooShort', { distanceM: 3000, durationS: 840 }],
    ['similarDistance', HALF],
  ])('is null for the reason %s', (reason, run) => {
    const forecast = createCurrentForecast(run, { goalDistance: 'half' });

    expect(computeLikelyRange(forecast)).toBeNull();
    expect(findUnsupportedReason(forecast)).toBe(reason);
  });
});

it('computeWeightedSum names a feature that has no coefficient', () => {
  expect(() => computeWeightedSum({ intercept: 1 }, { slope: 2 })).toThrow(/no entry for slope/);
});

import * as fc from 'fast-check';

import { DISTANCE_KEYS, RACE_DISTANCES } from './distances';
import { computeForecast, computeGain } from './forecast';
import { formatDuration } from './format';

const TEN_K_RUN = { distanceM: 10000, durationS: 3000 };

const runArbitrary = fc
  .record({
    distanceM: fc.integer({ min: 1000, max: 50000 }),
    paceS: fc.integer({ min: 150, max: 900 }),
  })
  .map(({ distanceM, paceS }) => ({ distanceM, durationS: (paceS * distanceM) / 1000 }));
const targetArbitrary = fc.constantFrom(
  ...DISTANCE_KEYS.map((key) => RACE_DISTANCES[key].distanceM),
);
const weeklyKmArbitrary = fc.double({ min: 0, max: 250, noNaN: true });

test('10 km in 50:00 at 30 km a week forecasts 47:30', () => {
  expect(computeForecast(TEN_K_RUN, 10000, 30)).toMatchObject({
    todayS: 3000,
    week12S: 2850,
    gainFraction: 0.05,
  });
});

test('the weekly targets follow the gain curve', () => {
  expect(computeForecast(TEN_K_RUN, 10000, 30).weekly.map(formatDuration).join(' ')).toBe(
    '49:35 49:13 48:55 48:39 48:25 48:13 48:03 47:54 47:47 47:40 47:35 47:30',
  );
});

test('10 km in 50:00 predicts a half marathon in 1:50:19', () => {
  expect(formatDuration(computeForecast(TEN_K_RUN, 21097.5, 30).todayS)).toBe('1:50:19');
});

test.each([
  [0, 0.02],
  [79, 0.099],
  [80, 0.1],
  [250, 0.1],
])('%d km a week gains %d', (weeklyKm, expectedGain) => {
  expect(computeGain(weeklyKm)).toBeCloseTo(expectedGain, 12);
});

test('targets fall every week and end at the 12-week time', () => {
  fc.assert(
    fc.property(runArbitrary, targetArbitrary, weeklyKmArbitrary, (run, targetM, weeklyKm) => {
      const { todayS, week12S, weekly } = computeForecast(run, targetM, weeklyKm);
      weekly.forEach((targetS, index) => expect(targetS).toBeLessThan(weekly[index - 1] ?? todayS));
      expect(weekly[11]).toBe(week12S);
    }),
    { seed: 1 },
  );
});

test('more weekly distance never slows a forecast', () => {
  fc.assert(
    fc.property(
      runArbitrary,
      targetArbitrary,
      weeklyKmArbitrary,
      weeklyKmArbitrary,
      (run, targetM, weeklyKm, extraKm) => {
        expect(computeForecast(run, targetM, weeklyKm + extraKm).week12S).toBeLessThanOrEqual(
          computeForecast(run, targetM, weeklyKm).week12S,
        );
      },
    ),
    { seed: 1 },
  );
});

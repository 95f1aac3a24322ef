import * as fc from 'fast-check';

import { computeSplits, formatSplitDistance, formatSplitsText } from './splits';

it('has no partial split when the race is a whole number of kilometres', () => {
  const splits = computeSplits({ distanceM: 5000, durationS: 1500 }, 'km');

  expect(splits.map(({ elapsedS }) => elapsedS)).toEqual([300, 600, 900, 1200, 1500]);
});

it.each([
  ['km', 43, '42.2 km', 67],
  ['mi', 27, '26.22 mi', 120],
])('ends a marathon in %s with the partial split', (units, splitCount, distanceText, lapS) => {
  const splits = computeSplits({ distanceM: 42195, durationS: 14400 }, units);

  expect(splits).toHaveLength(splitCount);
  expect(formatSplitDistance(splits.at(-1), units)).toBe(distanceText);
  expect(splits.at(-1).lapS).toBe(lapS);
});

describe('for any target', () => {
  function assertProperty(check) {
    const races = fc.record({
      distanceM: fc.constantFrom(5000, 10000, 21097.5, 42195),
      durationS: fc.double({ min: 700, max: 50000, noNaN: true }),
    });
    fc.assert(fc.property(races, fc.constantFrom('km', 'mi'), check), { seed: 1 });
  }

  it('the last split equals the target exactly', () => {
    assertProperty((race, units) => {
      expect(computeSplits(race, units).at(-1).elapsedS).toBe(race.durationS);
    });
  });

  it('the laps add up to the displayed target', () => {
    assertProperty((race, units) => {
      const totalS = computeSplits(race, units).reduce((sumS, { lapS }) => sumS + lapS, 0);
      expect(totalS).toBe(Math.round(race.durationS));
    });
  });
});

it('writes the splits as text', () => {
  expect(formatSplitsText({ week: 3, distance: '5k', targetS: 1500 }, 'mi').split('\n')).toEqual([
    '5K in 25:00 (8:03 /mi)',
    'Week 3 target from Twelve Out',
    '',
    '1 mi  8:03',
    '2 mi  16:06',
    '3 mi  24:08',
    '3.11 mi  25:00',
  ]);
});

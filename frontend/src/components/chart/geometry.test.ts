import { computeChartGeometry } from './geometry';

it.each([
  [
    [3000, 2850],
    [2880, 2940, 3000],
  ],
  [
    [37975, 36456],
    [36600, 37200, 37800],
  ],
])('puts round ticks inside the range %j', (timesS, expectedTicksS) => {
  expect(computeChartGeometry(300, 150, timesS).ticksS).toEqual(expectedTicksS);
});

it('draws a slower time above a faster one', () => {
  const { getY, top, bottom } = computeChartGeometry(300, 150, [3000, 2850]);

  expect(getY(3000)).toBe(top);
  expect(getY(2850)).toBeGreaterThan(top);
  expect(getY(2850)).toBeLessThan(bottom);
});

it('plots equal times at a finite position', () => {
  const { getY, top } = computeChartGeometry(300, 150, [3000, 3000]);

  expect(getY(3000)).toBe(top);
});

import { createCurrentForecast } from '../../test/factories';
import { computeWhatIf, getMaxExtraDistance } from './whatIf';

test('10 km more than 30 km a week gives 94% of today', () => {
  expect(computeWhatIf(createCurrentForecast(), 10).week12S).toBeCloseTo(3000 * 0.94, 9);
});

test('10 km more than 90 km a week is past the cap and gains nothing', () => {
  expect(computeWhatIf(createCurrentForecast({}, { weeklyKm: 90 }), 10)).toMatchObject({
    gainedS: 0,
    isPastGainCap: true,
  });
});

test.each([
  [15, false],
  [16, true],
])('whether %d km more than 30 km is steep is %s', (extraKm, expected) => {
  expect(computeWhatIf(createCurrentForecast(), extraKm).isSteepIncrease).toBe(expected);
});

test('the slider ends at the last whole mile within 30 km', () => {
  expect(getMaxExtraDistance('mi')).toBe(18);
});

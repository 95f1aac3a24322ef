import * as fc from 'fast-check';

import { createCurrentForecast } from '../../test/factories';
import { computeForecast } from './forecast';
import { assessGoalTime, parseGoalTime } from './goalTime';
import { convertKmToUnits, convertUnitsToKm } from './units';

describe('assessGoalTime for 50:00 today at 30 km a week', () => {
  const forecast = createCurrentForecast();

  it.each([
    [3000, 'reachedToday'],
    [2999, 'onCourse'],
    [2850, 'onCourse'],
    [2849, 'needsDistance'],
    [2700, 'needsDistance'],
    [2699, 'outOfReach'],
  ])('classifies %i s as %s', (goalS, kind) => {
    expect(assessGoalTime(forecast, goalS, 'km').kind).toBe(kind);
  });

  it('needs exactly 40 km for 47:00', () => {
    expect(assessGoalTime(forecast, 2820, 'km')).toMatchObject({
      weeklyKm: 40,
      isSteepIncrease: false,
    });
  });

  it('rounds the distance up, not to the nearest', () => {
    expect(assessGoalTime(forecast, 2819, 'km').weeklyKm).toBe(41);
  });

  it('rounds up to whole miles', () => {
    expect(convertKmToUnits(assessGoalTime(forecast, 2820, 'mi').weeklyKm, 'mi')).toBeCloseTo(25);
  });

  it('gives the best time and its distance for a goal out of reach', () => {
    expect(assessGoalTime(forecast, 2400, 'km')).toEqual({
      kind: 'outOfReach',
      week12S: 2700,
      weeklyKm: 80,
      isSteepIncrease: true,
    });
  });
});

it('never asks a runner past the gain cap to change their distance', () => {
  const forecast = createCurrentForecast({}, { weeklyKm: 100 });

  expect(assessGoalTime(forecast, 2400, 'km')).toMatchObject({ week12S: 2700, weeklyKm: 100 });
});

it('finds the least whole distance that reaches the goal', () => {
  const inputs = fc.record({
    goalDistance: fc.constantFrom('5k', '10k', 'half', 'marathon'),
    weeklyKm: fc.integer({ min: 0, max: 60 }),
    gainPerMille: fc.integer({ min: 25, max: 99 }),
    units: fc.constantFrom('km', 'mi'),
  });
  const property = fc.property(inputs, ({ gainPerMille, units, ...user }) => {
    const forecast = createCurrentForecast({}, user);
    const goalS = Math.round(forecast.todayS * (1 - gainPerMille / 1000));
    const assessment = assessGoalTime(forecast, goalS, units);
    fc.pre(assessment.kind === 'needsDistance');
    const forecastAt = (weeklyKm) =>
      Math.round(computeForecast(forecast.baseline.run, forecast.distanceM, weeklyKm).week12S);

    expect(forecastAt(assessment.weeklyKm)).toBeLessThanOrEqual(goalS);
    expect(forecastAt(assessment.weeklyKm - convertUnitsToKm(1, units))).toBeGreaterThan(goalS);
  });

  fc.assert(property, { seed: 1 });
});

describe('parseGoalTime', () => {
  const parseMinutes = (minutes, units = 'km') =>
    parseGoalTime({ hours: '', minutes, seconds: '' }, '10k', units);

  it('reads a time', () => {
    expect(parseMinutes('47')).toEqual({ value: 2820 });
  });

  it('refuses an empty time', () => {
    expect(parseMinutes('')).toEqual({ error: 'Enter a time.' });
  });

  it("refuses an impossible pace, in the runner's units", () => {
    expect(parseMinutes('5', 'mi').error).toBe(
      "That's a pace of 0:48 /mi. Enter your finish time for the whole 10K.",
    );
  });
});

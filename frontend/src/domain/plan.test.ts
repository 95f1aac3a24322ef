import { createCurrentForecast } from '../../test/factories';
import { formatDuration } from './format';
import { buildPlanWeeks, computePlanStartDate, getEffectiveTarget, getPlanStatus } from './plan';

const PLAN_START_DATE = '2027-03-08';

test.each([
  ['2027-03-02', '2027-03-08'],
  ['2027-03-07', '2027-03-08'],
  ['2027-03-08', '2027-03-08'],
])('a plan made on %s starts on Monday %s', (today, expectedDate) => {
  expect(computePlanStartDate(today)).toBe(expectedDate);
});

test.each([
  ['2027-03-07', { phase: 'upcoming' }],
  ['2027-03-08', { phase: 'active', week: 1 }],
  ['2027-03-15', { phase: 'active', week: 2 }],
  ['2027-05-30', { phase: 'active', week: 12 }],
  ['2027-05-31', { phase: 'finished' }],
])('on %s, across a clock change, the plan is %j', (today, expectedStatus) => {
  setTimezone('America/New_York');
  expect(getPlanStatus(PLAN_START_DATE, today)).toEqual(expectedStatus);
});

test('a baseline from before the plan adjusts no target', () => {
  const weeks = buildPlanWeeks(createCurrentForecast(), PLAN_START_DATE);
  expect(weeks.map((week) => week.adjustedTargetS)).toEqual(Array(12).fill(null));
});

test.each([PLAN_START_DATE, '2027-03-14'])(
  'a baseline from week 1, on %s, adjusts no target',
  (localDate) => {
    const weeks = buildPlanWeeks(createCurrentForecast({ localDate }), PLAN_START_DATE);
    expect(weeks.map((week) => week.adjustedTargetS)).toEqual(Array(12).fill(null));
  },
);

test('a baseline from after the plan adjusts no target', () => {
  const weeks = buildPlanWeeks(createCurrentForecast({ localDate: '2027-06-01' }), PLAN_START_DATE);
  expect(weeks.map((week) => week.adjustedTargetS)).toEqual(Array(12).fill(null));
});

describe('a 48:20 10K in week 3', () => {
  const forecast = createCurrentForecast({ durationS: 2900, localDate: '2027-03-24' });
  const weeks = buildPlanWeeks(forecast, PLAN_START_DATE);

  test.each([
    [3, '47:17', '48:20'],
    [12, '45:55', '46:56'],
  ])('gives week %d a target of %s, adjusted to %s', (week, ...expectedTargets) => {
    const planWeek = weeks[week - 1]!;
    const targets = [planWeek.targetS, getEffectiveTarget(planWeek)];
    expect(targets.map(formatDuration)).toEqual(expectedTargets);
  });

  test('leaves week 2 unadjusted', () => {
    expect(weeks[1]?.adjustedTargetS).toBeNull();
  });
});

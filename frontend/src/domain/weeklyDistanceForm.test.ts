import { formatWeeklyDistanceText, parseWeeklyDistance } from './weeklyDistanceForm';

test.each([
  ['32,5', 32.5],
  ['0', 0],
  ['250', 250],
])('"%s" is %d km', (text, expectedKm) => {
  expect(parseWeeklyDistance(text, 'km', null).value).toBe(expectedKm);
});

test('miles are stored as kilometres', () => {
  expect(parseWeeklyDistance('20', 'mi', null).value).toBeCloseTo(32.18688, 9);
});

test("a distance over the limit is refused in the runner's units", () => {
  expect(parseWeeklyDistance('156', 'mi', null).error).toBe(
    'Enter a distance between 0 and 155.3 mi.',
  );
});

test('an unedited field keeps the stored value exactly', () => {
  expect(parseWeeklyDistance(formatWeeklyDistanceText(30, 'mi'), 'mi', 30).value).toBe(30);
});

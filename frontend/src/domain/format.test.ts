import {
  formatDate,
  formatDuration,
  formatDurationDifference,
  formatPace,
  formatPerformance,
  formatRelativeDate,
  formatSpokenDuration,
  formatTimestamp,
  formatWeeklyDistance,
} from './format';

test.each([
  [3599.6, '1:00:00'],
  [59.5, '1:00'],
  [2850, '47:30'],
  [37975, '10:32:55'],
])('%d s is shown as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

test('5 km in 24:58 is a pace of 5:00, not 4:60', () => {
  expect(formatPace({ distanceM: 5000, durationS: 1498 }, 'km')).toBe('5:00 /km');
});

test('pace is per mile in miles', () => {
  expect(formatPace({ distanceM: 10000, durationS: 3000 }, 'mi')).toBe('8:03 /mi');
});

test.each([
  [2850, '47 minutes 30 seconds'],
  [3601, '1 hour 1 second'],
  [0, '0 seconds'],
])('%d s is spoken as "%s"', (durationS, expectedText) => {
  expect(formatSpokenDuration(durationS)).toBe(expectedText);
});

test.each([
  [-30, '30 s'],
  [59.6, '1:00'],
])('a difference of %d s is shown as %s', (differenceS, expectedText) => {
  expect(formatDurationDifference(differenceS)).toBe(expectedText);
});

test('a run is described by its distance and time', () => {
  expect(formatPerformance({ distanceM: 10000, durationS: 2910 }, 'km')).toBe('10.0 km in 48:30');
});

test.each([
  [32, 'km', '32 km'],
  [32.54, 'km', '32.5 km'],
  [30, 'mi', '18.6 mi'],
] as const)('%d km a week in %s is shown as %s', (weeklyKm, units, expectedText) => {
  expect(formatWeeklyDistance(weeklyKm, units)).toBe(expectedText);
});

test('a date in another year shows its year', () => {
  expect(formatDate('2026-10-03', '2027-03-03')).toBe('3 Oct 2026');
});

test('the day before today is called yesterday', () => {
  expect(formatRelativeDate('2027-02-28', '2027-03-01')).toBe('Yesterday, 28 Feb');
});

test('a timestamp from an earlier day shows its date', () => {
  expect(formatTimestamp('2027-03-01T08:12:00.000Z', '2027-03-03')).toBe('1 Mar, 08:12');
});

import { createRunEntry, TODAY } from '../../test/factories';
import { toLocalDate } from './dates';
import { computeForecast } from './forecast';
import { formatDuration } from './format';
import type { Units } from './records';
import {
  computeManualStartTime,
  createDistanceInput,
  createRunFormValues,
  type RunFormValues,
  validateRunForm,
} from './runForm';

function validateForm(values: Partial<RunFormValues>, units: Units = 'km') {
  const defaultValues = createRunFormValues(createRunEntry(), units);
  return validateRunForm({ ...defaultValues, ...values }, { units, today: TODAY });
}

function typeDistance(text: string) {
  return { distance: { text, exactM: null } };
}

function typeDuration(hours: string, minutes: string, seconds: string) {
  return { duration: { hours, minutes, seconds } };
}

describe('distance', () => {
  test.each(['4,3', '4.3', ' 4.3 ', '4,30', '４.３', '٤٫٣'])('"%s" is 4300 m', (text) => {
    expect(validateForm(typeDistance(text)).entry?.distanceM).toBe(4300);
  });

  test('"1,000" is refused as ambiguous', () => {
    expect(validateForm(typeDistance('1,000')).errors.distance).toMatch(/could mean thousands/);
  });

  test.each(['ten', '-5', '1e1', '4.3.1', '0x10', '.'])('"%s" is refused as no number', (text) => {
    expect(validateForm(typeDistance(text)).errors.distance).toMatch(/^Use digits only/);
  });

  test('an empty field asks for the distance', () => {
    expect(validateForm(typeDistance(' ')).errors.distance).toBe('Enter the distance.');
  });

  test('a pasted page of digits is refused as too long', () => {
    expect(validateForm(typeDistance('1'.repeat(100000))).errors.distance).toMatch(/too long/);
  });

  test.each(['1', '50'])('the limit of %s km is accepted', (text) => {
    expect(validateForm(typeDistance(text)).errors.distance).toBeUndefined();
  });

  test.each(['0.99', '50.01'])('%s km is outside the limits', (text) => {
    expect(validateForm(typeDistance(text)).errors.distance).toBe(
      'Enter a distance between 1 and 50 km.',
    );
  });

  test('the limits are named in miles for a runner in miles', () => {
    expect(validateForm(typeDistance('32'), 'mi').errors.distance).toBe(
      'Enter a distance between 0.63 and 31.06 mi.',
    );
  });

  test('6 mi reopened and saved in km ten times is still 9656.064 m', () => {
    let entry = validateForm({ ...typeDistance('6'), ...typeDuration('1', '', '') }, 'mi').entry!;
    for (let saveCount = 0; saveCount < 10; saveCount++) {
      entry = validateForm(createRunFormValues(entry, 'km')).entry!;
    }
    expect(entry.distanceM).toBe(9656.064);
  });

  test('the half preset in miles with 1:52:00 predicts a half in 1:52:00', () => {
    const distance = createDistanceInput(21097.5, 'mi');
    const { entry } = validateForm({ distance, ...typeDuration('1', '52', '00') }, 'mi');
    expect(formatDuration(computeForecast(entry!, 21097.5, 30).todayS)).toBe('1:52:00');
  });
});

describe('time', () => {
  test('90 minutes with empty hours and seconds is 1:30:00', () => {
    expect(validateForm(typeDuration('', '90', '')).entry?.durationS).toBe(5400);
  });

  test('three empty fields ask for a time', () => {
    expect(validateForm(typeDuration('', '', '')).errors.duration).toBe('Enter a time.');
  });

  test('a fraction of a minute is refused', () => {
    expect(validateForm(typeDuration('', '50.5', '')).errors.duration).toMatch(/whole numbers/);
  });

  test('5 km in 10:00 is refused with its pace', () => {
    const result = validateForm({ ...typeDistance('5'), ...typeDuration('0', '10', '00') });
    expect(result).toMatchObject({
      entry: null,
      errors: { duration: "That's a pace of 2:00 /km. Enter a run between 2:30 and 15:00 /km." },
    });
  });

  test.each([
    ['4.1', '10', '15'],
    ['4.1', '61', '30'],
  ])('%s km in %s:%s, exactly at a pace limit, is accepted', (distance, minutes, seconds) => {
    const result = validateForm({
      ...typeDistance(distance),
      ...typeDuration('', minutes, seconds),
    });
    expect(result.entry).not.toBeNull();
  });

  test('a pace just past a limit is not shown as the limit', () => {
    expect(validateForm(typeDuration('', '24', '59')).errors.duration).toMatch(/pace of 2:29 /);
  });

  test('the pace limits are named per mile for a runner in miles', () => {
    expect(validateForm(typeDuration('', '20', ''), 'mi').errors.duration).toMatch(
      /between 4:02 and 24:08 \/mi/,
    );
  });
});

describe('date', () => {
  test('tomorrow is refused', () => {
    expect(validateForm({ localDate: '2027-03-04' }).errors.localDate).toMatch(/in the future/);
  });

  test('365 days back is accepted', () => {
    expect(validateForm({ localDate: '2026-03-03' }).entry).not.toBeNull();
  });

  test('366 days back is refused', () => {
    expect(validateForm({ localDate: '2026-03-02' }).errors.localDate).toMatch(/last 365 days/);
  });

  test('a stored run older than the limit can still be saved with its date', () => {
    const entry = createRunEntry({ localDate: '2025-01-01' });
    const context = { units: 'km', today: TODAY, storedDate: entry.localDate } as const;
    expect(validateRunForm(createRunFormValues(entry, 'km'), context).entry).toEqual(entry);
  });

  test.each([
    ['Asia/Kolkata', '2027-03-02T18:35:00.000Z'],
    ['America/Los_Angeles', '2027-03-04T07:55:00.000Z'],
  ])('a run today in %s at %s starts today, and not in the future', (timezone, now) => {
    setTimezone(timezone);
    const startedAt = computeManualStartTime(toLocalDate(now), now);
    expect([toLocalDate(startedAt), startedAt <= now]).toEqual([TODAY, true]);
  });
});

describe('a time typed one field to the left', () => {
  test.each([
    ['32', '', '32:00'],
    ['48', '20', '48:20'],
  ])('%s h %s min suggests %s', (hours, minutes, expected) => {
    expect(validateForm(typeDuration(hours, minutes, '')).errors.duration).toContain(
      `Did you mean ${expected}?`,
    );
  });

  test.each([
    ['5', ''],
    ['', '3000'],
  ])('"%s" h "%s" min suggests nothing', (hours, minutes) => {
    expect(validateForm(typeDuration(hours, minutes, '')).errors.duration).toMatch(/\/km\.$/);
  });
});

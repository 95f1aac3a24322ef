import Bugsnag from '@bugsnag/expo';

import { createBugsnagReporter } from './createBugsnagReporter';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store');
// The queue holds undelivered events in the phone's file system.
jest.mock('@bugsnag/delivery-expo/queue');

const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeAll(() => {
  for (const level of ['debug', 'info', 'warn', 'error']) {
    jest.spyOn(console, level).mockImplementation();
  }
});

test('Bugsnag stays off without an API key', () => {
  createBugsnagReporter('').reportError(new Error('Failure'));

  expect(Bugsnag.isStarted()).toBe(false);
  expect(fetchMock).not.toHaveBeenCalled();
});

describe('the event that Bugsnag sends', () => {
  const RUN_DATA = /21\.1 km|1:52:07|21097\.5/;
  let reporter;

  beforeAll(() => {
    fetchMock.mockResolvedValue(new Response());
    reporter = createBugsnagReporter('0123456789abcdef0123456789abcdef');
  });

  function captureEvent(error) {
    return new Promise((resolve) => {
      fetchMock.mockImplementation(async (_url, { body }) => {
        resolve(JSON.parse(body).events[0]);
        return new Response();
      });
      reporter.reportError(error);
    });
  }

  test('keeps the error class and the stack trace', async () => {
    const { exceptions } = await captureEvent(new RangeError('Failure'));

    expect(exceptions[0].errorClass).toBe('RangeError');
    expect(exceptions[0].stacktrace[0].file).toContain('createBugsnagReporter.test.ts');
  });

  test.each([
    ['message', new Error('Cannot save 21.1 km in 1:52:07')],
    ['cause', new Error('Failure', { cause: new Error('21.1 km in 1:52:07') })],
    ['non-Error cause', new Error('Failure', { cause: { distanceM: 21097.5 } })],
    ['thrown object', { distanceM: 21097.5, time: '1:52:07' }],
    ['thrown string', '21.1 km in 1:52:07'],
  ])('holds no distance or time from a %s', async (_description, error) => {
    expect(JSON.stringify(await captureEvent(error))).not.toMatch(RUN_DATA);
  });

  test('holds no breadcrumbs', async () => {
    console.warn('Saved 21.1 km in 1:52:07');
    Bugsnag.leaveBreadcrumb('Saved 21.1 km in 1:52:07');

    expect((await captureEvent(new Error('Failure'))).breadcrumbs).toEqual([]);
  });

  test('identifies neither the runner nor the device', async () => {
    const event = await captureEvent(new Error('Failure'));

    expect(event.user).toEqual({});
    expect(event.device).not.toHaveProperty('id');
  });
});

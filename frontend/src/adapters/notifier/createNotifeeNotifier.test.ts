import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';

import { createNotifeeNotifier } from './createNotifeeNotifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const monday = new Date('2027-03-08T08:00:00Z');

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('the status %s means that permission is %s', async (statusName, isAllowed) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);
  const notifier = createNotifeeNotifier();

  expect(await notifier.hasPermission()).toBe(isAllowed);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  expect(await notifier.requestPermission()).toBe(isAllowed);
});

test('schedules a one-shot alarm that needs no special permission', async () => {
  await createNotifeeNotifier().scheduleMonday('Last week: 32 km.', monday);

  const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(notification.body).toBe('Last week: 32 km.');
  expect(trigger).toEqual({
    type: 0,
    timestamp: monday.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('only a notification for the same time replaces an earlier one', async () => {
  const notifier = createNotifeeNotifier();

  await notifier.scheduleMonday('Original', monday);
  await notifier.scheduleMonday('Replacement', monday);
  await notifier.scheduleMonday('Next week', new Date('2027-03-15T08:00:00Z'));

  const ids = notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
  expect(ids[1]).toBe(ids[0]);
  expect(ids[2]).not.toBe(ids[0]);
});

describe('with notifications pending for 8 and 15 March', () => {
  const pendingIds = ['monday-2027-03-08T08:00:00.000Z', 'monday-2027-03-15T08:00:00.000Z'];

  beforeEach(() => notifee.getTriggerNotificationIds.mockResolvedValue(pendingIds));

  test('cancels both', async () => {
    await createNotifeeNotifier().cancel();

    expect(notifee.cancelTriggerNotification.mock.calls.flat()).toEqual(pendingIds);
  });

  test('keeps the one that is overdue when cancelling those after 08:05', async () => {
    await createNotifeeNotifier().cancel(new Date('2027-03-08T08:05:00Z'));

    expect(notifee.cancelTriggerNotification.mock.calls.flat()).toEqual([pendingIds[1]]);
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('%s reports only presses', async (name) => {
  const listener = jest.fn();
  createNotifeeNotifier().subscribeToPresses(listener);
  const [handleEvent] = notifee[name].mock.calls[0];

  await handleEvent({ type: EventType.DELIVERED, detail: {} });
  await handleEvent({ type: EventType.PRESS, detail: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});

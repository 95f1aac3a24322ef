import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';

import type { Notifier } from './types';

const TITLE = 'Your week in running';
const CHANNEL = { id: 'monday-report', name: 'Monday report' };

/** Ids sort in the order of their delivery times. */
function createNotificationId(deliverAt: Date): string {
  return `monday-${deliverAt.toISOString()}`;
}

function isAllowed({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call this once, at the entry point's module scope: it registers Notifee's event handlers. */
export function createNotifeeNotifier(): Notifier {
  const pressListeners = new Set<() => void>();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) pressListeners.forEach((listener) => listener());
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    hasPermission: async () => isAllowed(await notifee.getNotificationSettings()),
    async scheduleMonday(text, deliverAt) {
      const channelId = await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(
        {
          id: createNotificationId(deliverAt),
          title: TITLE,
          body: text,
          android: {
            channelId,
            // plugins/withNotificationIcon.ts adds this drawable.
            smallIcon: 'notification_icon',
            pressAction: { id: 'default' },
            style: { type: AndroidStyle.BIGTEXT, text },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: deliverAt.getTime(),
          // An exact alarm needs a special permission, without which nothing is scheduled.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    async cancel(after) {
      const pendingIds = await notifee.getTriggerNotificationIds();
      const cancelledIds = pendingIds.filter((id) => !after || id > createNotificationId(after));
      await Promise.all(cancelledIds.map((id) => notifee.cancelTriggerNotification(id)));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

import type { Notifier } from '../../src/adapters/notifier/types';
import type { Timestamp } from '../../src/domain/records';
import { createPersistentState, type KeyValueStorage } from './persistentState';

/** The runner's answer to the system prompt. */
export type NotificationPermission = 'allowed' | 'refused';

export interface ScheduledNotification {
  text: string;
  deliverAt: Timestamp;
}

export interface FakeNotifier extends Notifier {
  getPermission(): NotificationPermission;
  setPermission(permission: NotificationPermission): void;
  getPermissionRequestCount(): number;
  /** Earliest first. */
  getScheduledNotifications(): ScheduledNotification[];
  pressNotification(): void;
}

export function createFakeNotifier(storage: KeyValueStorage): FakeNotifier {
  const state = createPersistentState<{
    permission: NotificationPermission;
    permissionRequestCount: number;
    notifications: ScheduledNotification[];
  }>(storage, 'notifier', { permission: 'allowed', permissionRequestCount: 0, notifications: [] });
  const pressListeners = new Set<() => void>();

  /** As on a phone, nothing is allowed before the first prompt. */
  async function hasPermission(): Promise<boolean> {
    const { permission, permissionRequestCount } = state.get();
    return permission === 'allowed' && permissionRequestCount > 0;
  }

  return {
    hasPermission,
    requestPermission() {
      state.update({ permissionRequestCount: state.get().permissionRequestCount + 1 });
      return hasPermission();
    },
    async scheduleMonday(text, deliveryTime) {
      const deliverAt = deliveryTime.toISOString();
      const notifications = state
        .get()
        .notifications.filter((notification) => notification.deliverAt !== deliverAt)
        .concat({ text, deliverAt })
        .sort((first, second) => first.deliverAt.localeCompare(second.deliverAt));
      state.update({ notifications });
    },
    cancel: async () => state.update({ notifications: [] }),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    getPermission: () => state.get().permission,
    setPermission: (permission) => state.update({ permission }),
    getPermissionRequestCount: () => state.get().permissionRequestCount,
    getScheduledNotifications: () => state.get().notifications,
    pressNotification: () => pressListeners.forEach((listener) => listener()),
  };
}

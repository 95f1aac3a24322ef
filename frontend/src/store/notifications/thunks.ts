import { listMondayNotifications } from '../../domain/weeklyReport';
import { selectDeviceState, selectUser } from '../data/selectors';
import { selectHasAutomaticImports, selectIsHealthEnabled } from '../health/selectors';
import { updateUser } from '../settings/thunks';
import { reportFailure } from '../toast/thunks';
import type { AppThunk } from '../types';
import { notificationPermissionRead } from './slice';

/** Replaces the pending notifications with those that the current data calls for. */
export function rescheduleNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { adapters, limitNotifierConcurrency }) =>
    limitNotifierConcurrency(async () => {
      const { notifier } = adapters;
      const hasPermission = await notifier.hasPermission();
      dispatch(notificationPermissionRead(hasPermission));
      const state = getState();
      const user = selectUser(state);
      if (!user?.notifyMonday || !hasPermission) return notifier.cancel();
      const now = adapters.getCurrentTime();
      // Android's alarm is inexact, so this morning's notification may still be on its way.
      await notifier.cancel(now);
      const { weeklyReports, healthReadAt } = selectDeviceState(state);
      const hasAutomaticImports = selectHasAutomaticImports(state);
      const notifications = listMondayNotifications({
        reports: weeklyReports,
        user,
        now: now.toISOString(),
        hasAutomaticImports,
        healthReadAt: hasAutomaticImports && selectIsHealthEnabled(state) ? healthReadAt : null,
      });
      for (const { text, deliverAt } of notifications) {
        await notifier.scheduleMonday(text, deliverAt);
      }
    });
}

/** Asks for permission, and turns the report on only if it is given. */
export function enableMondayReport(): AppThunk<Promise<'enabled' | 'refused' | 'failed'>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      if (!(await adapters.notifier.requestPermission())) return 'refused';
    } catch (error) {
      dispatch(reportFailure(error, "Couldn't turn on notifications. Try again."));
      return 'failed';
    }
    return (await dispatch(updateUser({ notifyMonday: true }))) ? 'enabled' : 'failed';
  };
}

export function disableMondayReport(): AppThunk<Promise<boolean>> {
  return updateUser({ notifyMonday: false });
}

/** Returns the unsubscribe function. */
export function subscribeToNotificationPresses(listener: () => void): AppThunk<() => void> {
  return (_dispatch, _getState, { adapters }) => adapters.notifier.subscribeToPresses(listener);
}

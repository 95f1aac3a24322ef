import { addLocalDays, parseLocalDate } from '../domain/dates';
import { getDeliveryTime, getPendingWeekStart } from '../domain/weeklyReport';
import { deleteOrphanedSession, loadSession } from './account/storedSession';
import { selectIsPro, selectSubscription } from './billing/selectors';
import { fetchStoreEntitlement, mergeStoreEntitlement } from './billing/thunks';
import { selectNow, selectStartupStatus, selectToday } from './data/selectors';
import { startupStatusChanged } from './data/slice';
import { commitEdit, updateDatabase } from './data/transactions';
import { refreshHealth } from './health/thunks';
import { rescheduleNotifications } from './notifications/thunks';
import { syncNow } from './sync/thunks';
import { reportError } from './toast/thunks';
import type { AppThunk } from './types';

/** Reads what is stored, with no network call. After a failure, calling it again retries. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectStartupStatus(getState()) === 'ready') return;
    dispatch(startupStatusChanged('loading'));
    try {
      // The session is read first, because an owner without one counts as expired.
      await dispatch(loadSession());
      await dispatch(updateDatabase(async () => {}));
      await dispatch(deleteOrphanedSession());
      dispatch(startupStatusChanged('ready'));
    } catch (error) {
      dispatch(reportError(error));
      dispatch(startupStatusChanged('failed'));
    }
  };
}

/** Catches up with the clock, the subscription and, for Pro, Health. */
export function refreshApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The store is read before the time advances, so that a renewal never shows as a lapse.
    const storeEntitlement = await dispatch(fetchStoreEntitlement());
    await dispatch(
      commitEdit(({ snapshot }) => ({
        device: mergeStoreEntitlement(snapshot.device, storeEntitlement),
        trigger: 'appOpened',
      })),
    );
    if (selectIsPro(getState())) await dispatch(refreshHealth());
  };
}

/** The background task, which may run with no component mounted. */
export function refreshInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStoredData());
    if (selectStartupStatus(getState()) !== 'ready') return;
    await dispatch(refreshApp());
    await dispatch(syncNow());
    await dispatch(rescheduleNotifications());
  };
}

/** Milliseconds until time alone changes a screen: midnight, Monday's report, or expiry. */
export function getNextRefreshDelay(): AppThunk<number> {
  return (_dispatch, getState, { adapters }) => {
    const state = getState();
    const subscription = selectSubscription(state);
    const deadlineMs = Math.min(
      parseLocalDate(addLocalDays(selectToday(state), 1)).getTime(),
      getDeliveryTime(getPendingWeekStart(selectNow(state))).getTime(),
      subscription.status === 'active' ? Date.parse(subscription.expiresAt) : Infinity,
    );
    return Math.max(0, deadlineMs - adapters.getCurrentTime().getTime());
  };
}

import { createBackoffTimer } from '../../sync/backoff';
import { subscribeToLiveUpdates } from '../../sync/liveUpdates';
import { selectActiveSession } from '../account/selectors';
import { localChangesCommitted } from '../data/transactions';
import type { AppThunk, RootState } from '../types';
import { selectIsOnline } from './selectors';
import { connectivityChanged, syncFailed, syncSucceeded } from './slice';
import { syncNow } from './thunks';

/** Null while the phone is offline or has no active session. */
const selectSyncableEpoch = (state: RootState): number | null =>
  selectIsOnline(state) && selectActiveSession(state) ? state.account.epoch : null;

/**
 * Syncs now, after each edit or purchase, on a sign-in or reconnection, when the server reports a
 * change, and with backoff after a failure. Returns the function that stops all of it.
 */
export function startAutomaticSync(): AppThunk<() => void> {
  return (dispatch, getState, { adapters: { network }, startListening }) => {
    const retryTimer = createBackoffTimer();
    let closeSocket: (() => void) | null = null;

    function requestSync(): void {
      if (selectSyncableEpoch(getState()) !== null) void dispatch(syncNow());
    }

    function disconnect(): void {
      retryTimer.reset();
      closeSocket?.();
      closeSocket = null;
    }

    function reconnect(): void {
      disconnect();
      if (selectSyncableEpoch(getState()) === null) return;
      closeSocket = subscribeToLiveUpdates({
        network,
        getSessionToken: () => selectActiveSession(getState())?.sessionToken,
        requestSync,
      });
      requestSync();
    }

    const unsubscribeFunctions = [
      network.subscribeToConnectivity((isOnline) => dispatch(connectivityChanged(isOnline))),
      startListening({
        predicate: (_action, state, previousState) =>
          selectSyncableEpoch(state) !== selectSyncableEpoch(previousState),
        effect: reconnect,
      }),
      startListening({
        actionCreator: localChangesCommitted,
        effect: requestSync,
      }),
      startListening({ actionCreator: syncFailed, effect: () => retryTimer.schedule(requestSync) }),
      startListening({ actionCreator: syncSucceeded, effect: () => retryTimer.reset() }),
    ];
    reconnect();

    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      disconnect();
    };
  };
}

import { clearRejections } from '../../database/syncQueue';
import { pullChanges } from '../../sync/pull';
import { pushChanges } from '../../sync/push';
import { submitReceipt } from '../../sync/receipts';
import { classifyFailure, renewSessionIfDue, runWithSession } from '../account/session';
import { selectUnsubmittedEntitlement } from '../billing/selectors';
import { selectDeviceState } from '../data/selectors';
import { commitEdit } from '../data/transactions';
import type { AppThunk } from '../types';
import { syncFailed, syncSucceeded } from './slice';

function exchangeChanges(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runWithSession(async (context) => {
        await pullChanges(context);
        await pushChanges(context);
        const { storeEntitlement, shouldTransferReceipt } = selectDeviceState(getState());
        const purchase = shouldTransferReceipt
          ? storeEntitlement
          : selectUnsubmittedEntitlement(getState());
        if (purchase) await submitReceipt(context, purchase.receipt, shouldTransferReceipt);
        await dispatch(renewSessionIfDue());
      }),
    );
}

/** Resolves after a sync that began after this call. Never rejects; a no-op when signed out. */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { runSyncTask }) =>
    runSyncTask(async () => {
      try {
        await dispatch(exchangeChanges());
        dispatch(syncSucceeded());
      } catch (error) {
        const failure = dispatch(classifyFailure(error));
        if (failure !== 'sessionEnded') dispatch(syncFailed(failure));
      }
    });
}

/** Like `syncNow`, but it also offers the rejected records to the server again. */
export function retrySync(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      commitEdit(async ({ connection }) => {
        await clearRejections(connection);
        return {};
      }),
    );
    await dispatch(syncNow());
  };
}

import { createExport, deleteRemoteAccount, fetchExport } from '../../api/account';
import { hasErrorCode } from '../../api/errors';
import { selectSyncFailure } from '../sync/selectors';
import { syncNow } from '../sync/thunks';
import { reportError } from '../toast/thunks';
import type { AppThunk } from '../types';
import { classifyFailure, type RequestFailure, revokeSession, runWithSession } from './session';
import { clearDeletedAccount, clearDevice } from './storedSession';

export const EXPORT_POLL_INTERVAL_MS = 1000;
export const MAX_EXPORT_POLL_COUNT = 60;

/** `pending`: the export was not ready when polling ended. */
export type ExportOutcome = 'opened' | 'pending' | 'rateLimited' | RequestFailure;

/** Clears the phone, with or without an account or a connection. Resolves to false on failure. */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { session } = getState().account;
    try {
      await dispatch(clearDevice());
    } catch (error) {
      dispatch(reportError(error));
      return false;
    }
    if (session) void dispatch(revokeSession(session));
    return true;
  };
}

export function deleteAccount(): AppThunk<Promise<'deleted' | RequestFailure>> {
  return async (dispatch) => {
    try {
      await dispatch(runWithSession(({ api }) => deleteRemoteAccount(api)));
      await dispatch(clearDeletedAccount());
      return 'deleted';
    } catch (error) {
      return dispatch(classifyFailure(error));
    }
  };
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Syncs, has the server build an export, and opens its link. `signal` stops the polling. */
export function exportData(signal: AbortSignal): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, { adapters }) => {
    await dispatch(syncNow());
    const syncFailure = selectSyncFailure(getState());
    if (syncFailure) return syncFailure;
    try {
      return await dispatch(
        runWithSession(async ({ api }): Promise<ExportOutcome> => {
          const { id } = await createExport(api);
          for (let pollCount = 0; pollCount < MAX_EXPORT_POLL_COUNT; pollCount += 1) {
            const { status, downloadUrl } = await fetchExport(api, id);
            if (signal.aborted) break;
            if (status === 'failed') return 'failed';
            if (downloadUrl) {
              await adapters.browser.openUrl(downloadUrl);
              return 'opened';
            }
            await waitForDelay(EXPORT_POLL_INTERVAL_MS, signal);
          }
          return 'pending';
        }),
      );
    } catch (error) {
      return hasErrorCode(error, 'rate_limited') ? 'rateLimited' : dispatch(classifyFailure(error));
    }
  };
}

import type { Browser } from '../../adapters/browser/types';
import {
  createActivityAuthorization,
  deleteActivityConnection,
  fetchActivityService,
  fetchActivitySummary,
  postActivityConnection,
} from '../../api/activity';
import { type Api, createApi } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import { classifyFailure, type RequestFailure, runWithSession } from '../account/session';
import { selectIsOnline } from '../sync/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';
import { activityServiceLoaded, skippedRunsCounted } from './slice';

export type ConnectOutcome =
  | 'connected'
  | 'cancelled'
  | 'offline'
  | 'proRequired'
  | 'scopeMissing'
  | 'expired'
  | RequestFailure;

export type DisconnectOutcome = 'disconnected' | 'offline' | RequestFailure;

/** Never rejects. After a failure the service stays unknown, and a later call retries. */
export function loadActivityService(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      dispatch(activityServiceLoaded(await fetchActivityService(createApi(adapters.network))));
    } catch (error) {
      dispatch(classifyFailure(error));
    }
  };
}

/** Never rejects. After a failure the previous count stays. */
export function loadSkippedRunCount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const summary = await dispatch(runWithSession(({ api }) => fetchActivitySummary(api)));
      dispatch(skippedRunsCounted(summary.skippedCount));
    } catch (error) {
      dispatch(classifyFailure(error));
    }
  };
}

/** The server accepts the result only from the account that began the authorization. */
async function authorizeInBrowser(api: Api, browser: Browser): Promise<ConnectOutcome> {
  const { authorizeUrl, returnUrl } = await createActivityAuthorization(api);
  const redirectUrl = await browser.openAuthSession(authorizeUrl, returnUrl);
  if (redirectUrl === null) return 'cancelled';
  const { code, state, scope = '', error } = Object.fromEntries(new URL(redirectUrl).searchParams);
  if (error === 'access_denied') return 'cancelled';
  if (!code || !state) return 'failed';
  await postActivityConnection(api, { code, state, scope });
  return 'connected';
}

/** Never rejects. The backfilled runs arrive with a later sync. */
export function connectActivityService(): AppThunk<Promise<ConnectOutcome>> {
  return async (dispatch, getState, { adapters }) => {
    if (!selectIsOnline(getState())) return 'offline';
    // The server requires Pro, so it must have the receipt of a purchase made a moment ago.
    await dispatch(syncNow());
    try {
      return await dispatch(runWithSession(({ api }) => authorizeInBrowser(api, adapters.browser)));
    } catch (error) {
      if (hasErrorCode(error, 'pro_required')) return 'proRequired';
      if (hasErrorCode(error, 'scope_missing')) return 'scopeMissing';
      if (hasErrorCode(error, 'authorization_invalid')) return 'expired';
      return dispatch(classifyFailure(error));
    } finally {
      // Also after a failure: only the response may have been lost.
      await dispatch(syncNow());
    }
  };
}

/** Never rejects. The imported runs stay. */
export function disconnectActivityService(): AppThunk<Promise<DisconnectOutcome>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) return 'offline';
    try {
      await dispatch(runWithSession(({ api }) => deleteActivityConnection(api)));
    } catch (error) {
      return dispatch(classifyFailure(error));
    }
    await dispatch(syncNow());
    return 'disconnected';
  };
}

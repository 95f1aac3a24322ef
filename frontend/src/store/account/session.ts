import { millisecondsInDay } from 'date-fns/constants';

import { deleteSession, renewSessionToken, type Session } from '../../api/auth';
import { type Api, createApi } from '../../api/client';
import { ApiError, hasErrorCode, isTransientError } from '../../api/errors';
import { type SessionContext, SessionEndedError } from '../../sync/context';
import { updateDatabase } from '../data/transactions';
import { reportError } from '../toast/thunks';
import type { AppThunk } from '../types';
import { selectActiveSession } from './selectors';
import { sessionRejected, sessionRenewed } from './slice';
import { clearDeletedAccount, writeSession } from './storedSession';

/** A token lasts 90 days, so a phone in use renews it once a month. */
const RENEWAL_WINDOW_MS = 60 * millisecondsInDay;

/** `unreachable`: worth retrying later. `sessionEnded`: the app has already reacted to it. */
export type RequestFailure = 'unreachable' | 'sessionEnded' | 'failed';

/** Names the cause of `error` for a screen, and reports it if it is unexpected. */
export function classifyFailure(error: unknown): AppThunk<RequestFailure> {
  return (dispatch) => {
    if (error instanceof SessionEndedError) return 'sessionEnded';
    if (isTransientError(error)) return 'unreachable';
    dispatch(reportError(error));
    return 'failed';
  };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/**
 * Runs `task` as the signed-in account, and handles a 401. Rejects with SessionEndedError when
 * signed out, after a 401, and when the session changes before the task is done.
 */
export function runWithSession<Result>(
  task: (context: SessionContext, session: Session) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { adapters, database }) => {
    const { epoch } = getState().account;
    const session = selectActiveSession(getState());
    if (!session) throw new SessionEndedError();
    const sessionApi = createApi(adapters.network, session.sessionToken);

    function assertSessionActive(): void {
      const state = getState();
      if (state.account.epoch !== epoch || !selectActiveSession(state)) {
        throw new SessionEndedError();
      }
    }

    const api: Api = {
      async request(send, schema) {
        assertSessionActive();
        try {
          return await sessionApi.request(send, schema).finally(assertSessionActive);
        } catch (error) {
          if (!isUnauthorized(error)) throw error;
          // Any other 401 keeps the data and its queue: the phone may hold the only copy.
          if (hasErrorCode(error, 'account_deleted')) await dispatch(clearDeletedAccount());
          else dispatch(sessionRejected());
          throw new SessionEndedError();
        }
      },
    };
    const context: SessionContext = {
      api,
      readDatabase: (query) =>
        database.runExclusive((connection) => {
          assertSessionActive();
          return query(connection);
        }),
      writeDatabase: (write) =>
        dispatch(
          updateDatabase(async (connection) => {
            assertSessionActive();
            await write(connection);
          }),
        ),
    };
    return task(context, session);
  };
}

export function renewSessionIfDue(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { adapters }) =>
    dispatch(
      runWithSession(async ({ api }, session) => {
        const remainingMs = Date.parse(session.expiresAt) - adapters.getCurrentTime().getTime();
        if (remainingMs > RENEWAL_WINDOW_MS) return;
        const renewedSession = { ...session, ...(await renewSessionToken(api)) };
        dispatch(sessionRenewed(renewedSession));
        await dispatch(writeSession(renewedSession));
      }),
    );
}

/** Never rejects. If the server is unreachable, the session ends when its token expires. */
export function revokeSession({ sessionToken }: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      await deleteSession(createApi(adapters.network, sessionToken));
    } catch (error) {
      if (!isTransientError(error) && !isUnauthorized(error)) dispatch(reportError(error));
    }
  };
}

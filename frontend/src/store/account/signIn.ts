import type { IdentityProvider } from '../../adapters/identity/types';
import { createSession, sessionSchema, type SignInResponse } from '../../api/auth';
import { createApi } from '../../api/client';
import { fetchAccountData, joinAccount } from '../../sync/accountData';
import { updateDatabase } from '../data/transactions';
import type { AppThunk } from '../types';
import { selectOwnerUserId } from './selectors';
import { classifyFailure, type RequestFailure, revokeSession } from './session';
import { ownerChanging, sessionChanged } from './slice';
import { writeSession } from './storedSession';

export type { SignInResponse };

/** What a sign-in does with data that belongs to an account other than the one signing in. */
export type OwnerChange = 'clearsData' | 'keepsData';

type AuthenticationOutcome =
  | { status: 'authenticated'; response: SignInResponse; ownerChange: OwnerChange | null }
  | { status: 'cancelled' }
  | { status: RequestFailure };

function findOwnerChange(ownerUserId: string | null, response: SignInResponse): OwnerChange | null {
  if (ownerUserId === null || ownerUserId === response.account.id) return null;
  return ownerUserId === response.lostAccountId ? 'keepsData' : 'clearsData';
}

/** The first step of a sign-in. It changes nothing on the phone. */
export function authenticateWithProvider(
  provider: IdentityProvider,
): AppThunk<Promise<AuthenticationOutcome>> {
  return async (dispatch, getState, { adapters }) => {
    try {
      const credential = await adapters.identity.requestCredential(provider);
      if (!credential) return { status: 'cancelled' };
      const ownerUserId = selectOwnerUserId(getState());
      const response = await createSession(createApi(adapters.network), credential, ownerUserId);
      const ownerChange = findOwnerChange(selectOwnerUserId(getState()), response);
      return { status: 'authenticated', response, ownerChange };
    } catch (error) {
      return { status: dispatch(classifyFailure(error)) };
    }
  };
}

/**
 * The second step: downloads the account's data, then stores all of it in one transaction, so that
 * Home never shows a part. After a failure the data is unchanged, and the call can be repeated.
 */
export function completeSignIn(
  response: SignInResponse,
  signal?: AbortSignal,
): AppThunk<Promise<'signedIn' | 'cancelled' | RequestFailure>> {
  return async (dispatch, getState, { adapters }) => {
    const session = sessionSchema.parse(response);

    async function storeSession(): Promise<void> {
      await dispatch(writeSession(session));
      dispatch(sessionChanged(session));
    }

    try {
      const pages = await fetchAccountData(createApi(adapters.network, session.sessionToken));
      if (signal?.aborted) {
        void dispatch(revokeSession(session));
        return 'cancelled';
      }
      // The step that makes the session usable comes last, so it never pulls from an old cursor.
      const isSameOwner = selectOwnerUserId(getState()) === session.account.id;
      if (!isSameOwner) await storeSession();
      await dispatch(
        updateDatabase((connection) => {
          dispatch(ownerChanging());
          return joinAccount(connection, response, pages);
        }),
      );
      if (isSameOwner) await storeSession();
      return 'signedIn';
    } catch (error) {
      return dispatch(classifyFailure(error));
    }
  };
}

import { type Session, sessionSchema } from '../../api/auth';
import { clearDatabase } from '../../database/database';
import { updateDatabase } from '../data/transactions';
import { revealFinished } from '../onboarding/slice';
import { toastShown } from '../toast/slice';
import { reportError } from '../toast/thunks';
import type { AppThunk } from '../types';
import { selectOwnerAccount } from './selectors';
import { ownerChanging, sessionChanged } from './slice';

/** Never rejects: the saved forecast must open even when the secure storage is unreadable. */
export function loadSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      const serialized = await adapters.sessionStorage.readSession();
      if (serialized) dispatch(sessionChanged(sessionSchema.parse(JSON.parse(serialized))));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

export function writeSession(session: Session): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { adapters }) =>
    adapters.sessionStorage.writeSession(JSON.stringify(session));
}

/**
 * Deletes a session whose account does not own the stored data. One is left by a sign-out, by a
 * crash during a sign-in, and by a reinstall on iOS, where the keychain outlives the database.
 */
export function deleteOrphanedSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    if (!getState().account.session || selectOwnerAccount(getState())) return;
    dispatch(sessionChanged(null));
    try {
      await adapters.sessionStorage.deleteSession();
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

/** Removes all data and the session from this phone. When it rejects, both are intact. */
export function clearDevice(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      updateDatabase((connection) => {
        dispatch(ownerChanging());
        return clearDatabase(connection);
      }),
    );
    dispatch(revealFinished());
    await dispatch(deleteOrphanedSession());
  };
}

export function clearDeletedAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(clearDevice());
    dispatch(toastShown({ tone: 'info', text: 'Your account and its data were deleted.' }));
  };
}

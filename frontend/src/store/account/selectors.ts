import type { Account, Session } from '../../api/auth';
import { selectDeviceState } from '../data/selectors';
import type { RootState } from '../types';

export const selectOwnerUserId = (state: RootState): string | null =>
  selectDeviceState(state).ownerUserId;

/** The account that owns the stored data, when known, even if its session has expired. */
export const selectOwnerAccount = (state: RootState): Account | null => {
  const account = state.account.session?.account;
  return account?.id === selectOwnerUserId(state) ? account : null;
};

export const selectActiveSession = (state: RootState): Session | null =>
  selectOwnerAccount(state) && !state.account.isSessionRejected ? state.account.session : null;

/** Null when signed out, and while the session is expired. */
export const selectAccount = (state: RootState): Account | null =>
  selectActiveSession(state)?.account ?? null;

/** The stored data belongs to an account, but cannot sync until the runner signs in again. */
export const selectIsSessionExpired = (state: RootState): boolean =>
  selectOwnerUserId(state) !== null && selectActiveSession(state) === null;

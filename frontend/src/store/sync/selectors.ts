import { selectIsSessionExpired, selectOwnerUserId } from '../account/selectors';
import { selectSnapshot } from '../data/selectors';
import type { RootState } from '../types';
import type { SyncFailure } from './slice';

type SyncProblem = 'offline' | 'sessionExpired' | SyncFailure | 'rejected';

export const selectIsOnline = (state: RootState): boolean => state.sync.isOnline;

export const selectSyncFailure = (state: RootState): SyncFailure | null => state.sync.failure;

/** Zero without an account, where the queue only waits for a first sign-in. */
export const selectUnsyncedCount = (state: RootState): number =>
  selectOwnerUserId(state) === null ? 0 : selectSnapshot(state).unsyncedCount;

/** The first thing that keeps the phone from being up to date, or null. */
export const selectSyncProblem = (state: RootState): SyncProblem | null => {
  if (!selectIsOnline(state)) return 'offline';
  if (selectIsSessionExpired(state)) return 'sessionExpired';
  return selectSyncFailure(state) ?? (selectSnapshot(state).rejectedCount > 0 ? 'rejected' : null);
};

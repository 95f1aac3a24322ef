import type { Timestamp } from '../../domain/records';
import { selectIsPro } from '../billing/selectors';
import { selectConnection } from '../data/selectors';
import type { RootState } from '../types';

/** `paused`: still linked, but the server imports nothing until Pro is renewed. */
type ActivityStatus = 'disconnected' | 'connected' | 'error' | 'paused';

export const selectActivityStatus = (state: RootState): ActivityStatus => {
  const status = selectConnection(state, 'activity')?.status;
  if (status !== 'connected' && status !== 'error') return 'disconnected';
  return selectIsPro(state) ? status : 'paused';
};

export const selectLastActivityImportAt = (state: RootState): Timestamp | null =>
  selectConnection(state, 'activity')?.lastSyncAt ?? null;

export const selectIsActivityServiceLoaded = (state: RootState): boolean =>
  state.activity.service !== null;

/** Null when no service is on offer. Offline, a stored connection proves that there is one. */
export const selectActivityServiceName = (state: RootState): string | null => {
  const { service } = state.activity;
  if (service) return service.displayName;
  return selectConnection(state, 'activity') ? 'Activity service' : null;
};

export const selectSkippedRunCount = (state: RootState): number => state.activity.skippedRunCount;

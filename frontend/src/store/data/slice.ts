import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_SNAPSHOT, type Snapshot } from '../../database/snapshot';
import type { Timestamp } from '../../domain/records';

interface DataState {
  status: 'loading' | 'ready' | 'failed';
  snapshot: Snapshot;
  /** The time at which `snapshot` was read. Selectors use it in place of the clock. */
  now: Timestamp;
}

const initialState: DataState = {
  status: 'loading',
  snapshot: EMPTY_SNAPSHOT,
  now: new Date(0).toISOString(),
};

export const dataSlice = createSlice({
  name: 'data',
  initialState,
  reducers: {
    snapshotLoaded(state, action: PayloadAction<{ snapshot: Snapshot; now: Timestamp }>) {
      state.snapshot = action.payload.snapshot;
      state.now = action.payload.now;
    },
    startupStatusChanged(state, action: PayloadAction<DataState['status']>) {
      state.status = action.payload;
    },
  },
});

export const { snapshotLoaded, startupStatusChanged } = dataSlice.actions;

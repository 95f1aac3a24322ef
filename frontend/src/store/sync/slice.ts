import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionChanged } from '../account/slice';

export type SyncFailure = 'unreachable' | 'failed';

interface SyncState {
  isOnline: boolean;
  /** Why the latest sync failed; null if it succeeded. */
  failure: SyncFailure | null;
}

const initialState: SyncState = { isOnline: true, failure: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    syncSucceeded(state) {
      state.failure = null;
    },
    syncFailed(state, action: PayloadAction<SyncFailure>) {
      state.failure = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionChanged, (state) => {
      state.failure = null;
    });
  },
});

export const { connectivityChanged, syncSucceeded, syncFailed } = syncSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionChanged } from '../account/slice';

interface ActivityState {
  /** Null until the server answers. `displayName` is null when it has no activity service. */
  service: { displayName: string | null } | null;
  /** The runs that the last backfill or reconciliation could not use. */
  skippedRunCount: number;
}

const initialState: ActivityState = { service: null, skippedRunCount: 0 };

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    activityServiceLoaded(state, action: PayloadAction<ActivityState['service']>) {
      state.service = action.payload;
    },
    skippedRunsCounted(state, action: PayloadAction<number>) {
      state.skippedRunCount = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionChanged, (state) => {
      state.skippedRunCount = 0;
    });
  },
});

export const { activityServiceLoaded, skippedRunsCounted } = activitySlice.actions;

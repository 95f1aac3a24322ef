import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '../../api/auth';

interface AccountState {
  /** Advances whenever the session or owner changes, so that earlier work can drop its result. */
  epoch: number;
  /** Mirrors the secure storage. It is in use only while its account owns the stored data. */
  session: Session | null;
  /** Not stored, so a 401 from a misconfigured server lasts only until the next start. */
  isSessionRejected: boolean;
}

const initialState: AccountState = { epoch: 0, session: null, isSessionRejected: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Session | null>) {
      state.epoch += 1;
      state.session = action.payload;
      state.isSessionRejected = false;
    },
    sessionRenewed(state, action: PayloadAction<Session>) {
      state.session = action.payload;
    },
    sessionRejected(state) {
      state.epoch += 1;
      state.isSessionRejected = true;
    },
    /** Dispatched inside the transaction, so that no write queued behind it sees the old epoch. */
    ownerChanging(state) {
      state.epoch += 1;
    },
  },
});

export const { sessionChanged, sessionRenewed, sessionRejected, ownerChanging } =
  accountSlice.actions;

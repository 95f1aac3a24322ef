import { createSlice } from '@reduxjs/toolkit';

interface AccountState {
  /** Advances whenever the data changes owner, so that work started before can drop its result. */
  epoch: number;
}

const initialState: AccountState = { epoch: 0 };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
});

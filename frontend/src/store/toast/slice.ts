import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  tone: 'success' | 'error' | 'info';
  text: string;
}

interface ToastState {
  message: ToastMessage | null;
}

const initialState: ToastState = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, action: PayloadAction<ToastMessage>) {
      state.message = action.payload;
    },
    toastDismissed(state) {
      state.message = null;
    },
  },
  selectors: {
    selectToast: (state) => state.message,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

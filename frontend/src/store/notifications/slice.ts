import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NotificationsState {
  /** The system's permission on this phone; null until it has been read. */
  hasPermission: boolean | null;
}

const initialState: NotificationsState = { hasPermission: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPermissionRead(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
  },
});

export const { notificationPermissionRead } = notificationsSlice.actions;

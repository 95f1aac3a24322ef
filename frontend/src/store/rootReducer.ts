import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from './account/slice';
import { activitySlice } from './activity/slice';
import { dataSlice } from './data/slice';
import { notificationsSlice } from './notifications/slice';
import { onboardingSlice } from './onboarding/slice';
import { syncSlice } from './sync/slice';
import { toastSlice } from './toast/slice';

export const rootReducer = combineSlices(
  accountSlice,
  activitySlice,
  dataSlice,
  notificationsSlice,
  onboardingSlice,
  syncSlice,
  toastSlice,
);

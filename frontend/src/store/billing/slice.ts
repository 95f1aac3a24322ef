import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoreEntitlement } from '../../adapters/billing/types';

interface BillingState {
  storeEntitlement: StoreEntitlement | null;
}

const initialState: BillingState = { storeEntitlement: null };

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    storeEntitlementLoaded(state, action: PayloadAction<StoreEntitlement | null>) {
      state.storeEntitlement = action.payload;
    },
  },
});

export const { storeEntitlementLoaded } = billingSlice.actions;

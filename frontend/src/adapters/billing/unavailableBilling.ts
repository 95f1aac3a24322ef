import type { Billing } from './types';

/** The app has no store integration: it offers no plans, so the Paywall sells nothing. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => null,
  currentEntitlement: async () => null,
};

import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { subSeconds } from 'date-fns/subSeconds';

import type { Billing, BillingPlan, StoreEntitlement } from '../../src/adapters/billing/types';
import type { PlanKey, Timestamp } from '../../src/domain/records';
import { createPersistentState, type KeyValueStorage } from './persistentState';

/** `fail` makes the store unreachable: every call rejects except `currentEntitlement`. */
export type BillingOutcome = 'grant' | 'refuse' | 'cancel' | 'fail';

export interface FakeBilling extends Billing {
  getOutcome(): BillingOutcome;
  setOutcome(outcome: BillingOutcome): void;
  /** Adds one billing period, as the store does at a renewal. */
  renewSubscription(): void;
  expireSubscription(): void;
  /** Returns to a store account that has never purchased. */
  deleteSubscription(): void;
}

interface Subscription {
  originalTransactionId: string;
  plan: PlanKey;
  expiresAt: Timestamp;
}

const PLANS: BillingPlan[] = [
  { key: 'yearly', price: 39.99, currencyCode: 'USD', localizedPrice: '$39.99' },
  { key: 'weekly', price: 2.99, currencyCode: 'USD', localizedPrice: '$2.99' },
];

const PERIOD_DAYS: Record<PlanKey, number> = { yearly: 365, weekly: 7 };

/** Only the dev backend's verifier accepts this receipt format. */
function createEntitlement(subscription: Subscription): StoreEntitlement {
  const { plan, expiresAt } = subscription;
  return { plan, expiresAt, receipt: `dev-receipt:${JSON.stringify(subscription)}` };
}

export function createFakeBilling(
  storage: KeyValueStorage,
  getCurrentTime: () => Date,
  createId: () => string,
): FakeBilling {
  const state = createPersistentState<{
    outcome: BillingOutcome;
    subscription: Subscription | null;
  }>(storage, 'billing', { outcome: 'grant', subscription: null });

  function assertReachable(): void {
    if (state.get().outcome === 'fail') throw new Error('The billing outcome is "fail"');
  }

  function getEntitlement(): StoreEntitlement | null {
    const { subscription } = state.get();
    return subscription && createEntitlement(subscription);
  }

  function updateExpiry(computeExpiry: (subscription: Subscription) => Date): void {
    const { subscription } = state.get();
    if (!subscription) throw new Error('No subscription has been purchased on this device');
    const expiresAt = computeExpiry(subscription).toISOString();
    state.update({ subscription: { ...subscription, expiresAt } });
  }

  return {
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchase(plan) {
      assertReachable();
      const { outcome, subscription: previousSubscription } = state.get();
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'refuse') return { status: 'refused' };
      const subscription = {
        originalTransactionId: previousSubscription?.originalTransactionId ?? createId(),
        plan,
        expiresAt: addDays(getCurrentTime(), PERIOD_DAYS[plan]).toISOString(),
      };
      state.update({ subscription });
      return { status: 'purchased', entitlement: createEntitlement(subscription) };
    },
    async restore() {
      assertReachable();
      return getEntitlement();
    },
    currentEntitlement: async () => getEntitlement(),
    getOutcome: () => state.get().outcome,
    setOutcome: (outcome) => state.update({ outcome }),
    renewSubscription: () =>
      updateExpiry(({ plan, expiresAt }) =>
        addDays(max([expiresAt, getCurrentTime()]), PERIOD_DAYS[plan]),
      ),
    expireSubscription: () => updateExpiry(() => subSeconds(getCurrentTime(), 1)),
    deleteSubscription: () => state.update({ subscription: null }),
  };
}

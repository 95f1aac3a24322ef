import type { PlanKey, Timestamp } from '../../domain/records';

export interface BillingPlan {
  key: PlanKey;
  /** The amount billed each period, in `currencyCode`. */
  price: number;
  currencyCode: string;
  /** The store's own formatting of `price`, such as "$39.99". */
  localizedPrice: string;
}

export interface StoreEntitlement {
  plan: PlanKey;
  expiresAt: Timestamp;
  /** Opaque proof of purchase, which the backend verifies. It changes with each renewal. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** The app store's subscriptions. Each method rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  purchase(plan: PlanKey): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement | null>;
  /** The latest purchase on this device, which may have expired. */
  currentEntitlement(): Promise<StoreEntitlement | null>;
}

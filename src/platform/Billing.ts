import type { Store } from '@/network/generated';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  period: BillingPeriod;
}

/** The store's proof of a subscription. It changes the plan only once the server has verified it. */
export interface StoreEntitlement {
  store: Store;
  receipt: string;
}

type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' | 'pending' };

/** The app store's billing. Every method rejects when the store fails. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after a sync with the store that can ask the user to sign in. */
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement | null>;
}

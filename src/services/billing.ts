export type BillingPeriod = 'month' | 'year';

export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  month: 'stillstep.premium.monthly',
  year: 'stillstep.premium.annual',
};

export interface Product {
  productId: string;
  period: BillingPeriod;
  /** Formatted by the store in the account's currency. */
  localizedPrice: string;
}

/** `expiresAt` is informational: Google Play reports none, and a grace period outlasts it. */
export interface StoreEntitlement {
  premium: boolean;
  productId: string | null;
  expiresAt: string | null;
}

export type PurchaseResult =
  ({ status: 'purchased' } & StoreEntitlement) | { status: 'pending' } | { status: 'canceled' };

/** The store gave no answer. */
export class Offline extends Error {}

/** The store answered and declined the request. */
export class Refused extends Error {}

/** Each method that returns a promise rejects with `Offline` or `Refused`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports changes made outside a call, such as an approved pending purchase. */
  subscribeToUpdates(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

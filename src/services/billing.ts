import type { Entitlement } from '@/types/records';

export type SubscriptionProduct = 'monthly' | 'yearly';

export interface Offer {
  product: SubscriptionProduct;
  /** In major units of `currencyCode`, for one billing period. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** 0 when the offer has no free trial. */
  trialDays: number;
}

/** A `receipt` grants nothing until `POST /entitlements` has verified it. */
export type BillingResult =
  | { outcome: 'completed'; receipt: string }
  | { outcome: 'cancelled' | 'failed' | 'timedOut' | 'nothingToRestore' | 'unavailable' };

export interface Billing {
  /** Resolves to no offers where purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  purchase(product: SubscriptionProduct): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** The store's own view. Screens gate on the account's entitlement, which the server has verified. */
  getEntitlement(): Promise<Pick<Entitlement, 'product' | 'status'> | null>;
}

/** The production implementation until one is written against the app stores' billing. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => ({ outcome: 'unavailable' }),
  getEntitlement: async () => null,
};

import type { Billing, BillingResult, Offer, SubscriptionProduct } from '@/services/billing';
import { useAuthStore } from '@/store/authStore';
import type { Entitlement } from '@/types/records';

export type PurchaseOutcome = 'completed' | 'cancelled' | 'failed' | 'timedOut';

export interface FakeBilling extends Billing {
  /** Sets how every later purchase ends. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Sets the store's status and returns the receipt to send to `POST /entitlements`. */
  setEntitlementStatus(status: Entitlement['status']): string;
}

interface Purchase {
  id: string;
  product: SubscriptionProduct;
  status: Entitlement['status'];
}

const OFFERS: Offer[] = [
  { product: 'yearly', price: 59.99, currencyCode: 'GBP', trialDays: 14 },
  { product: 'monthly', price: 7.99, currencyCode: 'GBP', trialDays: 0 },
];

/** Returns an in-memory store whose receipts the development server's verifier accepts. */
export function createFakeBilling(): FakeBilling {
  let purchaseOutcome: PurchaseOutcome = 'completed';
  let latestPurchase: Purchase | null = null;

  function recordPurchase(product: SubscriptionProduct, status: Entitlement['status']): string {
    // One subscription per account, as in the seed, so that a new status replaces the last.
    const id = useAuthStore.getState().account?.id ?? 'signed-out';
    latestPurchase = { id, product, status };
    return JSON.stringify(latestPurchase);
  }

  async function purchase(product: SubscriptionProduct): Promise<BillingResult> {
    if (purchaseOutcome !== 'completed') return { outcome: purchaseOutcome };
    // A real store tracks trial eligibility itself.
    const isTrial = product === 'yearly' && !useAuthStore.getState().account?.hasUsedTrial;
    return { outcome: 'completed', receipt: recordPurchase(product, isTrial ? 'trial' : 'active') };
  }

  async function restore(): Promise<BillingResult> {
    if (latestPurchase === null || latestPurchase.status === 'expired')
      return { outcome: 'nothingToRestore' };
    return { outcome: 'completed', receipt: JSON.stringify(latestPurchase) };
  }

  return {
    getOffers: async () => OFFERS,
    purchase,
    restore,
    getEntitlement: async () => latestPurchase,
    setPurchaseOutcome: (outcome) => {
      purchaseOutcome = outcome;
    },
    setEntitlementStatus: (status) => recordPurchase('yearly', status),
  };
}

import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { submitReceipt } from '@/services/api/account';
import { toApiError } from '@/services/api/errors';
import type { BillingResult, Offer, SubscriptionProduct } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';

import { useAccount } from '@/hooks/account/useAccount';
import { useAuth } from '@/hooks/account/useAuth';

type PurchaseOutcome = BillingResult['outcome'] | 'unconfirmed' | 'receiptInUse' | 'trialUsed';

const OUTCOMES_BY_ERROR_CODE: Record<string, PurchaseOutcome> = {
  receipt_in_use: 'receiptInUse',
  trial_already_used: 'trialUsed',
};

/** Returns the store's offers, with no trial for a player who has had one. */
export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  const { hasUsedTrial } = useAccount();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    select: (offers) =>
      hasUsedTrial ? offers.map((offer) => ({ ...offer, trialDays: 0 })) : offers,
  });
}

interface Purchase {
  purchase(product: SubscriptionProduct): void;
  restore(): void;
  isPending: boolean;
  /** Why the last attempt changed nothing. */
  failure: Exclude<PurchaseOutcome, 'completed'> | undefined;
}

/** Calls `onCompleted` once the server has verified a receipt and the account holds the entitlement. */
export function usePurchase(onCompleted: () => void): Purchase {
  const { billing } = useServices();
  const { updateAccount } = useAuth();

  async function redeemReceipt(receipt: string): Promise<PurchaseOutcome> {
    try {
      await updateAccount(await submitReceipt(receipt));
      return 'completed';
    } catch (error) {
      return OUTCOMES_BY_ERROR_CODE[toApiError(error).code] ?? 'unconfirmed';
    }
  }

  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: async (callStore: () => Promise<BillingResult>): Promise<PurchaseOutcome> => {
      const result = await callStore();
      return result.outcome === 'completed' ? redeemReceipt(result.receipt) : result.outcome;
    },
    onSuccess: (outcome) => {
      if (outcome === 'completed') onCompleted();
    },
  });
  const outcome = isError ? 'failed' : data;

  return {
    purchase: (product) => mutate(() => billing.purchase(product)),
    restore: () => mutate(() => billing.restore()),
    isPending,
    failure: outcome === 'completed' ? undefined : outcome,
  };
}

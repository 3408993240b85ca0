import { isEntitled } from '@/domain/account/planAccess';
import type { Entitlement } from '@/types/records';

import { useAccount } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/time/useNow';

/** Goes by the clock as well as the synced status, since an entitlement can expire offline. */
export function useSubscriptionStatus(): Entitlement['status'] | 'none' {
  const { entitlement } = useAccount();
  const now = useNow(60_000);
  if (entitlement === null) return 'none';
  return isEntitled(entitlement, now) ? entitlement.status : 'expired';
}

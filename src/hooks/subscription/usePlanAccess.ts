import { getPlanAccess, type PlanAccess } from '@/domain/account/planAccess';

import { useAccount } from '@/hooks/account/useAccount';
import { useClockValue } from '@/hooks/time/useClockValue';

export function usePlanAccess(): PlanAccess {
  const account = useAccount();
  return useClockValue((now) => getPlanAccess(account, now), 60_000);
}

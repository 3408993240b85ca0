import { getPlanAccess, type PlanAccess } from '@/domain/account/planAccess';

import { useAccount } from './useAccount';
import { useClockValue } from './useClockValue';

export function usePlanAccess(): PlanAccess {
  const account = useAccount();
  return useClockValue((now) => getPlanAccess(account, now), 60_000);
}

import type { PlanInput } from '@/domain/planning/types';
import { selectFullPlanInput } from '@/store/player/planSelectors';

import { useOlderMonths } from '@/hooks/store/useOlderMonths';
import { usePlanner } from './usePlanner';
import { usePlayerSelector } from '@/hooks/store/usePlayerSelector';

/** Returns the plan's input with every past month, for looking back. Null while those load. */
export function useFullPlanInput(): PlanInput | null {
  useOlderMonths('sessions');
  useOlderMonths('decisions');
  useOlderMonths('weekSummaries');
  const planner = usePlanner();
  return usePlayerSelector((store) => planner && selectFullPlanInput(store, planner.input));
}

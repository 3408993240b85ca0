import { useMemo } from 'react';

import type { PlanInput } from '@/domain/planning/types';

import { usePlanner } from './usePlanner';
import { useAllRecords } from './useRecords';

/** Returns the plan's input with every past month, for looking back. Null while those load. */
export function useFullPlanInput(): PlanInput | null {
  const input = usePlanner()?.input;
  const { records: sessions, isLoading: isLoadingSessions } = useAllRecords('sessions');
  const { records: decisions, isLoading: isLoadingDecisions } = useAllRecords('decisions');
  const { records: weekSummaries, isLoading: isLoadingWeeks } = useAllRecords('weekSummaries');
  const isLoading = isLoadingSessions || isLoadingDecisions || isLoadingWeeks;

  return useMemo(
    () => (input && !isLoading ? { ...input, sessions, decisions, weekSummaries } : null),
    [input, isLoading, sessions, decisions, weekSummaries],
  );
}

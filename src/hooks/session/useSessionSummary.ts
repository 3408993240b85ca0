import { useMemo } from 'react';

import { addDays } from '@/domain/calendar';
import { findNewRecords, type PersonalRecord } from '@/domain/progression/personalRecords';
import { findNextTargets } from '@/domain/session/nextTargets';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { calculateSessionTotals, type SessionTotals } from '@/domain/session/sessionTotals';
import type { ExerciseSlot } from '@/types/records';

import { useIsRamping } from '@/hooks/planning/useIsRamping';
import { useOneRmContext } from '@/hooks/progress/useOneRmContext';
import { useAllRecords } from '@/hooks/store/useRecords';

export interface SessionSummary extends SessionWithSets {
  totals: SessionTotals;
  records: PersonalRecord[];
  nextTargets: ExerciseSlot[];
}

/** `summary` is null while `isLoading`, because a record is judged against the whole history, and for an unknown id. */
export function useSessionSummary(sessionId: string): {
  summary: SessionSummary | null;
  isLoading: boolean;
} {
  const { context, isLoading } = useOneRmContext();
  const session = useAllRecords('sessions').records.find(({ id }) => id === sessionId);
  // A lift comes round again a week later at the soonest.
  const isRamping = useIsRamping(addDays(session?.date ?? context.today, 7));
  const allSets = useAllRecords('sets').records;

  const summary = useMemo(() => {
    if (!session || isLoading) return null;
    const sets = allSets.filter((set) => set.sessionId === session.id);
    return {
      session,
      sets,
      totals: calculateSessionTotals(session, sets),
      records: findNewRecords(context.history, session.id),
      nextTargets: findNextTargets(session, { ...context, isRamping }),
    };
  }, [session, allSets, context, isRamping, isLoading]);

  return { summary, isLoading };
}

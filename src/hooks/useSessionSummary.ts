import { useMemo } from 'react';

import { findNewRecords, type PersonalRecord } from '@/domain/progression/personalRecords';
import { findNextTargets } from '@/domain/session/nextTargets';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { calculateSessionTotals, type SessionTotals } from '@/domain/session/sessionTotals';
import type { ExerciseSlot } from '@/types/records';

import { useOneRmContext } from './useOneRmContext';
import { useAllRecords } from './useRecords';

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
  const allSets = useAllRecords('sets').records;

  const summary = useMemo(() => {
    if (!session || isLoading) return null;
    const sets = allSets.filter((set) => set.sessionId === session.id);
    return {
      session,
      sets,
      totals: calculateSessionTotals(session, sets),
      records: findNewRecords(context.history, session.id),
      nextTargets: findNextTargets(session, context),
    };
  }, [session, allSets, context, isLoading]);

  return { summary, isLoading };
}

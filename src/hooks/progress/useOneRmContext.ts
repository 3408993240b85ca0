import { useMemo } from 'react';

import { buildLiftHistory } from '@/domain/progression/liftHistory';
import type { OneRmContext } from '@/domain/progression/types';
import type { Session, SetLog } from '@/types/records';

import { usePlayerAge } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/account/useProfile';
import { useAllRecords, useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

/** Returns what the progression rules need, indexed over `sessions` and `sets`. */
export function useOneRmContextFor(sessions: Session[], sets: SetLog[]): OneRmContext {
  const oneRms = useRecords('oneRms');
  const oneRmMode = useProfile()?.oneRmMode ?? 'estimated';
  const today = useToday();
  const age = usePlayerAge();
  return useMemo(
    () => ({ history: buildLiftHistory({ sessions, sets, oneRms }), today, age, oneRmMode }),
    [sessions, sets, oneRms, today, age, oneRmMode],
  );
}

/** Covers the player's whole history. While `isLoading`, the older months are missing. */
export function useOneRmContext(): { context: OneRmContext; isLoading: boolean } {
  const sessions = useAllRecords('sessions');
  const sets = useAllRecords('sets');
  return {
    context: useOneRmContextFor(sessions.records, sets.records),
    isLoading: sessions.isLoading || sets.isLoading,
  };
}

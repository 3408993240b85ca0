import { useMemo } from 'react';

import { listUnfinishedSessions, type SessionWithSets } from '@/domain/session/sessionHistory';

import { useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

export interface ActiveSession extends SessionWithSets {
  isFromEarlierDay: boolean;
}

/** Returns the latest session that was started and not finished, on any day. */
export function useActiveSession(): ActiveSession | null {
  const sessions = useRecords('sessions');
  const sets = useRecords('sets');
  const today = useToday();

  return useMemo(() => {
    const [session] = listUnfinishedSessions(sessions);
    if (!session) return null;
    return {
      session,
      sets: sets.filter((set) => set.sessionId === session.id),
      isFromEarlierDay: session.date < today,
    };
  }, [sessions, sets, today]);
}

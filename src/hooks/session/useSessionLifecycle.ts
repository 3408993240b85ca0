import { toCalendarDate } from '@/domain/calendar';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { findLastActivity } from '@/domain/session/sessionTotals';
import { useServices } from '@/services/ServicesContext';

import { useRecordActions } from '@/hooks/store/useRecords';
import { useSessionTimer } from './useSessionTimer';

interface SessionLifecycle {
  finishSession(started: SessionWithSets): void;
  /** Deletes the session and its sets. */
  deleteSession(started: SessionWithSets): void;
}

export function useSessionLifecycle(): SessionLifecycle {
  const { clock } = useServices();
  const { saveRecord, deleteRecord } = useRecordActions();
  const { timer, stopTimer } = useSessionTimer();

  function stopSessionTimer(sessionId: string): void {
    if (timer?.sessionId === sessionId) stopTimer();
  }

  return {
    finishSession({ session, sets }) {
      const now = clock.now();
      // A session left on an earlier day ended with its last set.
      const end = toCalendarDate(now) === session.date ? now : findLastActivity(session, sets);
      saveRecord('sessions', { ...session, finishedAt: end.toISOString() });
      stopSessionTimer(session.id);
    },
    deleteSession({ session, sets }) {
      for (const set of sets) deleteRecord('sets', set);
      deleteRecord('sessions', session);
      stopSessionTimer(session.id);
    },
  };
}

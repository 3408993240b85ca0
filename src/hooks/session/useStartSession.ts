import { useRouter } from 'expo-router';

import { toCalendarDate } from '@/domain/calendar';
import type { PlannedSession } from '@/domain/planning/types';
import { useServices } from '@/services/ServicesContext';
import type { Session } from '@/types/records';
import { createId } from '@/utils/createId';

import { useActiveSession } from './useActiveSession';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useRecordActions, useRecords } from '@/hooks/store/useRecords';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSessionLifecycle } from './useSessionLifecycle';

function createStartedSession(planned: PlannedSession, now: Date): Session {
  const { key: planKey, type, template, equipment, minutes, slots } = planned;
  return {
    id: createId(),
    planKey,
    date: toCalendarDate(now),
    type,
    template,
    equipment,
    minutes,
    slots,
    startedAt: now.toISOString(),
    finishedAt: null,
  };
}

/** Returns the function that stores a planned session and opens it, or reopens it once started. */
export function useStartSession(): (planned: PlannedSession) => void {
  const router = useRouter();
  const { clock } = useServices();
  const { lock } = useSafetyStatus();
  const planAccess = usePlanAccess();
  const sessions = useRecords('sessions');
  const activeSession = useActiveSession();
  const { saveRecord } = useRecordActions();
  const { finishSession, deleteSession } = useSessionLifecycle();

  function openSession(id: string): void {
    router.navigate({ pathname: '/session/[id]', params: { id } });
  }

  /** One session runs at a time. The one that was left keeps whatever was logged in it. */
  function closeActiveSession(): void {
    if (!activeSession) return;
    if (activeSession.sets.length > 0) finishSession(activeSession);
    else deleteSession(activeSession);
  }

  return (planned) => {
    const existingSession = sessions.find(({ planKey }) => planKey === planned.key);
    if (existingSession) return openSession(existingSession.id);
    if (lock) return router.navigate('/safety');
    if (planAccess !== 'open') return router.navigate('/paywall');

    closeActiveSession();
    const session = createStartedSession(planned, clock.now());
    saveRecord('sessions', session);
    openSession(session.id);
  };
}

import { useMemo } from 'react';

import { restrictSession, type StartedSession } from '@/domain/session/sessionEdits';
import type { Reason, Session } from '@/types/records';

import { useIsRamping } from '@/hooks/planning/useIsRamping';
import { useOneRmContextFor } from '@/hooks/progress/useOneRmContext';
import { useRecord } from '@/hooks/store/useRecords';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSessionValue } from './useSessionValue';
import { useTrainingHistory } from '@/hooks/store/useTrainingHistory';

export interface RestrictedSession {
  /** Its session is the stored one with today's pain restrictions applied. */
  started: StartedSession;
  /** Why exercises were removed since the session started. */
  removalReasons: Reason[];
  overridePain(overrideKey: string): void;
}

/**
 * Pain restrictions are derived and not stored, so that an override or a resolved report
 * brings back the exercises that the session started with.
 */
export function useStartedSession(storedSession: Session): RestrictedSession {
  const { id, planKey, template } = storedSession;
  const { painRestrictions } = useSafetyStatus();
  const isRamping = useIsRamping(storedSession.date);
  const history = useTrainingHistory();
  const planOverrides = useRecord('decisions', planKey)?.overrides ?? [];
  const [painOverrides, setPainOverrides] = useSessionValue<string[]>(id, 'painOverrides');

  const otherSessions = useMemo(
    () => history.sessions.filter((session) => session.id !== id),
    [history.sessions, id],
  );
  const oneRmContext = useOneRmContextFor(otherSessions, history.sets);

  const overrides = [...planOverrides, ...(painOverrides ?? [])];
  const stored: StartedSession = {
    session: storedSession,
    sets: history.sets.filter((set) => set.sessionId === id),
    loadContext: { ...oneRmContext, template, overrides, isRamping },
  };
  const { session, reasons } = restrictSession(stored, painRestrictions);

  return {
    started: { ...stored, session },
    removalReasons: reasons,
    overridePain: (overrideKey) => setPainOverrides([...(painOverrides ?? []), overrideKey]),
  };
}

import type { PlannedSession } from '@/domain/planning/types';
import { isRedCheckIn } from '@/domain/readiness/applyReadiness';
import { READINESS_OVERRIDE_KEY } from '@/domain/readiness/reasons';

import { usePlanActions } from './usePlanActions';
import { useToday } from '@/hooks/time/useToday';
import { useTodayCheckIn } from '@/hooks/checkIn/useTodayCheckIn';

interface RedDay {
  /** True after a red check-in today, until the player overrides it. */
  isRed: boolean;
  /** Brings back the original session that was postponed or swapped for recovery, and marks the check-in. */
  restoreSession(session: PlannedSession): void;
}

export function useRedDay(): RedDay {
  const today = useToday();
  const checkIn = useTodayCheckIn();
  const { moveSession, setRecovery, overrideSession } = usePlanActions();
  return {
    isRed: isRedCheckIn(checkIn),
    restoreSession(session) {
      if (session.date === today) setRecovery(session, false);
      else moveSession(session, today);
      overrideSession(session, READINESS_OVERRIDE_KEY);
    },
  };
}

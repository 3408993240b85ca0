import { findConflict } from '@/domain/planning/constraints';
import { isAbandoned } from '@/domain/session/sessionTotals';
import type { Reason, Session } from '@/types/records';

import { useClockValue } from '@/hooks/time/useClockValue';
import { useRecords } from '@/hooks/store/useRecords';
import { useTodayPlan } from '@/hooks/planning/useTodayPlan';

const POLL_INTERVAL_MS = 60_000;

/** Returns the match rule that forbids picking up an earlier day's `session` today, or null. */
export function useResumeConflict(session: Session | undefined): Reason | null {
  const day = useTodayPlan()?.day;
  const sets = useRecords('sets').filter((set) => set.sessionId === session?.id);
  const isSessionAbandoned = useClockValue(
    (now) => session !== undefined && isAbandoned(session, sets, now),
    POLL_INTERVAL_MS,
  );
  return session && day && isSessionAbandoned ? findConflict(session.type, day, []) : null;
}

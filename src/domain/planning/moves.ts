import type { Reason, SessionType } from '@/types/records';

import { findConflict } from './constraints';
import { createPlanningReason } from './reasons';
import { isSessionActive } from './scheduleWeeks';
import type { DayPlan, PlannedSession, WeekPlan } from './types';

/** A session to move, or with a null `key` one to add. */
export interface MoveSubject {
  key: string | null;
  type: SessionType;
}

export const NEW_PREHAB: MoveSubject = { key: null, type: 'prehab' };

/** Returns why the player may not put `session` on `day`, or null if they may. */
export function findMoveRefusal(week: WeekPlan, session: MoveSubject, day: DayPlan): Reason | null {
  if (day.isPast) return createPlanningReason('planning.pastDay');
  const otherSessions = week.sessions.filter(
    (other) => other.key !== session.key && isSessionActive(other),
  );
  return findConflict(session.type, day, otherSessions);
}

/** Returns the days after its own that the app may suggest for `session`. */
function listLaterDays(week: WeekPlan, session: PlannedSession): DayPlan[] {
  if (!session.isMovable) return [];
  return week.days.filter(
    (day) =>
      day.date > session.date && !day.isUnavailable && findMoveRefusal(week, session, day) === null,
  );
}

/** Returns the next legal day of the week for a missed `session`. */
export function findCatchUpDay(week: WeekPlan, session: PlannedSession): DayPlan | null {
  return listLaterDays(week, session)[0] ?? null;
}

/** Returns the day after that of `session`, if it is legal, free and in the same week. */
export function findFreeTomorrow(week: WeekPlan, session: PlannedSession): DayPlan | null {
  return listLaterDays(week, session).find((day) => day.weekday === session.weekday + 1) ?? null;
}

/** Returns the session that the player moved to the day after `day` and could move back. */
export function findPostponedSession(week: WeekPlan, day: DayPlan): PlannedSession | null {
  const session = week.days[day.weekday + 1]?.sessions.find(
    ({ isMovable, decision, date }) => isMovable && decision?.movedTo === date,
  );
  return session && findMoveRefusal(week, session, day) === null ? session : null;
}

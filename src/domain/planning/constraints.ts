import type { Reason, SessionType } from '@/types/records';

import { createPlanningReason } from './reasons';
import type { PlannedSession, PlanningDay } from './types';

export type Occupant = Pick<PlannedSession, 'type' | 'weekday'>;

function findMatchConflict(type: SessionType, day: PlanningDay): Reason | null {
  if (day.matches.length > 0) return createPlanningReason('planning.matchDay');
  if (type === 'recovery') return null;

  const isStrength = type === 'strength';
  if (day.daysToMatch === 1) {
    return createPlanningReason(
      isStrength ? 'planning.strengthBeforeMatch' : 'planning.sessionBeforeMatch',
    );
  }
  if (day.daysSinceMatch === 1) {
    return createPlanningReason(
      isStrength ? 'planning.strengthAfterMatch' : 'planning.sessionAfterMatch',
    );
  }
  return day.needsExtraRecovery ? createPlanningReason('planning.extraRecovery') : null;
}

function isNextToStrength(day: PlanningDay, occupants: Occupant[]): boolean {
  return (
    day.followsStrength ||
    occupants.some(
      ({ type, weekday }) => type === 'strength' && Math.abs(weekday - day.weekday) === 1,
    )
  );
}

/**
 * Returns the hard constraint that forbids a session of `type` on `day`, or null if none does.
 * `occupants` are the week's other sessions. These bind the scheduler and moves by hand alike.
 */
export function findConflict(
  type: SessionType,
  day: PlanningDay,
  occupants: Occupant[],
): Reason | null {
  const matchConflict = findMatchConflict(type, day);
  if (matchConflict) return matchConflict;
  if (occupants.some(({ weekday }) => weekday === day.weekday)) {
    return createPlanningReason('planning.dayTaken');
  }
  if (type === 'strength' && isNextToStrength(day, occupants)) {
    return createPlanningReason('planning.consecutiveStrength');
  }
  return null;
}

/** Returns true for a day with no match, no club night and none of `occupants`. */
export function isRestDay(day: PlanningDay, occupants: Occupant[]): boolean {
  return (
    day.matches.length === 0 &&
    day.clubNight === null &&
    !occupants.some(({ weekday }) => weekday === day.weekday)
  );
}

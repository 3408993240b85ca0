import { getWeekStart, toCalendarDate } from '@/domain/calendar';
import { buildSession } from '@/domain/programme/buildSession';
import { estimateSessionMinutes } from '@/domain/programme/sessionDuration';
import { applyLoadTargets } from '@/domain/progression/applyLoadTargets';
import { applyReadiness } from '@/domain/readiness/applyReadiness';
import { applyPainRestrictions } from '@/domain/safety/applyPainRestrictions';
import type { ExerciseSlot } from '@/types/records';

import type { BuiltWeekSession } from './buildWeekSessions';
import { createPlanningReason } from './reasons';
import type { PlanInput, PlannedSession } from './types';

function hasMainWork(slots: ExerciseSlot[]): boolean {
  return slots.some(({ block }) => ['main', 'accessory', 'conditioning'].includes(block));
}

function applyCheckIn(session: BuiltWeekSession, { checkIn }: PlanInput): BuiltWeekSession {
  if (checkIn?.date !== session.date || session.type === 'recovery') return session;
  const { slots, reasons } = applyReadiness(session.slots, checkIn);
  return { ...session, slots, reasons: [...reasons, ...session.reasons] };
}

function applyPain(session: BuiltWeekSession, { safety }: PlanInput): BuiltWeekSession {
  if (safety.painRestrictions.length === 0) return session;
  const { request } = session;
  const restrictSlots = (slots: ExerciseSlot[]) =>
    applyPainRestrictions(slots, safety.painRestrictions, request);

  const { slots, reasons } = restrictSlots(session.slots);
  const isEmptied =
    session.type !== 'recovery' && hasMainWork(session.slots) && !hasMainWork(slots);
  if (!isEmptied) return { ...session, slots, reasons: [...reasons, ...session.reasons] };

  const prehab = buildSession({ ...request, template: 'prehab', includesSpeedBlock: false });
  return {
    ...session,
    type: 'prehab',
    template: 'prehab',
    slots: restrictSlots(prehab.slots).slots,
    reasons: [createPlanningReason('planning.prehabForPain'), ...reasons],
  };
}

function applyLoads(session: BuiltWeekSession, input: PlanInput): BuiltWeekSession {
  const slots = applyLoadTargets(session.slots, {
    history: input.liftHistory,
    today: input.today,
    template: session.template,
    age: session.request.age,
    oneRmMode: input.profile.oneRmMode,
    overrides: session.request.overrides,
  });
  return { ...session, slots };
}

/** Locks an unfinished session on any day up to the last of the lock. Earlier weeks' misses stand. */
function applyLock(
  session: PlannedSession,
  { safety: { lock }, today }: PlanInput,
): PlannedSession {
  if (!lock || session.status === 'done' || session.status === 'skipped') return session;
  if (session.status === 'missed' && session.date < getWeekStart(today)) return session;
  if (lock.until !== null && session.date > toCalendarDate(new Date(lock.until))) return session;
  return { ...session, status: 'locked', isMovable: false, reasons: [lock.reason] };
}

function toPlannedSession({ request, started, ...session }: BuiltWeekSession): PlannedSession {
  if (!started) {
    return { ...session, minutes: estimateSessionMinutes(session.template, session.slots) };
  }
  const { slots, equipment, minutes } = started;
  return { ...session, slots, equipment, minutes, reasons: [] };
}

/**
 * Applies what is known of the player today: readiness, pain, loads, then any lock. A started
 * session keeps the contents that it started with, and only the lock applies.
 */
export function adjustSession(session: BuiltWeekSession, input: PlanInput): PlannedSession {
  const adjustedSession = session.started
    ? session
    : applyLoads(applyPain(applyCheckIn(session, input), input), input);
  return applyLock(toPlannedSession(adjustedSession), input);
}

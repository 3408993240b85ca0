import { getWeekStart, toCalendarDate } from '@/domain/calendar';
import { buildSession } from '@/domain/programme/buildSession';
import { estimateSessionMinutes } from '@/domain/programme/sessionDuration';
import { applyLoadTargets } from '@/domain/progression/applyLoadTargets';
import { applyReadiness } from '@/domain/readiness/applyReadiness';
import { applyPainRestrictions } from '@/domain/safety/applyPainRestrictions';
import { isPausedOn } from '@/domain/safety/pauses';
import type { SafetyStatus } from '@/domain/safety/types';
import type { ExerciseSlot } from '@/types/records';

import type { BuiltWeekSession } from './buildWeekSessions';
import { isRampingOn, type Ramp } from './ramps';
import { createPlanningReason } from './reasons';
import type { PlanInput, PlannedSession } from './types';
import { countUnprotectedSets, removeSets } from './volumeCuts';

function hasMainWork(slots: ExerciseSlot[]): boolean {
  return slots.some(({ block }) => ['main', 'accessory', 'conditioning'].includes(block));
}

function applyCheckIn(session: BuiltWeekSession, { checkIn }: PlanInput): BuiltWeekSession {
  if (checkIn?.date !== session.date || session.type === 'recovery') return session;
  const { slots, reasons } = applyReadiness(session.slots, checkIn);
  return { ...session, slots, reasons: [...reasons, ...session.reasons] };
}

/** Applies `volumeCut` to slots that were built after the week's cuts. */
function reapplyVolumeCut(session: BuiltWeekSession): BuiltWeekSession {
  const { slots, reasons, volumeCut } = session;
  if (!volumeCut || slots.length === 0) return session;
  const setCount = Math.round(countUnprotectedSets(slots) * (1 - volumeCut.factor));
  return {
    ...session,
    slots: removeSets(slots, setCount, volumeCut.sparesMainLift),
    reasons: [...reasons, volumeCut.reason],
  };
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
  const prehabSlots = restrictSlots(prehab.slots).slots;
  const code = prehabSlots.length > 0 ? 'planning.prehabForPain' : 'planning.restForPain';
  return reapplyVolumeCut({
    ...session,
    type: 'prehab',
    template: 'prehab',
    slots: prehabSlots,
    reasons: [createPlanningReason(code), ...reasons, ...prehab.reasons],
  });
}

function applyLoads(session: BuiltWeekSession, input: PlanInput, ramps: Ramp[]): BuiltWeekSession {
  const slots = applyLoadTargets(session.slots, {
    history: input.liftHistory,
    today: input.today,
    template: session.template,
    age: session.request.age,
    oneRmMode: input.profile.oneRmMode,
    overrides: session.request.overrides,
    isRamping: isRampingOn(input, session.date, ramps),
  });
  return { ...session, slots };
}

/** Locks an unfinished session on any day up to the last of the lock. */
function applyLock(session: PlannedSession, { lock }: SafetyStatus): PlannedSession {
  if (!lock || session.status === 'done' || session.status === 'skipped') return session;
  if (lock.until !== null && session.date > toCalendarDate(new Date(lock.until))) return session;
  return { ...session, status: 'locked', isMovable: false, reasons: [lock.reason] };
}

/** A session that fell in a training pause was not the player's to miss. */
function applyPastPauses(session: PlannedSession, { pauses }: SafetyStatus): PlannedSession {
  if (session.status !== 'missed' || !isPausedOn(session.date, pauses)) return session;
  return { ...session, status: 'locked', isMovable: false };
}

function toPlannedSession({
  request,
  started,
  volumeCut,
  ...session
}: BuiltWeekSession): PlannedSession {
  if (!started) {
    return { ...session, minutes: estimateSessionMinutes(session.template, session.slots) };
  }
  const { slots, equipment, minutes } = started;
  return { ...session, slots, equipment, minutes, reasons: [] };
}

/**
 * Applies what is known of the player today: pain, readiness, loads, then any lock. A started
 * session keeps the contents that it started with, and an earlier week stays as it was planned.
 */
export function adjustSession(
  session: BuiltWeekSession,
  input: PlanInput,
  ramps: Ramp[],
): PlannedSession {
  const { safety, today } = input;
  if (session.started) return applyLock(toPlannedSession(session), safety);
  if (session.weekStart < getWeekStart(today))
    return applyPastPauses(toPlannedSession(session), safety);

  // Readiness follows pain, so that it also reaches the prehab that replaces an emptied session.
  const adjustedSession = applyLoads(applyCheckIn(applyPain(session, input), input), input, ramps);
  return applyLock(toPlannedSession(adjustedSession), safety);
}

import { replaceSlotExercise } from '@/domain/programme/alternatives';
import { findExercise } from '@/domain/programme/catalogue';
import { adaptSlot } from '@/domain/programme/createSlot';
import { estimateSessionMinutes } from '@/domain/programme/sessionDuration';
import { trimSlots } from '@/domain/programme/trimSlots';
import type { Exercise } from '@/domain/programme/types';
import { applyLoadTargets, clearLoadTargets } from '@/domain/progression/applyLoadTargets';
import type { LoadContext } from '@/domain/progression/types';
import { applyPainRestrictions } from '@/domain/safety/applyPainRestrictions';
import type { PainRestriction } from '@/domain/safety/types';
import type { ExerciseSlot, Reason, Session, SetLog, TrainingLocation } from '@/types/records';

import { reviseUnfinishedSlots } from './reviseSlots';

export const MAX_SETS_PER_SLOT = 20;
const SHORTER_MINUTES = [60, 45];

export interface StartedSession {
  session: Session;
  /** The sets logged in `session`. */
  sets: SetLog[];
  /** Its history leaves `session` out, so that targets follow from earlier sessions alone. */
  loadContext: LoadContext;
}

/** Returns true for a session from a newer app version, which this one can show but not run. */
export function hasUnknownExercise(session: Session): boolean {
  return session.slots.some(({ exerciseId }) => !findExercise(exerciseId));
}

function replaceSlots(session: Session, slots: ExerciseSlot[]): Session {
  return { ...session, slots, minutes: estimateSessionMinutes(session.template, slots) };
}

/** Runs `reviseSlots` on the unfinished slots as the programme built them, and gives each new exercise its targets. */
function replaceExercises(
  { session, sets, loadContext }: StartedSession,
  reviseSlots: (slots: ExerciseSlot[]) => ExerciseSlot[],
): Session {
  const slots = reviseUnfinishedSlots(session.slots, sets, (unfinishedSlots) =>
    reviseSlots(unfinishedSlots.map(clearLoadTargets)).flatMap((slot) => {
      const unchangedSlot = unfinishedSlots.find(
        ({ id, exerciseId }) => id === slot.id && exerciseId === slot.exerciseId,
      );
      return unchangedSlot ?? applyLoadTargets([slot], loadContext);
    }),
  );
  return replaceSlots(session, slots);
}

export function swapExercise(
  started: StartedSession,
  slotId: string,
  replacement: Exercise,
): Session {
  return replaceExercises(started, (slots) =>
    slots.map((slot) =>
      slot.id === slotId ? { ...replaceSlotExercise(slot, replacement), reasons: [] } : slot,
    ),
  );
}

export function changeEquipment(started: StartedSession, equipment: TrainingLocation): Session {
  const session = replaceExercises(started, (slots) =>
    slots.map((slot) => adaptSlot(slot, { equipment, age: started.loadContext.age })),
  );
  return { ...session, equipment };
}

/** Trims the session as the plan would for `minutes`, but keeps every exercise that has been started. */
export function shortenSession({ session, sets }: StartedSession, minutes: number): Session {
  const fittingSlots = trimSlots(session.template, session.slots, minutes);
  const isStarted = (slot: ExerciseSlot) => sets.some((set) => set.slotId === slot.id);
  return replaceSlots(
    session,
    session.slots.filter((slot) => fittingSlots.includes(slot) || isStarted(slot)),
  );
}

/** Returns the shorter lengths on offer: those that drop more than the next longer one. */
export function listShorterLengths(
  started: StartedSession,
): { minutes: number; droppedCount: number }[] {
  const lengths = [];
  let previousDroppedCount = 0;
  for (const minutes of SHORTER_MINUTES) {
    const shortened = shortenSession(started, minutes);
    const droppedCount = started.session.slots.length - shortened.slots.length;
    if (droppedCount > previousDroppedCount) lengths.push({ minutes, droppedCount });
    previousDroppedCount = droppedCount;
  }
  return lengths;
}

export function addSet({ session }: StartedSession, slotId: string): Session {
  return replaceSlots(
    session,
    session.slots.map((slot) =>
      slot.id === slotId ? { ...slot, targetSets: slot.targetSets + 1 } : slot,
    ),
  );
}

/** Recalculates one slot's targets with progression's change overridden. */
export function overrideLoadTarget(
  { session, loadContext }: StartedSession,
  slotId: string,
  overrideKey: string,
): Session {
  const context = { ...loadContext, overrides: [...loadContext.overrides, overrideKey] };
  return replaceSlots(
    session,
    session.slots.flatMap((slot) =>
      slot.id === slotId ? applyLoadTargets([clearLoadTargets(slot)], context) : slot,
    ),
  );
}

/** Swaps or removes the sets still to do that load a painful area. `reasons` explain the removals. */
export function restrictSession(
  started: StartedSession,
  restrictions: PainRestriction[],
): { session: Session; reasons: Reason[] } {
  if (restrictions.length === 0 || hasUnknownExercise(started.session)) {
    return { session: started.session, reasons: [] };
  }

  const { age, overrides } = started.loadContext;
  const context = { equipment: started.session.equipment, age, overrides };
  const reasons: Reason[] = [];
  const session = replaceExercises(started, (slots) => {
    const restricted = applyPainRestrictions(slots, restrictions, context);
    reasons.push(...restricted.reasons);
    return restricted.slots;
  });
  return { session, reasons };
}

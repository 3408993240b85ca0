import { findExercise } from '@/domain/programme/catalogue';
import { applyLoadTargets, clearLoadTargets } from '@/domain/progression/applyLoadTargets';
import { findLatestClassResult, getSessionClass } from '@/domain/progression/liftHistory';
import { createProgressionReason, isProgressionReason } from '@/domain/progression/reasons';
import type { LoadContext } from '@/domain/progression/types';
import type { ExerciseSlot, Session } from '@/types/records';

/**
 * Returns the lifts of `session` as they will be next time, with progression's reasons alone.
 * A lift that has been trained again since is left out, because its target no longer follows from `session`.
 */
export function findNextTargets(
  session: Session,
  context: Omit<LoadContext, 'template' | 'overrides'>,
): ExerciseSlot[] {
  const sessionClass = getSessionClass(session.template);
  const lifts = session.slots.filter((slot) => {
    const latest = findLatestClassResult(context.history, slot.exerciseId, sessionClass);
    const isLatest = latest?.sessionId === session.id && latest.slot.id === slot.id;
    return isLatest && findExercise(slot.exerciseId)?.progression === 'load';
  });

  const loadContext = { ...context, template: session.template, overrides: [] };
  return applyLoadTargets(lifts.map(clearLoadTargets), loadContext)
    .map((slot) => ({ ...slot, reasons: slot.reasons.filter(isProgressionReason) }))
    .filter((slot) => slot.targetKg !== null);
}

/** Stores `overrideKey` on the slot `slotId`, so that it reaches whichever session next has that lift. */
export function overrideNextTarget(session: Session, slotId: string, overrideKey: string): Session {
  const slots = session.slots.map((slot) => {
    if (slot.id !== slotId) return slot;
    const reason = createProgressionReason('progression.nextOverridden', slot.exerciseId, {
      overrideKey,
    });
    return { ...slot, reasons: [...slot.reasons, reason] };
  });
  return { ...session, slots };
}

import type { CheckIn, ExerciseSlot, Reason } from '@/types/records';

import { createReadinessReason } from './reasons';

function canCutSet(slot: ExerciseSlot): boolean {
  return slot.protectedCategory === null && slot.targetSets > 1;
}

/** Returns true for a red `checkIn` that the player has not overridden. */
export function isRedCheckIn(checkIn: CheckIn | null): boolean {
  return checkIn?.colour === 'red' && !checkIn.overridden;
}

/**
 * Adjusts the session planned for the day of `checkIn`. Amber cuts one set from each unprotected
 * slot. Red only adds its reason, because the player chooses between tomorrow and recovery.
 */
export function applyReadiness(
  slots: ExerciseSlot[],
  checkIn: CheckIn | null | undefined,
): { slots: ExerciseSlot[]; reasons: Reason[] } {
  if (!checkIn || checkIn.overridden || checkIn.colour === 'green') {
    return { slots, reasons: [] };
  }
  // i18next reads `context` to select the sentence that names the lowest signal.
  const values = { context: checkIn.lowSignals[0] ?? '' };
  if (checkIn.colour === 'red') {
    return { slots, reasons: [createReadinessReason('readiness.red', values)] };
  }
  if (!slots.some(canCutSet)) {
    return { slots, reasons: [] };
  }
  return {
    slots: slots.map((slot) =>
      canCutSet(slot) ? { ...slot, targetSets: slot.targetSets - 1 } : slot,
    ),
    reasons: [createReadinessReason('readiness.amber', values)],
  };
}

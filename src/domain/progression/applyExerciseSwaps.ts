import { isHarderThan, replaceSlotExercise } from '@/domain/programme/alternatives';
import { findExercise } from '@/domain/programme/catalogue';
import type { ExerciseSlot, ExerciseSwap, TrainingLocation } from '@/types/records';

/**
 * Applies the player's lasting swaps. A swap is left out where `equipment` does not allow its
 * replacement, or where the session already has that exercise.
 */
export function applyExerciseSwaps(
  slots: ExerciseSlot[],
  swaps: ExerciseSwap[],
  equipment: TrainingLocation,
): ExerciseSlot[] {
  const exerciseIds = new Set(slots.map((slot) => slot.exerciseId));

  return slots.map((slot) => {
    const swap = swaps.find((candidate) => candidate.id === slot.exerciseId);
    const replacement = swap && findExercise(swap.replacementId);
    if (!replacement?.locations.includes(equipment) || exerciseIds.has(replacement.id)) return slot;

    exerciseIds.add(replacement.id);
    return replaceSlotExercise(slot, replacement);
  });
}

/** Returns the `swaps` that may apply to recovery and just before a match: those that add no load. */
export function listLightSwaps(swaps: ExerciseSwap[]): ExerciseSwap[] {
  return swaps.filter(({ id, replacementId }) => {
    const original = findExercise(id);
    const replacement = findExercise(replacementId);
    return original && replacement && !isHarderThan(replacement, original);
  });
}

/**
 * Returns the swap that puts `replacementId` wherever the plan now shows `shownId`. Swaps do not
 * chain, so an exercise that is itself a replacement resolves to the one that it replaced.
 */
export function createExerciseSwap(
  swaps: ExerciseSwap[],
  shownId: string,
  replacementId: string,
): ExerciseSwap {
  const id = swaps.find((swap) => swap.replacementId === shownId)?.id ?? shownId;
  return { id, replacementId };
}

import type { BodyArea, ExerciseSlot, TrainingLocation } from '@/types/records';

import { YOUTH_AGE_LIMIT } from './ageLimits';
import { getExercise, isGymLift } from './catalogue';
import { createTargetFields, getSlotTarget } from './slotTarget';
import type { Exercise } from './types';

interface AlternativeFilter {
  equipment: TrainingLocation;
  avoidedAreas?: BodyArea[];
  /** Omitted for an adult. */
  age?: number;
}

export function loadsAnyArea(exercise: Pick<Exercise, 'bodyAreas'>, areas: BodyArea[]): boolean {
  return exercise.bodyAreas.some((area) => areas.includes(area));
}

/** Returns the exercises that can replace `exerciseId` under `filter`, closest first. */
export function findAlternatives(exerciseId: string, filter: AlternativeFilter): Exercise[] {
  const { equipment, avoidedAreas = [], age = Infinity } = filter;
  return getExercise(exerciseId)
    .alternativeIds.map(getExercise)
    .filter(
      (alternative) =>
        alternative.locations.includes(equipment) &&
        !loadsAnyArea(alternative, avoidedAreas) &&
        (age >= YOUTH_AGE_LIMIT || alternative.youthReplacementId === null),
    );
}

/** Recovery and pre-match sessions rely on holds and unloaded work, so a swap must keep them so. */
export function isHarderThan(replacement: Exercise, original: Exercise): boolean {
  const addsLoad = isGymLift(replacement) && !isGymLift(original);
  const replacesHold = original.measure === 'seconds' && replacement.measure !== 'seconds';
  return addsLoad || replacesHold;
}

function calculateReplacementTarget(slot: ExerciseSlot, replacement: Exercise): number {
  const original = getExercise(slot.exerciseId);
  // Five reps of a heavy lift are no dose for a bodyweight, band or backpack exercise.
  const losesHeavyLoad = isGymLift(original) && !isGymLift(replacement);
  if (original.measure !== replacement.measure || losesHeavyLoad) {
    return replacement.standardTarget;
  }
  // The replacement may be the harder exercise: 8 slider curls must not become 8 Nordic curls.
  return Math.min(getSlotTarget(slot), replacement.standardTarget);
}

/** Returns `slot` with `replacement` as its exercise, a target in that exercise's measure, and no load. */
export function replaceSlotExercise(slot: ExerciseSlot, replacement: Exercise): ExerciseSlot {
  return {
    ...slot,
    ...createTargetFields(replacement.measure, calculateReplacementTarget(slot, replacement)),
    exerciseId: replacement.id,
    targetKg: null,
    percentOneRm: isGymLift(replacement) ? slot.percentOneRm : null,
  };
}

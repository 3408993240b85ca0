import type { ExerciseSlot, TrainingLocation } from '@/types/records';

import { ADULT_AGE, YOUTH_AGE_LIMIT } from './ageLimits';
import { replaceSlotExercise } from './alternatives';
import { getExercise, isGymLift } from './catalogue';
import type { Prescription } from './content/types';
import { createTargetFields } from './slotTarget';
import type { Exercise, ExerciseCategory, SessionRequest } from './types';

type SlotConditions = Pick<SessionRequest, 'equipment' | 'age'>;

const LIFT_CATEGORIES: ExerciseCategory[] = ['squat', 'singleLeg', 'hinge', 'push', 'pull'];
const UNLOADED_LIFT_REST_SECONDS = 90;
const MINOR_RPE_CAP = 8;
const YOUTH_RPE_CAP = 7;
const YOUTH_DOSES = {
  liftSets: 2,
  minLiftReps: 8,
  maxLiftReps: 12,
  restSeconds: 90,
  otherSets: 3,
  seconds: 300,
};

function isLift(exercise: Exercise): boolean {
  return LIFT_CATEGORIES.includes(exercise.category);
}

function toSlot(prescription: Prescription): ExerciseSlot {
  return {
    id: prescription.slotId,
    exerciseId: prescription.exerciseId,
    block: prescription.block,
    groupId: prescription.groupId ?? null,
    protectedCategory: prescription.protectedCategory ?? null,
    targetSets: prescription.sets,
    ...createTargetFields(getExercise(prescription.exerciseId).measure, prescription.target),
    targetKg: null,
    percentOneRm: prescription.percentOneRm ?? null,
    rpeCap: prescription.rpeCap ?? null,
    restSeconds: prescription.restSeconds,
    reasons: [],
  };
}

function applyYouthExercise(slot: ExerciseSlot): ExerciseSlot {
  const { youthReplacementId } = getExercise(slot.exerciseId);
  return youthReplacementId ? replaceSlotExercise(slot, getExercise(youthReplacementId)) : slot;
}

function applyLocation(slot: ExerciseSlot, equipment: TrainingLocation): ExerciseSlot {
  const exercise = getExercise(slot.exerciseId);
  if (exercise.locations.includes(equipment)) return slot;

  const replacedSlot = replaceSlotExercise(slot, getExercise(exercise.counterpartId));
  if (!isGymLift(exercise)) return replacedSlot;
  return { ...replacedSlot, restSeconds: Math.min(slot.restSeconds, UNLOADED_LIFT_REST_SECONDS) };
}

function applyYouthDose(slot: ExerciseSlot): ExerciseSlot {
  if (slot.protectedCategory !== null) return slot;
  if (isLift(getExercise(slot.exerciseId)) && slot.targetReps !== null) {
    return {
      ...slot,
      targetSets: Math.min(slot.targetSets, YOUTH_DOSES.liftSets),
      targetReps: Math.min(
        Math.max(slot.targetReps, YOUTH_DOSES.minLiftReps),
        YOUTH_DOSES.maxLiftReps,
      ),
      percentOneRm: null,
      restSeconds: Math.min(slot.restSeconds, YOUTH_DOSES.restSeconds),
    };
  }
  const isInterval = slot.block === 'conditioning' && slot.restSeconds > 0;
  return {
    ...slot,
    targetSets: Math.min(slot.targetSets, YOUTH_DOSES.otherSets),
    targetSeconds:
      isInterval && slot.targetSeconds !== null
        ? Math.min(slot.targetSeconds, YOUTH_DOSES.seconds)
        : slot.targetSeconds,
  };
}

function applyRpeCap(slot: ExerciseSlot, rpeCap: number): ExerciseSlot {
  return { ...slot, rpeCap: Math.min(slot.rpeCap ?? rpeCap, rpeCap) };
}

/** Returns `slot` with the exercise, dose and effort cap that suit the player's equipment and age. */
export function adaptSlot(slot: ExerciseSlot, { equipment, age }: SlotConditions): ExerciseSlot {
  if (age < YOUTH_AGE_LIMIT) {
    // The second pass covers a home exercise whose gym counterpart is a barbell lift.
    const youthSlot = applyYouthExercise(applyLocation(applyYouthExercise(slot), equipment));
    return applyRpeCap(applyYouthDose(youthSlot), YOUTH_RPE_CAP);
  }
  const localSlot = applyLocation(slot, equipment);
  return age < ADULT_AGE ? applyRpeCap(localSlot, MINOR_RPE_CAP) : localSlot;
}

export function createSlot(prescription: Prescription, conditions: SlotConditions): ExerciseSlot {
  const slot = toSlot(
    conditions.equipment === 'home' && prescription.home
      ? { ...prescription, ...prescription.home, percentOneRm: undefined }
      : prescription,
  );
  return adaptSlot(slot, conditions);
}

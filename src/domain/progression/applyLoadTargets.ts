import { getExercise } from '@/domain/programme/catalogue';
import type { Exercise } from '@/domain/programme/types';
import type { ExerciseSlot } from '@/types/records';

import { findBackpackTarget } from './backpackTarget';
import { findDoseTarget } from './doseTarget';
import { isResultStale } from './effortRule';
import { getLoadScale } from './loadSteps';
import {
  createProgressionReason,
  getHoldOverrideKey,
  getLoadOverrideKey,
  isProgressionReason,
} from './reasons';
import type { LoadContext, Target } from './types';
import { findFixedLoadTarget, findSchemeResult, findWeightTarget } from './weightTarget';

function findLoadTarget(slot: ExerciseSlot, exercise: Exercise, context: LoadContext): Target {
  const scale = getLoadScale(exercise.implement);
  // Recovery work is unloaded, whatever the exercise's implement.
  if (!scale || context.template === 'recovery') return {};

  const lift = { slot, exercise, scale };
  if (exercise.progression !== 'load') return findFixedLoadTarget(lift, context);
  if (exercise.implement === 'backpack') return findBackpackTarget(lift, context);
  return findWeightTarget(lift, context);
}

/** Returns the usual target, or during a ramp the load last lifted if that is lower. */
function findHeldLoadTarget(slot: ExerciseSlot, exercise: Exercise, context: LoadContext): Target {
  const target = findLoadTarget(slot, exercise, context);
  if (!context.isRamping || context.overrides.includes(getHoldOverrideKey(exercise.id)))
    return target;

  // A load override gives the load last lifted.
  const overrides = [getLoadOverrideKey(exercise.id)];
  const lastKg = findLoadTarget(slot, exercise, { ...context, overrides }).targetKg ?? Infinity;
  if ((target.targetKg ?? 0) <= lastKg) return target;
  return {
    targetKg: lastKg,
    reason: createProgressionReason('progression.heldForRamp', exercise.id, { lastKg }),
  };
}

/** Returns the override keys set in the summary of the session that `slot` follows on from. */
function listCarriedOverrides(slot: ExerciseSlot, context: LoadContext): string[] {
  const result = findSchemeResult({ slot }, context);
  if (!result || isResultStale(result, context)) return [];
  return result.slot.reasons
    .filter(({ code }) => code === 'progression.nextOverridden')
    .map(({ values }) => String(values.overrideKey));
}

function applyTarget(slot: ExerciseSlot, { reason, ...fields }: Target): ExerciseSlot {
  return { ...slot, ...fields, reasons: reason ? [...slot.reasons, reason] : slot.reasons };
}

/** Returns `slot` as the programme built it, without progression's load, dose and reasons. */
export function clearLoadTargets(slot: ExerciseSlot): ExerciseSlot {
  const reasons = slot.reasons.filter((reason) => !isProgressionReason(reason));
  const clearedSlot = { ...slot, targetKg: null, reasons };
  const planned = slot.reasons.find(
    (reason) => isProgressionReason(reason) && 'planned' in reason.values,
  )?.values.planned;

  if (typeof planned !== 'number') return clearedSlot;
  return slot.targetReps === null
    ? { ...clearedSlot, targetSeconds: planned }
    : { ...clearedSlot, targetReps: planned };
}

/**
 * Sets each slot's load, reps or seconds from the player's history, and adds the reasons.
 * To recalculate a slot that already has targets, pass it through `clearLoadTargets` first.
 */
export function applyLoadTargets(slots: ExerciseSlot[], context: LoadContext): ExerciseSlot[] {
  return slots.map((slot) => {
    const exercise = getExercise(slot.exerciseId);
    const overrides = [...context.overrides, ...listCarriedOverrides(slot, context)];
    const loadedSlot = applyTarget(
      slot,
      findHeldLoadTarget(slot, exercise, { ...context, overrides }),
    );
    const progressesByDose = exercise.progression === 'reps' || exercise.progression === 'seconds';
    return progressesByDose
      ? applyTarget(loadedSlot, findDoseTarget(slot, exercise, context))
      : loadedSlot;
  });
}

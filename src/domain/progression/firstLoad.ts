import { getExercise, isGymLift } from '@/domain/programme/catalogue';
import type { ExerciseSlot, SetLog } from '@/types/records';

import { findTopLoad } from './assessResult';
import { getStepKg, roundLoad, roundToStep, type LoadScale } from './loadSteps';
import { createProgressionReason } from './reasons';
import type { LiftResult, LoadTarget } from './types';

/** A player with no one-rep max adds weight set by set until one reaches this effort. */
const WORKING_RPE = 7;
const MAX_SEARCH_SETS = 6;

export function isFindingLoad(slot: ExerciseSlot): boolean {
  return slot.reasons.some(
    ({ code }) => code === 'progression.findLoad' || code === 'progression.keepFinding',
  );
}

function isBelowWorkingEffort({ rpe }: Pick<SetLog, 'rpe'>): boolean {
  return rpe !== null && rpe < WORKING_RPE;
}

/** Returns `target` as a search that carries on, where that of `result` ended before any set reached RPE 7. */
export function continueSearch(target: LoadTarget, { slot, sets }: LiftResult): LoadTarget {
  const lastKg = findTopLoad(sets);
  const isUnfinished = isFindingLoad(slot) && sets.every(isBelowWorkingEffort);
  if (!isUnfinished || target.targetKg <= lastKg) return target;
  const reason = createProgressionReason('progression.keepFinding', slot.exerciseId, { lastKg });
  return { ...target, reason };
}

/** Returns the load to try after `kg` at `rpe`: 15% more after a light set, 5% after RPE 6, else the same. */
export function findNextSearchLoad(kg: number, rpe: number | null, scale: LoadScale): number {
  if (!isBelowWorkingEffort({ rpe })) return kg;
  const [fraction, minStepCount] = rpe === WORKING_RPE - 1 ? [0.05, 1] : [0.15, 2];
  const stepKg = getStepKg(kg, scale);
  const nextKg = kg + Math.max(minStepCount * stepKg, roundToStep(kg * fraction, stepKg));
  // Fine steps can land between two coarse ones, such as on an 11 kg dumbbell.
  const hasLeftFineSteps = getStepKg(nextKg, scale) !== stepKg;
  return Math.min(scale.maxKg, hasLeftFineSteps ? roundLoad(nextKg, scale) : nextKg);
}

/** Returns true when `set` is the last of a main lift whose working load is still to be found. */
export function needsSearchSet(
  slot: ExerciseSlot,
  set: Pick<SetLog, 'setNumber' | 'rpe'>,
): boolean {
  const isMainLift = slot.block === 'main' && isGymLift(getExercise(slot.exerciseId));
  const isLastSet = set.setNumber === slot.targetSets && slot.targetSets < MAX_SEARCH_SETS;
  return isMainLift && isLastSet && isFindingLoad(slot) && isBelowWorkingEffort(set);
}

import type { ExerciseSlot, SessionTemplate } from '@/types/records';

import { getExercise, isGymLift } from './catalogue';
import { groupSlots } from './slotGroups';
import { getSessionWarmUp, sumStepSeconds } from './warmUp';

const SET_SECONDS = 30;
const SPRINT_SECONDS = 10;
const RAMP_UP_SECONDS = 180;
const CIRCUIT_CHANGEOVER_SECONDS = 12;

/** Holds get a fixed allowance, so that progressing one by a few seconds never changes the fit. */
function estimateSetSeconds(slot: ExerciseSlot): number {
  const exercise = getExercise(slot.exerciseId);
  const sideCount = exercise.isPerSide ? 2 : 1;
  if (exercise.category === 'speed') return SPRINT_SECONDS;
  if (exercise.progression === 'seconds') {
    return Math.max(SET_SECONDS, exercise.standardTarget) * sideCount;
  }
  return (slot.targetSeconds ?? SET_SECONDS) * sideCount;
}

/** Returns the seconds that a slot, superset or circuit takes, with the rest after every round. */
export function estimateGroupSeconds(group: ExerciseSlot[]): number {
  const changeoverSeconds = group.length > 2 ? CIRCUIT_CHANGEOVER_SECONDS : 0;
  let workSeconds = 0;
  let roundCount = 0;
  let restSeconds = 0;
  for (const slot of group) {
    workSeconds += slot.targetSets * (estimateSetSeconds(slot) + changeoverSeconds);
    if (slot.block === 'main' && isGymLift(getExercise(slot.exerciseId))) {
      workSeconds += RAMP_UP_SECONDS;
    }
    roundCount = Math.max(roundCount, slot.targetSets);
    restSeconds = Math.max(restSeconds, slot.restSeconds);
  }
  // The protected circuit ends the session's work, so its last round needs no rest.
  const restCount = group[0]?.groupId === 'protected' ? roundCount - 1 : roundCount;
  return workSeconds + restCount * restSeconds;
}

export function estimateSessionSeconds(template: SessionTemplate, slots: ExerciseSlot[]): number {
  return groupSlots(slots).reduce(
    (total, group) => total + estimateGroupSeconds(group),
    sumStepSeconds(getSessionWarmUp(template)),
  );
}

/** Includes the warm-up, ramp-up sets and rests. */
export function estimateSessionMinutes(template: SessionTemplate, slots: ExerciseSlot[]): number {
  return Math.ceil(estimateSessionSeconds(template, slots) / 60);
}

import type { ExerciseSlot } from '@/types/records';

import type { Measure } from './types';

type TargetFields = Pick<ExerciseSlot, 'targetReps' | 'targetSeconds' | 'targetMetres'>;

/** Returns the reps, seconds or metres of one set. A slot has exactly one of them. */
export function getSlotTarget(slot: TargetFields): number {
  return slot.targetReps ?? slot.targetSeconds ?? slot.targetMetres ?? 0;
}

export function createTargetFields(measure: Measure, target: number): TargetFields {
  return {
    targetReps: measure === 'reps' ? target : null,
    targetSeconds: measure === 'seconds' ? target : null,
    targetMetres: measure === 'metres' ? target : null,
  };
}

import type { ExerciseSlot, SetLog } from '@/types/records';

import { isFindingLoad } from './firstLoad';
import type { LiftResult } from './types';

const MAX_EASY_RPE = 7;
const MAXIMAL_RPE = 10;

type Failure = 'missedTarget' | 'maximalEffort' | 'overCap';

type Assessment =
  | { outcome: 'easy' | 'hard' | 'incomplete' }
  | { outcome: 'failed'; failure: Failure; failedSet: SetLog };

function isBelowTarget(value: number | null, target: number | null): boolean {
  return target !== null && (value ?? 0) < target;
}

export function findSetFailure(set: SetLog, slot: ExerciseSlot): Failure | null {
  if (
    isBelowTarget(set.reps, slot.targetReps) ||
    isBelowTarget(set.seconds, slot.targetSeconds) ||
    isBelowTarget(set.metres, slot.targetMetres)
  ) {
    return 'missedTarget';
  }
  if (set.rpe === MAXIMAL_RPE) return 'maximalEffort';
  return (set.rpe ?? 0) > (slot.rpeCap ?? MAXIMAL_RPE) ? 'overCap' : null;
}

/** The worst set decides. Of several failed sets, the lightest is the worst. */
export function assessResult({ sets, slot }: LiftResult): Assessment {
  const lightestFirst = [...sets].sort((first, second) => (first.kg ?? 0) - (second.kg ?? 0));
  for (const set of lightestFirst) {
    const failure = findSetFailure(set, slot);
    if (failure) return { outcome: 'failed', failure, failedSet: set };
  }
  if (sets.some((set) => (set.rpe ?? 0) > MAX_EASY_RPE)) return { outcome: 'hard' };
  const isCutShort = slot.reasons.some(({ code }) => code === 'progression.cutShort');
  // A search for a first load takes as many sets as it needs.
  const lacksSets = sets.length < slot.targetSets && !isFindingLoad(slot);
  return { outcome: isCutShort || lacksSets ? 'incomplete' : 'easy' };
}

/** Returns the heaviest load of `sets`, or 0 when none is loaded. */
export function findTopLoad(sets: SetLog[]): number {
  return sets.reduce((topKg, set) => Math.max(topKg, set.kg ?? 0), 0);
}

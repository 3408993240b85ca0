import { findExercise } from '@/domain/programme/catalogue';
import type { SetLog } from '@/types/records';

import type { LiftHistory, LiftResult } from './types';

export interface PersonalRecord {
  exerciseId: string;
  /** The heaviest set; of equal loads, the first with the most reps. */
  set: SetLog;
}

function isBetterSet(set: SetLog, best: SetLog | null): boolean {
  if (!set.kg || !set.reps) return false;
  if (!best) return true;
  return set.kg === best.kg ? set.reps > (best.reps ?? 0) : set.kg > (best.kg ?? 0);
}

function findBestSet(results: LiftResult[]): SetLog | null {
  let best: SetLog | null = null;
  for (const result of results) {
    for (const set of result.sets) {
      if (isBetterSet(set, best)) best = set;
    }
  }
  return best;
}

function listLifts(history: LiftHistory): [string, LiftResult[]][] {
  return [...history.results].filter(([id]) => findExercise(id)?.progression === 'load');
}

/** Returns each lift's best set, heaviest first. */
export function findPersonalRecords(history: LiftHistory): PersonalRecord[] {
  return listLifts(history)
    .flatMap(([exerciseId, results]) => {
      const set = findBestSet(results);
      return set ? [{ exerciseId, set }] : [];
    })
    .sort((first, second) => (second.set.kg ?? 0) - (first.set.kg ?? 0));
}

/** Returns the sets of a session that beat every earlier one. A lift's first session sets no record. */
export function findNewRecords(history: LiftHistory, sessionId: string): PersonalRecord[] {
  return listLifts(history).flatMap(([exerciseId, results]) => {
    const index = results.findIndex((result) => result.sessionId === sessionId);
    if (index === -1) return [];
    const previousBest = findBestSet(results.slice(0, index));
    const set = findBestSet(results.filter((result) => result.sessionId === sessionId));
    return set && previousBest && isBetterSet(set, previousBest) ? [{ exerciseId, set }] : [];
  });
}

import {
  findLatestClassResult,
  findLatestResult,
  getSessionClass,
} from '@/domain/progression/liftHistory';
import type { LoadContext } from '@/domain/progression/types';
import type { SetLog } from '@/types/records';

import type { SetPosition } from './setOrder';

/** Returns the same set from the last such session, or that session's final set where it had fewer. */
export function findLastTimeSet(
  { slot, setNumber }: SetPosition,
  { history, template }: LoadContext,
): SetLog | null {
  const sessionClass = getSessionClass(template);
  const result =
    findLatestClassResult(history, slot.exerciseId, sessionClass) ??
    findLatestResult(history, slot.exerciseId);
  const sets = [...(result?.sets ?? [])].sort(
    (first, second) => first.setNumber - second.setNumber,
  );
  return sets.find((set) => set.setNumber === setNumber) ?? sets.at(-1) ?? null;
}

/** Returns the last set done before `position` in the same slot of today's session. */
export function findPreviousSet({ slot, setNumber }: SetPosition, sets: SetLog[]): SetLog | null {
  const earlierSets = sets.filter(
    (set) => set.slotId === slot.id && set.setNumber < setNumber && !set.skipped,
  );
  return earlierSets.sort((first, second) => first.setNumber - second.setNumber).at(-1) ?? null;
}

import { groupSlots } from '@/domain/programme/slotGroups';
import type { ExerciseSlot, SetLog } from '@/types/records';

/** One set of one slot, with its log once it has been done or skipped. */
export interface SetPosition {
  slot: ExerciseSlot;
  /** From 1. */
  setNumber: number;
  log: SetLog | null;
}

export function findSlotGroup(slots: ExerciseSlot[], slotId: string): ExerciseSlot[] {
  return groupSlots(slots).find((group) => group.some((slot) => slot.id === slotId)) ?? [];
}

/** Returns the sets of `slot`. If two phones logged the same set, each log gets a position. */
export function listSlotPositions(slot: ExerciseSlot, sets: SetLog[]): SetPosition[] {
  const slotSets = sets.filter((set) => set.slotId === slot.id);
  const setCount = Math.max(slot.targetSets, ...slotSets.map((set) => set.setNumber));

  return Array.from({ length: setCount }, (_, index) => index + 1).flatMap(
    (setNumber): SetPosition[] => {
      const logs = slotSets.filter((set) => set.setNumber === setNumber);
      if (logs.length === 0) return [{ slot, setNumber, log: null }];
      return logs.map((log) => ({ slot, setNumber, log }));
    },
  );
}

/** Returns every set in the order performed: a superset or circuit goes round by round. */
export function listPositions(slots: ExerciseSlot[], sets: SetLog[]): SetPosition[] {
  return groupSlots(slots).flatMap((group) =>
    group
      .flatMap((slot) => listSlotPositions(slot, sets))
      .sort((first, second) => first.setNumber - second.setNumber),
  );
}

export function isSetOpen(position: SetPosition): boolean {
  return position.log === null;
}

/**
 * Returns the open set that follows `current`, or null when none is left. A group is finished
 * before the next one starts, and exercises that the player jumped over come last.
 */
export function findNextPosition(
  slots: ExerciseSlot[],
  sets: SetLog[],
  current: Pick<SetPosition, 'slot' | 'setNumber'>,
): SetPosition | null {
  const positions = listPositions(slots, sets);
  const index = positions.findIndex(
    ({ slot, setNumber }) => slot.id === current.slot.id && setNumber === current.setNumber,
  );
  const candidates = [...positions.slice(index + 1), ...positions.slice(0, index)].filter(
    isSetOpen,
  );
  const group = findSlotGroup(slots, current.slot.id);
  return candidates.find(({ slot }) => group.includes(slot)) ?? candidates[0] ?? null;
}

/** There is no rest between the exercises of one round, or after the session's last set. */
export function getRestSeconds(
  current: Pick<SetPosition, 'slot' | 'setNumber'>,
  next: SetPosition | null,
): number {
  if (!next) return 0;
  const isSameRound =
    current.slot.groupId !== null &&
    next.slot.groupId === current.slot.groupId &&
    next.setNumber === current.setNumber;
  return isSameRound ? 0 : current.slot.restSeconds;
}

interface SetProgress {
  loggedCount: number;
  totalCount: number;
}

/** A skipped set counts as logged. */
export function countSets(slots: ExerciseSlot[], sets: SetLog[]): SetProgress {
  const positions = listPositions(slots, sets);
  return {
    loggedCount: positions.length - positions.filter(isSetOpen).length,
    totalCount: positions.length,
  };
}

/** Returns how much of each slot is logged, from 0 to 1. */
export function listSlotFractions(slots: ExerciseSlot[], sets: SetLog[]): number[] {
  return slots.map((slot) => {
    const { loggedCount, totalCount } = countSets([slot], sets);
    return loggedCount / totalCount;
  });
}

import { createProgressionReason } from '@/domain/progression/reasons';
import type { ExerciseSlot, SetLog } from '@/types/records';

import { isSetOpen, listSlotPositions } from './setOrder';

function findLastSetNumber(slot: ExerciseSlot, sets: SetLog[]): number {
  return Math.max(0, ...sets.filter((set) => set.slotId === slot.id).map((set) => set.setNumber));
}

/** The reason tells progression that the sets logged were not the whole dose. */
function cutSlotShort(slot: ExerciseSlot, setNumber: number): ExerciseSlot {
  if (setNumber >= slot.targetSets) return slot;
  const values = { setNumber, setCount: slot.targetSets };
  const reason = createProgressionReason('progression.cutShort', slot.exerciseId, values);
  return { ...slot, targetSets: setNumber, reasons: [...slot.reasons, reason] };
}

function createUnusedSlotId(baseId: string, slots: ExerciseSlot[]): string {
  let suffix = 2;
  while (slots.some((slot) => slot.id === `${baseId}-${suffix}`)) suffix += 1;
  return `${baseId}-${suffix}`;
}

/**
 * Replaces or removes the unfinished slots of a started session without touching a logged set.
 * `reviseSlots` gets those slots and returns their new versions under the same ids. A part-done slot
 * that changes exercise is cut at its last logged set, and a new slot takes the sets that remain.
 */
export function reviseUnfinishedSlots(
  slots: ExerciseSlot[],
  sets: SetLog[],
  reviseSlots: (unfinishedSlots: ExerciseSlot[]) => ExerciseSlot[],
): ExerciseSlot[] {
  const unfinishedSlots = slots.filter((slot) => listSlotPositions(slot, sets).some(isSetOpen));
  const revisedSlots = reviseSlots(unfinishedSlots);

  return slots.flatMap((slot) => {
    if (!unfinishedSlots.includes(slot)) return [slot];
    const revised = revisedSlots.find(({ id }) => id === slot.id);
    const lastSetNumber = findLastSetNumber(slot, sets);
    if (revised && (lastSetNumber === 0 || revised.exerciseId === slot.exerciseId)) {
      return [revised];
    }
    if (lastSetNumber === 0) return [];

    const doneSlot = cutSlotShort(slot, lastSetNumber);
    const remainingSetCount = slot.targetSets - lastSetNumber;
    if (!revised || remainingSetCount <= 0) return [doneSlot];
    const id = createUnusedSlotId(slot.id, slots);
    return [doneSlot, { ...revised, id, targetSets: remainingSetCount }];
  });
}

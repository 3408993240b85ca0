import type { ExerciseSlot } from '@/types/records';

/** Splits `slots` into supersets and circuits. A slot outside any group is a group of one. */
export function groupSlots(slots: ExerciseSlot[]): ExerciseSlot[][] {
  const groups: ExerciseSlot[][] = [];
  for (const slot of slots) {
    const lastGroup = groups[groups.length - 1];
    if (slot.groupId !== null && lastGroup?.[0]?.groupId === slot.groupId) {
      lastGroup.push(slot);
    } else {
      groups.push([slot]);
    }
  }
  return groups;
}

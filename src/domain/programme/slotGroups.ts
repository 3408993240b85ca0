import type { ExerciseSlot } from '@/types/records';
import { groupConsecutive } from '@/utils/groupConsecutive';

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

interface SlotSection {
  name: Exclude<ExerciseSlot['block'], 'accessory'> | 'speed';
  slots: ExerciseSlot[];
}

function getSectionName(slot: ExerciseSlot): SlotSection['name'] {
  if (slot.protectedCategory === 'speed') return 'speed';
  return slot.block === 'accessory' ? 'main' : slot.block;
}

/** Splits `slots` into the headed sections of a session, keeping their order. */
export function splitIntoSections(slots: ExerciseSlot[]): SlotSection[] {
  return groupConsecutive(slots, getSectionName).map(({ key, items }) => ({
    name: key,
    slots: items,
  }));
}

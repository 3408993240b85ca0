import type { ExerciseSlot, SessionTemplate } from '@/types/records';

import { estimateGroupSeconds, estimateSessionSeconds } from './sessionDuration';
import { groupSlots } from './slotGroups';

/**
 * Removes unprotected slots, last first, until the session fits `minutes`.
 * A superset goes as a whole, so that a press never stays without its pull.
 */
export function trimSlots(
  template: SessionTemplate,
  slots: ExerciseSlot[],
  minutes: number,
): ExerciseSlot[] {
  let excessSeconds = estimateSessionSeconds(template, slots) - minutes * 60;
  const trimmedSlots: ExerciseSlot[] = [];
  for (const group of groupSlots(slots).reverse()) {
    if (excessSeconds <= 0) break;
    if (group.some((slot) => slot.protectedCategory !== null)) continue;
    excessSeconds -= estimateGroupSeconds(group);
    trimmedSlots.push(...group);
  }
  return slots.filter((slot) => !trimmedSlots.includes(slot));
}

import { countDaysBetween } from '@/domain/calendar';
import type { CalendarDate, ExerciseSlot, Reason } from '@/types/records';

import { getRampFactor, type Ramp } from './ramps';
import { createPlanningReason, WEEK_OVERRIDE_KEYS } from './reasons';
import type { PlanningWeek } from './types';

const BIG_GAME_FACTOR = 0.8;
const BIG_GAME_TAPER_DAYS = 7;

export interface VolumeCut {
  /** The share of unprotected sets to keep. */
  factor: number;
  /** A taper spares the main lift; a ramp eases it in with the rest. */
  sparesMainLift: boolean;
  reason: Reason;
}

function listRampCuts(ramps: Ramp[], date: CalendarDate): VolumeCut[] {
  return ramps.flatMap((ramp) => {
    const factor = getRampFactor(ramp, date);
    if (factor === 1) return [];
    const reason = createPlanningReason(ramp.code, { percent: factor * 100 });
    return [{ factor, sparesMainLift: false, reason }];
  });
}

function listTaperCuts(week: PlanningWeek, date: CalendarDate): VolumeCut[] {
  return week.nearbyMatches
    .filter((match) => match.importance === 'big' && match.date > date)
    .filter((match) => countDaysBetween(date, match.date) <= BIG_GAME_TAPER_DAYS)
    .map((match) => ({
      factor: BIG_GAME_FACTOR,
      sparesMainLift: true,
      reason: createPlanningReason('planning.bigGame', { date: match.date }),
    }));
}

/** Returns the deepest cut that applies on `date`. Cuts do not multiply. */
export function findVolumeCut(
  week: PlanningWeek,
  ramps: Ramp[],
  date: CalendarDate,
): VolumeCut | null {
  const cuts = [
    ...(week.overrides.includes(WEEK_OVERRIDE_KEYS.ramp) ? [] : listRampCuts(ramps, date)),
    ...(week.overrides.includes(WEEK_OVERRIDE_KEYS.bigGame) ? [] : listTaperCuts(week, date)),
  ];
  const smallestFactor = Math.min(...cuts.map((cut) => cut.factor));
  return cuts.find((cut) => cut.factor === smallestFactor) ?? null;
}

export function countUnprotectedSets(slots: ExerciseSlot[]): number {
  return slots.reduce((sum, slot) => sum + (slot.protectedCategory ? 0 : slot.targetSets), 0);
}

/** Returns the slot to take the next set from: the one with the most sets, and the last of equals. */
function findSlotToCut(slots: ExerciseSlot[], sparesMainLift: boolean): ExerciseSlot | undefined {
  const reducibleSlots = slots.filter((slot) => !slot.protectedCategory && slot.targetSets > 1);
  const accessories = reducibleSlots.filter((slot) => slot.block !== 'main');
  const candidates = sparesMainLift && accessories.length > 0 ? accessories : reducibleSlots;
  const largestSetCount = Math.max(...candidates.map((slot) => slot.targetSets));
  return candidates.filter((slot) => slot.targetSets === largestSetCount).at(-1);
}

/** Removes up to `setCount` unprotected sets from `slots`. Every slot keeps at least one. */
export function removeSets(
  slots: ExerciseSlot[],
  setCount: number,
  sparesMainLift: boolean,
): ExerciseSlot[] {
  const reducedSlots = slots.map((slot) => ({ ...slot }));
  for (let removedCount = 0; removedCount < setCount; removedCount += 1) {
    const slot = findSlotToCut(reducedSlots, sparesMainLift);
    if (!slot) break;
    slot.targetSets -= 1;
  }
  return reducedSlots;
}

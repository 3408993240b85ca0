import type { Reason } from '@/types/records';

import { findConflict, isRestDay, type Occupant } from './constraints';
import { createPlanningReason } from './reasons';
import type { SessionGoal } from './sessionGoals';
import type { PlanningDay } from './types';

type DayChoice = { day: PlanningDay } | { day: null; reason: Reason };

interface DayConditions {
  minimumRestDays: number;
  /** True for a session that the stored week summary has on today or a later day. */
  isScheduled: boolean;
}

function comparePenalties(first: number[], second: number[]): number {
  const index = first.findIndex((penalty, position) => penalty !== second[position]);
  return (first[index] ?? 0) - (second[index] ?? 0);
}

function findBestDay(goal: SessionGoal, days: PlanningDay[]): PlanningDay | undefined {
  const rankedDays = days.map((day) => ({ day, penalties: goal.getPenalties(day) }));
  rankedDays.sort(
    (first, second) =>
      comparePenalties(first.penalties, second.penalties) || first.day.weekday - second.day.weekday,
  );
  return rankedDays[0]?.day;
}

/** Returns the best of `days` for `goal`, given the sessions placed so far, or why there is none. */
export function chooseDay(
  goal: SessionGoal,
  days: PlanningDay[],
  occupants: Occupant[],
  { minimumRestDays, isScheduled }: DayConditions,
): DayChoice {
  const values = { type: goal.type };
  const legalDays = days.filter(
    (day) =>
      !day.isUnavailable &&
      (goal.acceptsDay?.(day, occupants) ?? true) &&
      findConflict(goal.type, day, occupants) === null,
  );
  if (legalDays.length === 0) {
    return { day: null, reason: createPlanningReason('planning.noLegalDay', values) };
  }

  const hasSpareRestDay = days.filter((day) => isRestDay(day, occupants)).length > minimumRestDays;
  const candidates = legalDays.filter(
    (day) => goal.isEssential || hasSpareRestDay || !isRestDay(day, occupants),
  );
  if (candidates.length === 0) {
    return { day: null, reason: createPlanningReason('planning.restDayKept', values) };
  }

  // Any other session lapses once its best day has passed, so that nothing piles up at the weekend.
  const takesLaterDay = goal.isEssential || isScheduled;
  const bestDay = findBestDay(
    goal,
    takesLaterDay ? candidates.filter((day) => !day.isPast) : candidates,
  );
  if (!bestDay || bestDay.isPast) {
    return { day: null, reason: createPlanningReason('planning.noDayLeft', values) };
  }
  return { day: bestDay };
}

import { addDays } from '@/domain/calendar';
import { planWeek } from '@/domain/planning/planWeek';
import type { DayPlan, PlannedSession } from '@/domain/planning/types';
import type { CheckInAnswers } from '@/domain/readiness/types';
import type { CheckIn } from '@/types/records';

import { createPlanInput, getDay, getSession } from './planning';
import { createCheckIn, TODAY } from './records';

export function createAnswers(overrides: Partial<CheckInAnswers> = {}): CheckInAnswers {
  return { sleep: 3, soreness: 3, energy: 3, mood: 3, jumpsCm: [], ...overrides };
}

/** Returns one check-in for each of the `dayCount` days before `TODAY`, oldest first. */
export function createCheckInHistory(
  dayCount: number,
  overrides: Partial<CheckIn> = {},
): CheckIn[] {
  return Array.from({ length: dayCount }, (_, index) =>
    createCheckIn({ date: addDays(TODAY, index - dayCount), ...overrides }),
  );
}

const DEFAULT_WEEK = planWeek(createPlanInput(), TODAY);

/** Returns the strength session of `TODAY`. */
export function createPlannedSession(overrides: Partial<PlannedSession> = {}): PlannedSession {
  return { ...getSession(DEFAULT_WEEK, 'strength'), ...overrides };
}

/** Returns `TODAY` as a rest day. */
export function createDayPlan(overrides: Partial<DayPlan> = {}): DayPlan {
  return { ...getDay(DEFAULT_WEEK, 0), sessions: [], ...overrides };
}

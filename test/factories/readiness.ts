import { addDays } from '@/domain/calendar';
import type { CheckInAnswers } from '@/domain/readiness/types';
import type { CheckIn } from '@/types/records';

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

import { addDays } from '@/domain/calendar';
import type { Match, PlanInput } from '@/domain/planning/types';
import { buildLiftHistory } from '@/domain/progression/liftHistory';
import type { CalendarDate } from '@/types/records';

import { createProfile, createSeason, TODAY } from './records';

export function createMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: crypto.randomUUID(),
    date: '2026-10-17',
    kickoffTime: '15:00',
    opponent: 'Holt',
    home: false,
    importance: 'normal',
    teamName: '1st XV',
    ...overrides,
  };
}

export function createMatches(...dates: CalendarDate[]): Match[] {
  return dates.map((date) => createMatch({ date }));
}

/** Returns matches on `weekdays` (0 is Monday) of the three weeks either side of `TODAY` and its own. */
export function createWeeklyMatches(...weekdays: number[]): Match[] {
  return [-21, -14, -7, 0, 7, 14, 21].flatMap((weekOffset) =>
    weekdays.map((weekday) => createMatch({ date: addDays(TODAY, weekOffset + weekday) })),
  );
}

/** An adult prop on a Monday, with Tuesday and Thursday club nights and Saturday games. */
export function createPlanInput(overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    today: TODAY,
    dateOfBirth: '2001-05-20',
    profile: createProfile(),
    seasons: [createSeason()],
    matches: createWeeklyMatches(5),
    decisions: [],
    weekSummaries: [],
    sessions: [],
    liftHistory: buildLiftHistory({ sessions: [], sets: [], oneRms: [] }),
    exerciseSwaps: [],
    checkIn: null,
    safety: { lock: null, painRestrictions: [], recoveryOffer: null, returnDates: [] },
    ...overrides,
  };
}

import { addDays } from '@/domain/calendar';
import { scheduleWeeks } from '@/domain/planning/scheduleWeeks';
import type { DayPlan, Match, PlanInput, PlannedSession, WeekPlan } from '@/domain/planning/types';
import { summariseWeek } from '@/domain/planning/weekSummaries';
import { buildLiftHistory } from '@/domain/progression/liftHistory';
import type {
  CalendarDate,
  Reason,
  SessionType,
  TrainingNight,
  WeekSummary,
} from '@/types/records';

import { createProfile, createSeason, TODAY } from './records';
import { createSafetyStatus } from './safety';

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
    safety: createSafetyStatus(),
    ...overrides,
  };
}

export function createClubNights(...weekdays: number[]): TrainingNight[] {
  return weekdays.map((weekday) => ({ weekday, time: '19:00' }));
}

/** Returns the summary that a phone would store for the week of `TODAY`. */
export function createWeekSummary(input: PlanInput, previous?: WeekSummary): WeekSummary {
  const [week] = scheduleWeeks(input, TODAY, TODAY);
  if (!week) throw new Error('scheduleWeeks returned no week for TODAY.');
  return summariseWeek(week, previous);
}

/** Returns `input` as it stands on `today`, with the summary that was stored on `input.today`. */
export function advanceTo(input: PlanInput, today: CalendarDate): PlanInput {
  return { ...input, today, weekSummaries: [createWeekSummary(input)] };
}

/** Returns each day's session templates, Monday first; `-` for a day with none. */
export function listTemplates(week: WeekPlan): string[] {
  return week.days.map((day) => day.sessions.map(({ template }) => template).join('+') || '-');
}

export function getSession(week: WeekPlan, type: SessionType): PlannedSession {
  const session = week.sessions.find(({ key }) => key.includes(`:${type}:`));
  if (!session) throw new Error(`The week of ${week.weekStart} has no ${type} session.`);
  return session;
}

export function getDay(week: WeekPlan, weekday: number): DayPlan {
  const day = week.days[weekday];
  if (!day) throw new Error(`weekday ${weekday} is outside 0 to 6.`);
  return day;
}

export function listCodes(reasons: Reason[]): string[] {
  return reasons.map(({ code }) => code);
}

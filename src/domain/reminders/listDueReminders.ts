import type { PlanAccess } from '@/domain/account/planAccess';
import { addDays, toCalendarDate, toLocalInstant } from '@/domain/calendar';
import type { DayPlan, Match, PlannedSession } from '@/domain/planning/types';
import { MATCH_WARM_UP_LEAD_MINUTES } from '@/domain/programme/matchWarmUp';
import type { TrainingLock } from '@/domain/safety/types';
import type { CalendarDate, TimeOfDay } from '@/types/records';

import type { ReminderPreferences } from './preferences';

/** iOS keeps 64 pending notifications per app, and the rest timer needs one of them. */
const MAX_REMINDER_COUNT = 63;
/** Daily reminders are dated one by one, so that a day which is already done can be left out. */
const DAILY_REMINDER_DAY_COUNT = 28;
/** The evening of a club night belongs to the club, so its session is announced by this time. */
export const LATEST_MORNING_SESSION_TIME: TimeOfDay = '08:00';
export const HEAD_INJURY_CHECK_TIME: TimeOfDay = '09:00';
export const WARM_UP_NOTICE_MINUTES = 10;

export type Reminder = { id: string; at: Date } & (
  | { kind: 'checkIn' | 'headInjury' }
  | { kind: 'session'; session: PlannedSession }
  | { kind: 'matchWarmUp'; match: Match }
);

export interface ReminderInput {
  preferences: ReminderPreferences;
  /** The planned days to remind about. */
  days: DayPlan[];
  lock: TrainingLock | null;
  access: PlanAccess;
  hasCheckedInToday: boolean;
  hasCheckedSymptomsToday: boolean;
  now: Date;
}

function listDailyReminders(
  kind: 'checkIn' | 'headInjury',
  time: TimeOfDay,
  firstDate: CalendarDate,
): Reminder[] {
  return Array.from({ length: DAILY_REMINDER_DAY_COUNT }, (_, dayOffset) => {
    const date = addDays(firstDate, dayOffset);
    return { id: `${kind}:${date}`, kind, at: toLocalInstant(date, time) };
  });
}

function listSessionReminders(days: DayPlan[], sessionTime: TimeOfDay): Reminder[] {
  const morningTime =
    sessionTime < LATEST_MORNING_SESSION_TIME ? sessionTime : LATEST_MORNING_SESSION_TIME;
  return days
    .flatMap(({ sessions }) => sessions)
    .filter(({ status }) => status === 'planned')
    .map((session) => ({
      id: `session:${session.key}`,
      kind: 'session',
      at: toLocalInstant(session.date, session.isMorning ? morningTime : sessionTime),
      session,
    }));
}

function listWarmUpReminders(days: DayPlan[]): Reminder[] {
  const leadMs = (MATCH_WARM_UP_LEAD_MINUTES + WARM_UP_NOTICE_MINUTES) * 60_000;
  return days
    .flatMap(({ matches }) => matches)
    .flatMap((match): Reminder[] => {
      if (match.kickoffTime === null) return [];
      const at = new Date(toLocalInstant(match.date, match.kickoffTime).getTime() - leadMs);
      return [{ id: `matchWarmUp:${match.id}`, kind: 'matchWarmUp', at, match }];
    });
}

function isLockedAt(instant: Date, lock: TrainingLock | null): boolean {
  return lock !== null && (lock.until === null || instant < new Date(lock.until));
}

function listTrainingReminders(input: ReminderInput, today: CalendarDate): Reminder[] {
  const { preferences, days, access, lock } = input;
  if (access === 'awaitingApproval') return [];
  const firstCheckInDate = input.hasCheckedInToday ? addDays(today, 1) : today;
  return [
    ...listDailyReminders('checkIn', preferences.checkInTime, firstCheckInDate),
    ...(access === 'open' ? listSessionReminders(days, preferences.sessionTime) : []),
    ...(access === 'open' ? listWarmUpReminders(days) : []),
  ].filter(({ at }) => !isLockedAt(at, lock));
}

function listHeadInjuryReminders(input: ReminderInput, today: CalendarDate): Reminder[] {
  if (input.lock?.kind !== 'headInjury') return [];
  const firstDate = input.hasCheckedSymptomsToday ? addDays(today, 1) : today;
  return listDailyReminders('headInjury', HEAD_INJURY_CHECK_TIME, firstDate);
}

/** Returns the reminders that fall after `input.now`, soonest first. */
export function listDueReminders(input: ReminderInput): Reminder[] {
  const today = toCalendarDate(input.now);
  return [...listTrainingReminders(input, today), ...listHeadInjuryReminders(input, today)]
    .filter(({ kind, at }) => input.preferences[kind] && at > input.now)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

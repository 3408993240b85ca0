import type { CalendarDate } from '@/types/records';

import { findNextMatch } from './matches';
import { isSessionActive } from './scheduleWeeks';
import type { DayPlan, Match, PlannedSession, WeekPlan } from './types';

export interface TodayPlan {
  week: WeekPlan;
  day: DayPlan;
  /** Today's session; a skipped one only when there is no other. */
  session: PlannedSession | null;
  /** The missed session to offer again: strength first, else the latest. */
  missedSession: PlannedSession | null;
  /** The next session of this week after today. */
  nextSession: PlannedSession | null;
  /** The first match after today. */
  nextMatch: Match | null;
}

function findMissedSession(week: WeekPlan): PlannedSession | null {
  const missedSessions = week.sessions.filter(
    ({ status, type, isMovable }) =>
      status === 'missed' && isMovable && type !== 'recovery' && type !== 'prehab',
  );
  return missedSessions.find(({ type }) => type === 'strength') ?? missedSessions.at(-1) ?? null;
}

/** Returns what Today shows. `week` must hold `today`. */
export function getTodayPlan(week: WeekPlan, matches: Match[], today: CalendarDate): TodayPlan {
  const day = week.days.find(({ date }) => date === today);
  if (!day) throw new Error(`today ${today} is outside the week of ${week.weekStart}.`);
  return {
    week,
    day,
    session: day.sessions.find(isSessionActive) ?? day.sessions[0] ?? null,
    missedSession: findMissedSession(week),
    nextSession:
      week.sessions.find(({ date, status }) => date > today && status === 'planned') ?? null,
    nextMatch: findNextMatch(matches, today),
  };
}

type RestAdvice = 'beforeGame' | 'afterGame' | 'inBreak' | 'default';

export function getRestAdvice(day: DayPlan): RestAdvice {
  if (day.daysToMatch === 1) return 'beforeGame';
  if (day.daysSinceMatch === 1) return 'afterGame';
  return day.isInBreak ? 'inBreak' : 'default';
}

import { calculateAge } from '@/domain/calendar';
import { ADULT_AGE } from '@/domain/programme/ageLimits';
import { isRedCheckIn } from '@/domain/readiness/applyReadiness';
import type {
  CalendarDate,
  CheckIn,
  Decision,
  Reason,
  Session,
  SessionType,
} from '@/types/records';

import { chooseDay } from './chooseDay';
import { findConflict } from './constraints';
import { getSessionKey, isPrehabDecision } from './decisions';
import { WEEK_OVERRIDE_KEYS } from './reasons';
import { listSessionGoals } from './sessionGoals';
import type { PlanningDay, PlanningWeek, ScheduleInput } from './types';

export interface Placement {
  key: string;
  type: SessionType;
  weekday: number;
  day: PlanningDay;
  /** False for a past session that the week, as it now stands, no longer calls for. */
  isRequired: boolean;
  decision: Decision | null;
  started: Session | null;
}

function getMinimumRestDays(week: PlanningWeek, age: number): number {
  if (week.overrides.includes(WEEK_OVERRIDE_KEYS.restDay)) return 0;
  return age < ADULT_AGE ? 2 : 1;
}

/** Returns the sessions started in `week`. Of two with one plan key, a finished one comes first. */
function listStartedSessions(sessions: Session[], week: PlanningWeek): Session[] {
  return sessions
    .filter((session) => session.planKey.startsWith(week.weekStart))
    .sort((first, second) => Number(!first.finishedAt) - Number(!second.finishedAt));
}

/** Returns `days` with the day of a red `checkIn` unavailable. */
function markRedDayUnavailable(days: PlanningDay[], checkIn: CheckIn | null): PlanningDay[] {
  if (!isRedCheckIn(checkIn)) return days;
  return days.map((day) => (day.date === checkIn?.date ? { ...day, isUnavailable: true } : day));
}

/**
 * Gives each of the week's sessions a day. The first step to place a session wins: started
 * sessions, moves by hand, past and skipped days as they were planned, then the scheduler.
 * `reasons` explains each session that found no day.
 */
export function placeSessions(
  input: ScheduleInput,
  week: PlanningWeek,
): { placements: Placement[]; reasons: Reason[] } {
  const { weekStart, days } = week;
  const decisions = input.decisions.filter((decision) => decision.weekStart === weekStart);
  const summary = input.weekSummaries.find(({ id }) => id === weekStart);
  const age = calculateAge(input.dateOfBirth, weekStart);
  const goals = listSessionGoals(week, { age, over35: input.profile.over35 }).map((goal) => ({
    goal,
    key: getSessionKey(weekStart, goal.type, goal.index),
  }));
  const requiredSessions = [
    ...goals.map(({ goal, key }) => ({ key, type: goal.type })),
    ...decisions.filter(isPrehabDecision).map(({ id }) => ({ key: id, type: 'prehab' as const })),
  ];
  const placements: Placement[] = [];
  const reasons: Reason[] = [];

  const findDay = (date: CalendarDate | null | undefined) => days.find((day) => day.date === date);
  const findDecision = (key: string) => decisions.find(({ id }) => id === key) ?? null;
  const isPlaced = (key: string) => placements.some((placement) => placement.key === key);

  function addPlacement(key: string, type: SessionType, day: PlanningDay, started?: Session): void {
    if (isPlaced(key)) return;
    placements.push({
      key,
      type,
      day,
      weekday: day.weekday,
      isRequired: requiredSessions.some((session) => session.key === key),
      decision: findDecision(key),
      started: started ?? null,
    });
  }

  for (const session of listStartedSessions(input.sessions, week)) {
    const day = findDay(session.date);
    if (day) addPlacement(session.planKey, session.type, day, session);
  }

  for (const { key, type } of requiredSessions) {
    const decision = findDecision(key);
    const day = findDay(decision?.movedTo);
    if (!day || day.isPast || decision?.skipped) continue;
    if (findConflict(type, day, placements) === null) addPlacement(key, type, day);
  }

  for (const { key, type, date } of summary?.sessions ?? []) {
    const day = findDay(date);
    if (day && (day.isPast || findDecision(key)?.skipped)) addPlacement(key, type, day);
  }

  if (days.every((day) => day.isPast)) return { placements, reasons };

  // Missed and skipped sessions still count as occupants, so that neither reshuffles the week.
  const minimumRestDays = getMinimumRestDays(week, age);
  for (const { goal, key } of goals) {
    if (isPlaced(key)) continue;
    const scheduledDate = summary?.sessions.find((session) => session.key === key)?.date;
    // A red day keeps its own session but gains no other, for example once that has moved to tomorrow.
    const openDays =
      summary && scheduledDate !== input.today ? markRedDayUnavailable(days, input.checkIn) : days;
    const isScheduled = scheduledDate !== undefined;
    const choice = chooseDay(goal, openDays, placements, { minimumRestDays, isScheduled });
    if (choice.day) addPlacement(key, goal.type, choice.day);
    else if (goal.type !== 'recovery') reasons.push(choice.reason);
  }
  return { placements, reasons };
}

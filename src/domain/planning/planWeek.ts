import { countDaysBetween, getWeekStart } from '@/domain/calendar';
import type { CalendarDate, Reason } from '@/types/records';

import { adjustSession } from './adjustSession';
import { buildWeekSessions, findSpeedSession, type BuiltWeekSession } from './buildWeekSessions';
import { listRamps } from './ramps';
import { createPlanningReason, isWeekOverride } from './reasons';
import { scheduleWeeks } from './scheduleWeeks';
import type { PlanInput, WeekPlan, WeekSchedule } from './types';

/** A future week costs every week before it, so the plan stops five years ahead. */
const MAX_DAYS_AHEAD = 5 * 365;

/** Returns true if `text`, which may come from a link, is a Monday that `planWeek` accepts. */
export function isPlannableWeekStart(text: string, today: CalendarDate): boolean {
  // An unparseable `text` gives NaN, which fails the comparison.
  return countDaysBetween(today, text) <= MAX_DAYS_AHEAD && getWeekStart(text) === text;
}

/** Returns the reasons that concern the whole week, each sentence once. */
function listWeekReasons(
  input: PlanInput,
  week: WeekSchedule,
  sessions: BuiltWeekSession[],
): Reason[] {
  const sharedReasons = sessions
    .flatMap((session) => session.reasons)
    .filter((reason) => isWeekOverride(reason.overrideKey));
  const reasons = [...new Map(sharedReasons.map((reason) => [reason.code, reason])).values()];

  const hasMatchAhead = week.days.some((day) => !day.isPast && day.matches.length > 0);
  if (input.profile.over35 && hasMatchAhead && !findSpeedSession(week.sessions)) {
    reasons.push(createPlanningReason('planning.stridesInWarmUp'));
  }
  return [...reasons, ...week.reasons];
}

/** Returns the plan for the week of Monday `weekStart`. The same `input` always gives the same plan. */
export function planWeek(input: PlanInput, weekStart: CalendarDate): WeekPlan {
  const [week] = scheduleWeeks(input, weekStart, weekStart);
  if (!week) throw new Error(`weekStart ${weekStart} is not a Monday.`);

  const ramps = listRamps(input);
  const builtSessions = buildWeekSessions(input, week, ramps);
  const sessions = builtSessions.map((session) => adjustSession(session, input, ramps));
  const isLockedIndefinitely = input.safety.lock?.until === null;

  return {
    ...week,
    days: week.days.map((day) => ({
      ...day,
      sessions: sessions.filter((session) => session.date === day.date),
    })),
    sessions,
    reasons: isLockedIndefinitely ? [] : listWeekReasons(input, week, builtSessions),
  };
}

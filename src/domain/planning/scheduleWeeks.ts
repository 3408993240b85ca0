import { addDays, getWeekStart, isInRange } from '@/domain/calendar';
import type { CalendarDate, Session } from '@/types/records';

import { chooseTemplate, isFullStrength, type FullStrengthTemplate } from './chooseTemplate';
import { describeWeek, MATCH_LOOKAHEAD_DAYS, MATCH_LOOKBACK_DAYS } from './describeWeek';
import { explainPlacement } from './explainPlacement';
import { placeSessions, type Placement } from './placeSessions';
import { createPlanningReason } from './reasons';
import type { PlannedSessionStatus, ScheduledSession, ScheduleInput, WeekSchedule } from './types';

/** After this many days without a full strength session, the alternation restarts at A. */
const STRENGTH_LOOKBACK_DAYS = 42;

/** The latest strength work before a week, which the week must space and alternate from. */
interface StrengthHistory {
  lastDate: CalendarDate | null;
  nextFullStrength: FullStrengthTemplate;
}

function recordStrength(
  history: StrengthHistory,
  { type, template, date }: Pick<Session, 'type' | 'template' | 'date'>,
): StrengthHistory {
  if (type !== 'strength') return history;
  if (!isFullStrength(template)) return { ...history, lastDate: date };
  return { lastDate: date, nextFullStrength: template === 'strengthA' ? 'strengthB' : 'strengthA' };
}

function readStrengthHistory(sessions: Session[], weekStart: CalendarDate): StrengthHistory {
  const start = addDays(weekStart, -STRENGTH_LOOKBACK_DAYS);
  return sessions
    .filter(({ date }) => date >= start && date < weekStart)
    .sort((first, second) => (first.startedAt < second.startedAt ? -1 : 1))
    .reduce(recordStrength, { lastDate: null, nextFullStrength: 'strengthA' });
}

function getStatus({ started, decision, day }: Placement): PlannedSessionStatus {
  if (started) return started.finishedAt ? 'done' : 'inProgress';
  if (decision?.skipped) return 'skipped';
  return day.isPast ? 'missed' : 'planned';
}

/** Returns true for a session that has taken or will take its day. */
export function isSessionActive({ status }: { status: PlannedSessionStatus }): boolean {
  return status !== 'skipped' && status !== 'missed';
}

function scheduleWeek(
  input: ScheduleInput,
  weekStart: CalendarDate,
  history: StrengthHistory,
): WeekSchedule {
  const week = describeWeek(input, weekStart, history.lastDate === addDays(weekStart, -1));
  const { placements, reasons } = placeSessions(input, week);
  placements.sort((first, second) => first.weekday - second.weekday);

  let weekHistory = history;
  const sessions = placements.map((placement): ScheduledSession => {
    const { day, decision } = placement;
    const choice = chooseTemplate(placement, week, weekHistory.nextFullStrength);
    const status = getStatus(placement);
    const isStillToDo = status === 'planned' || status === 'missed';
    if (status === 'planned' && decision?.movedTo && decision.movedTo !== day.date) {
      choice.reasons.push(
        createPlanningReason('planning.moveReleased', { date: decision.movedTo }),
      );
    }
    const session: ScheduledSession = {
      ...choice,
      key: placement.key,
      day,
      weekday: day.weekday,
      decision,
      started: placement.started,
      isMovable: isStillToDo && placement.isRequired && !decision?.useRecovery,
      type: choice.template === 'recovery' ? 'recovery' : placement.type,
      date: day.date,
      status,
      placement: explainPlacement(placement, week),
    };
    if (isSessionActive(session)) weekHistory = recordStrength(weekHistory, session);
    return session;
  });
  return { ...week, sessions, reasons };
}

/** Drops the records that cannot affect the weeks `first` to `last`, so a long history costs one pass. */
function narrowInput(input: ScheduleInput, first: CalendarDate, last: CalendarDate): ScheduleInput {
  const weeks = { start: first, end: last };
  const days = {
    start: addDays(first, -Math.max(MATCH_LOOKBACK_DAYS, STRENGTH_LOOKBACK_DAYS)),
    end: addDays(last, MATCH_LOOKAHEAD_DAYS),
  };
  return {
    ...input,
    matches: input.matches.filter(({ date }) => isInRange(date, days)),
    sessions: input.sessions.filter(({ date }) => isInRange(date, days)),
    decisions: input.decisions.filter(({ weekStart }) => isInRange(weekStart, weeks)),
    weekSummaries: input.weekSummaries.filter(({ weekStart }) => isInRange(weekStart, weeks)),
  };
}

/**
 * Schedules the weeks from Monday `firstWeekStart` to Monday `lastWeekStart`. A future week depends
 * on the one before it, so scheduling starts no later than the current week.
 */
export function scheduleWeeks(
  fullInput: ScheduleInput,
  firstWeekStart: CalendarDate,
  lastWeekStart: CalendarDate,
): WeekSchedule[] {
  const currentWeekStart = getWeekStart(fullInput.today);
  const start = firstWeekStart < currentWeekStart ? firstWeekStart : currentWeekStart;
  const input = narrowInput(fullInput, start, lastWeekStart);

  const schedules: WeekSchedule[] = [];
  let history = readStrengthHistory(input.sessions, start);
  for (let weekStart = start; weekStart <= lastWeekStart; weekStart = addDays(weekStart, 7)) {
    if (weekStart === currentWeekStart) history = readStrengthHistory(input.sessions, weekStart);
    const schedule = scheduleWeek(input, weekStart, history);
    history = schedule.sessions.filter(isSessionActive).reduce(recordStrength, history);
    if (weekStart >= firstWeekStart) schedules.push(schedule);
  }
  return schedules;
}

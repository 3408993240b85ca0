import { addDays, isInRange } from '@/domain/calendar';
import type { CalendarDate, Reason, SessionSummary, WeekSummary } from '@/types/records';

import { createPlanningReason } from './reasons';
import type { WeekSchedule } from './types';

/** Matches this many days outside a week can still move its sessions. */
const DAYS_BEFORE_WEEK = 4;
const DAYS_AFTER_WEEK = 3;

function listFixtureChanges(previousDates: CalendarDate[], dates: CalendarDate[]): Reason[] {
  const addedDates = dates.filter((date) => !previousDates.includes(date));
  const removedDates = previousDates.filter((date) => !dates.includes(date));
  const [date] = addedDates;
  const [previousDate] = removedDates;
  if (date && previousDate && addedDates.length === 1 && removedDates.length === 1) {
    return [createPlanningReason('planning.gameMoved', { previousDate, date })];
  }
  return [
    ...addedDates.map((added) => createPlanningReason('planning.gameAdded', { date: added })),
    ...removedDates.map((removed) =>
      createPlanningReason('planning.gameRemoved', { date: removed }),
    ),
  ];
}

/** Recovery sessions follow their match, so their moves are not news. */
function listSessionChanges(previous: SessionSummary[], current: SessionSummary[]): Reason[] {
  const changes: Reason[] = [];
  for (const { key, type, date } of current) {
    const previousDate = previous.find((session) => session.key === key)?.date;
    if (type === 'recovery' || previousDate === date) continue;
    changes.push(
      previousDate
        ? createPlanningReason('planning.sessionMoved', { type, previousDate, date })
        : createPlanningReason('planning.sessionAdded', { type, date }),
    );
  }
  for (const { key, type, date } of previous) {
    if (type === 'recovery' || current.some((session) => session.key === key)) continue;
    changes.push(createPlanningReason('planning.sessionDropped', { type, date }));
  }
  return changes;
}

/**
 * Returns the summary to store for `week`. Where a change of fixtures has moved sessions since
 * `previous`, its `changes` name the fixtures and then the sessions; otherwise they carry over.
 */
export function summariseWeek(week: WeekSchedule, previous: WeekSummary | undefined): WeekSummary {
  const { weekStart } = week;
  const range = {
    start: addDays(weekStart, -DAYS_BEFORE_WEEK),
    end: addDays(weekStart, 6 + DAYS_AFTER_WEEK),
  };
  const nearbyDates = week.nearbyMatches.map(({ date }) => date);
  const matchDates = [...new Set(nearbyDates.filter((date) => isInRange(date, range)))];
  const sessions = week.sessions.map(({ key, type, date }) => ({ key, type, date }));
  const summary = { id: weekStart, weekStart, sessions, matchDates, changes: [] };
  if (!previous) return summary;

  const fixtureChanges = listFixtureChanges(previous.matchDates, matchDates);
  const sessionChanges = listSessionChanges(previous.sessions, sessions);
  if (sessionChanges.length === 0) return { ...summary, changes: previous.changes };
  // Without a change of fixtures the player made this move, and the earlier news is out of date.
  if (fixtureChanges.length === 0) return summary;
  return { ...summary, changes: [...fixtureChanges, ...sessionChanges] };
}

/** Returns a string that is equal for two summaries of the same sessions and matches. */
export function getSummarySignature({ sessions, matchDates }: WeekSummary): string {
  return [...sessions.map(({ key, type, date }) => `${key} ${type} ${date}`), ...matchDates].join();
}

/** Tells the causes among a summary's `changes` from their effects on sessions. */
export function isFixtureChange({ code }: Reason): boolean {
  return code.startsWith('planning.game');
}

import type { CalendarDate, Session, WeekSummary } from '@/types/records';

export interface WeekAdherence {
  weekStart: CalendarDate;
  plannedCount: number;
  doneCount: number;
  /** Sessions that are done or whose day has passed. Today's is not due until it is done. */
  dueCount: number;
}

/** Returns one entry for each summary that planned a session, oldest first. */
export function listWeekAdherence(
  weekSummaries: WeekSummary[],
  finishedSessions: Session[],
  today: CalendarDate,
): WeekAdherence[] {
  const doneKeys = new Set(finishedSessions.map(({ planKey }) => planKey));
  return weekSummaries
    .filter(({ weekStart, sessions }) => weekStart <= today && sessions.length > 0)
    .sort((first, second) => (first.weekStart < second.weekStart ? -1 : 1))
    .map(({ weekStart, sessions }) => ({
      weekStart,
      plannedCount: sessions.length,
      doneCount: sessions.filter(({ key }) => doneKeys.has(key)).length,
      dueCount: sessions.filter(({ key, date }) => doneKeys.has(key) || date < today).length,
    }));
}

/** Returns a whole percentage, or null while no session has been due. */
export function calculateAdherencePercent(weeks: WeekAdherence[]): number | null {
  const dueCount = weeks.reduce((sum, week) => sum + week.dueCount, 0);
  const doneCount = weeks.reduce((sum, week) => sum + week.doneCount, 0);
  return dueCount === 0 ? null : Math.round((100 * doneCount) / dueCount);
}

import { isPausedOn } from '@/domain/safety/pauses';
import type { TrainingPause } from '@/domain/safety/types';
import type { CalendarDate, Session, WeekSummary } from '@/types/records';

export interface WeekAdherence {
  weekStart: CalendarDate;
  plannedCount: number;
  doneCount: number;
  /** Sessions that are done or whose day has passed. Today's is not due until it is done. */
  dueCount: number;
}

/**
 * Returns one entry for each summary that planned a session, oldest first. A session that was not
 * done during one of `pauses` does not count as planned.
 */
export function listWeekAdherence(
  weekSummaries: WeekSummary[],
  finishedSessions: Session[],
  pauses: TrainingPause[],
  today: CalendarDate,
): WeekAdherence[] {
  const doneKeys = new Set(finishedSessions.map(({ planKey }) => planKey));

  return weekSummaries
    .map(({ weekStart, sessions }) => {
      const doneCount = sessions.filter(({ key }) => doneKeys.has(key)).length;
      const openSessions = sessions.filter(
        ({ key, date }) => !doneKeys.has(key) && !isPausedOn(date, pauses),
      );
      return {
        weekStart,
        plannedCount: doneCount + openSessions.length,
        doneCount,
        dueCount: doneCount + openSessions.filter(({ date }) => date < today).length,
      };
    })
    .filter(({ weekStart, plannedCount }) => weekStart <= today && plannedCount > 0)
    .sort((first, second) => (first.weekStart < second.weekStart ? -1 : 1));
}

/** Returns a whole percentage, or null while no session has been due. */
export function calculateAdherencePercent(weeks: WeekAdherence[]): number | null {
  const dueCount = weeks.reduce((sum, week) => sum + week.dueCount, 0);
  const doneCount = weeks.reduce((sum, week) => sum + week.doneCount, 0);
  return dueCount === 0 ? null : Math.round((100 * doneCount) / dueCount);
}

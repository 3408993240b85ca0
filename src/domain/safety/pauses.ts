import { toCalendarDate } from '@/domain/calendar';
import type { CalendarDate, IllnessReport, Instant, PainReport } from '@/types/records';

import type { HeadInjuryCase } from './headInjury/types';
import { getPauseEnd, isHeadCold } from './illness';
import { getPainSeverity } from './pain';
import type { TrainingPause } from './types';

function createPause(start: Instant, end: Instant | null): TrainingPause {
  return {
    start: toCalendarDate(new Date(start)),
    end: end === null ? null : toCalendarDate(new Date(end)),
  };
}

export function listPauses(
  cases: HeadInjuryCase[],
  painReports: PainReport[],
  illnessReports: IllnessReport[],
): TrainingPause[] {
  return [
    ...cases.map(({ injuryDate, closure }) => ({ start: injuryDate, end: closure?.date ?? null })),
    ...painReports
      .filter((report) => getPainSeverity(report) === 'emergency')
      .map((report) => createPause(report.reportedAt, report.assessedAt)),
    ...illnessReports
      .filter((report) => !isHeadCold(report))
      .map((report) => createPause(report.reportedAt, getPauseEnd(report))),
  ];
}

/** Returns true where training was locked for any part of `date`. */
export function isPausedOn(date: CalendarDate, pauses: TrainingPause[]): boolean {
  return pauses.some(({ start, end }) => start <= date && (end === null || date <= end));
}

/** Leaves out the first and last day of a pause, on which the player may still have played. */
export function isPausedAllDay(date: CalendarDate, pauses: TrainingPause[]): boolean {
  return pauses.some(({ start, end }) => start < date && (end === null || date < end));
}

import { getWeekStart } from '@/domain/calendar';
import { estimateSessionMinutes } from '@/domain/programme/sessionDuration';
import type { CalendarDate, Season } from '@/types/records';
import { groupConsecutive } from '@/utils/groupConsecutive';

import { buildWeekSessions, type BuiltWeekSession } from './buildWeekSessions';
import { listRamps } from './ramps';
import { scheduleWeeks } from './scheduleWeeks';
import type { Match, PlanInput, SeasonWeek, WeekKind } from './types';

/** One week of the season at a glance. */
export interface WeekOverview extends SeasonWeek {
  weekStart: CalendarDate;
  kind: WeekKind;
  matches: Match[];
  /** Recovery sessions are left out of the counts. */
  sessionCount: number;
  doneCount: number;
  minutes: number;
}

function getMinutes({ template, slots, started }: BuiltWeekSession): number {
  return started?.minutes ?? estimateSessionMinutes(template, slots);
}

/** Returns every week from the start of pre-season to the end of `season`. Past weeks are as they were planned. */
export function planSeason(input: PlanInput, season: Season): WeekOverview[] {
  const ramps = listRamps(input);
  const schedules = scheduleWeeks(
    input,
    getWeekStart(season.preseasonStart),
    getWeekStart(season.seasonEnd),
  );
  return schedules.map((week) => {
    const sessions = buildWeekSessions(input, week, ramps).filter(
      ({ type }) => type !== 'recovery',
    );
    return {
      season: week.season,
      period: week.period,
      phase: week.phase,
      weekNumber: week.weekNumber,
      weekCount: week.weekCount,
      weekStart: week.weekStart,
      kind: week.kind,
      matches: week.days.flatMap((day) => day.matches),
      sessionCount: sessions.length,
      doneCount: sessions.filter(({ status }) => status === 'done').length,
      minutes: sessions.reduce((sum, session) => sum + getMinutes(session), 0),
    };
  });
}

interface PhaseBlock {
  phase: WeekOverview['phase'];
  weeks: WeekOverview[];
}

/** Groups consecutive `weeks` of the same phase. */
export function groupByPhase(weeks: WeekOverview[]): PhaseBlock[] {
  return groupConsecutive(weeks, ({ phase }) => phase).map(({ key, items }) => ({
    phase: key,
    weeks: items,
  }));
}

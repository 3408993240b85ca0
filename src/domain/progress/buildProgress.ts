import { getWeekStart } from '@/domain/calendar';
import { findLastBegunSeason } from '@/domain/planning/seasonWeeks';
import { buildLiftHistory } from '@/domain/progression/liftHistory';
import { findCurrentOneRm, type OneRmFigure } from '@/domain/progression/oneRm';
import { findPersonalRecords, type PersonalRecord } from '@/domain/progression/personalRecords';
import {
  buildOneRmSeries,
  compareWithSeasonStart,
  type OneRmSeries,
  type StrengthChange,
} from '@/domain/progression/strengthTrend';
import { isPausedAllDay } from '@/domain/safety/pauses';
import type { TrainingPause } from '@/domain/safety/types';
import { attachSets, type SessionWithSets } from '@/domain/session/sessionHistory';
import type { CalendarDate, CheckIn, OneRm, Session, SetLog } from '@/types/records';

import { calculateAdherencePercent, listWeekAdherence, type WeekAdherence } from './adherence';
import { inferMissingSummaries, type MissingWeeksInput } from './missingWeeks';
import { buildReadinessTrends, type ReadinessMetric, type ReadinessTrend } from './readinessTrends';

const RECENT_SESSION_COUNT = 3;

export interface ProgressInput extends MissingWeeksInput {
  age: number;
  pauses: TrainingPause[];
  sessions: Session[];
  sets: SetLog[];
  oneRms: OneRm[];
  checkIns: CheckIn[];
}

export interface LiftProgress extends OneRmSeries {
  current: OneRmFigure | null;
  seasonChange: StrengthChange | null;
}

/** Counted from the first week of the latest pre-season to have begun; before any has, from the start. */
export interface SeasonTotals {
  sessionCount: number;
  adherencePercent: number | null;
  matchCount: number;
}

export interface Progress {
  totals: SeasonTotals;
  lifts: LiftProgress[];
  records: PersonalRecord[];
  weeks: WeekAdherence[];
  readiness: Record<ReadinessMetric, ReadinessTrend>;
  checkInCount: number;
  matchDates: CalendarDate[];
  /** Newest first. */
  recentSessions: SessionWithSets[];
}

/** Derives everything that the Progress tab shows from the player's whole history. */
export function buildProgress(input: ProgressInput): Progress {
  const { pauses, today, age, profile } = input;
  const season = findLastBegunSeason(input.seasons, today);
  const matchDates = input.matches
    .map(({ date }) => date)
    .filter((date) => !isPausedAllDay(date, pauses));
  // One-rep maxes and records need a load, and most sets have none.
  const history = buildLiftHistory({ ...input, sets: input.sets.filter(({ kg }) => kg) });
  const context = { history, today, age, oneRmMode: profile.oneRmMode };

  const finishedSessions = input.sessions
    .filter(({ finishedAt }) => finishedAt !== null)
    .sort((first, second) => (first.startedAt > second.startedAt ? -1 : 1));
  const firstWeekStart = season ? getWeekStart(season.preseasonStart) : '';
  const seasonSummaries = [
    ...input.weekSummaries.filter(({ weekStart }) => weekStart >= firstWeekStart),
    ...inferMissingSummaries(input, firstWeekStart),
  ];
  const weeks = listWeekAdherence(seasonSummaries, finishedSessions, pauses, today);

  return {
    totals: {
      sessionCount: finishedSessions.filter(({ date }) => date >= firstWeekStart).length,
      adherencePercent: calculateAdherencePercent(weeks),
      matchCount: matchDates.filter((date) => date >= firstWeekStart && date < today).length,
    },
    lifts: buildOneRmSeries(history).map((series) => ({
      ...series,
      current: findCurrentOneRm(series.exerciseId, context),
      seasonChange: season && compareWithSeasonStart(series, season.seasonStart, context),
    })),
    records: findPersonalRecords(history),
    weeks,
    readiness: buildReadinessTrends(input.checkIns, today),
    checkInCount: input.checkIns.length,
    matchDates,
    recentSessions: attachSets(finishedSessions.slice(0, RECENT_SESSION_COUNT), input.sets),
  };
}

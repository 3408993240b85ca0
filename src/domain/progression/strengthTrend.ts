import { addDays } from '@/domain/calendar';
import { findExercise } from '@/domain/programme/catalogue';
import type { CalendarDate } from '@/types/records';

import {
  ESTIMATE_WINDOW_DAYS,
  estimateResultOneRm,
  findCurrentOneRm,
  type OneRmFigure,
  toOneRmFigure,
} from './oneRm';
import type { LiftHistory, OneRmContext } from './types';

export interface OneRmSeries {
  exerciseId: string;
  /** At least one, oldest first, one a day. */
  points: OneRmFigure[];
}

export interface StrengthChange {
  startKg: number;
  currentKg: number;
  /** Rounded to a whole number; negative for a loss. */
  changePercent: number;
}

/** Returns one figure a day for `exerciseId`. An entered figure replaces that day's estimate. */
function listOneRmPoints(history: LiftHistory, exerciseId: string): OneRmFigure[] {
  const pointsByDate = new Map<CalendarDate, OneRmFigure>();
  for (const result of history.results.get(exerciseId) ?? []) {
    const figure = estimateResultOneRm(result);
    if (figure && figure.kg > (pointsByDate.get(figure.date)?.kg ?? 0)) {
      pointsByDate.set(figure.date, figure);
    }
  }
  for (const entry of history.enteredOneRms.get(exerciseId) ?? []) {
    const figure = toOneRmFigure(entry);
    pointsByDate.set(figure.date, figure);
  }
  return [...pointsByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns a series for each lift that has a one-rep max, the most trained first. */
export function buildOneRmSeries(history: LiftHistory): OneRmSeries[] {
  const exerciseIds = new Set([...history.enteredOneRms.keys(), ...history.results.keys()]);
  return [...exerciseIds]
    .filter((exerciseId) => findExercise(exerciseId)?.progression === 'load')
    .map((exerciseId) => ({ exerciseId, points: listOneRmPoints(history, exerciseId) }))
    .filter((series) => series.points.length > 0)
    .sort((first, second) => second.points.length - first.points.length);
}

/** The best of the 12 weeks up to `seasonStart`; for a player who joined later, their first figure. */
function findStartPoint(points: OneRmFigure[], seasonStart: CalendarDate): OneRmFigure | undefined {
  const windowStart = addDays(seasonStart, -ESTIMATE_WINDOW_DAYS);
  const preseasonPoints = points.filter(({ date }) => date >= windowStart && date <= seasonStart);
  if (preseasonPoints.length === 0) return points.find(({ date }) => date > seasonStart);
  return preseasonPoints.reduce((best, point) => (point.kg > best.kg ? point : best));
}

/** Returns null until the season has started and the lift has a figure later than its starting one. */
export function compareWithSeasonStart(
  { exerciseId, points }: OneRmSeries,
  seasonStart: CalendarDate,
  context: OneRmContext,
): StrengthChange | null {
  if (context.today < seasonStart) return null;
  const start = findStartPoint(points, seasonStart);
  const current = findCurrentOneRm(exerciseId, context);
  if (!start || !current || start === points.at(-1)) return null;
  return {
    startKg: start.kg,
    currentKg: current.kg,
    changePercent: Math.round((current.kg / start.kg - 1) * 100),
  };
}

import { addDays, countDaysBetween, getWeekStart, isInRange } from '@/domain/calendar';
import type { Phase } from '@/domain/programme/types';
import { hasSeasonBegun, sortSeasons } from '@/domain/seasons/seasonList';
import type { CalendarDate, Season } from '@/types/records';

import type { SeasonWeek } from './types';

const FULL_PRESEASON_WEEKS = 6;
const FINAL_PRESEASON_WEEKS = 2;
const MIN_EARLY_PRESEASON_WEEKS = 2;

/**
 * Returns the season that governs the days `start` to `end`: the latest to have begun that is not
 * over, else the next to begin, else the last to have ended.
 */
export function findSeason(
  seasons: Season[],
  start: CalendarDate,
  end: CalendarDate = start,
): Season | null {
  const latestFirst = sortSeasons(seasons);
  const unfinished = latestFirst.filter((season) => season.seasonEnd >= start);
  return findLastBegunSeason(unfinished, end) ?? unfinished.at(-1) ?? latestFirst[0] ?? null;
}

/** Returns the latest season whose pre-season has begun by `date`. */
export function findLastBegunSeason(seasons: Season[], date: CalendarDate): Season | null {
  return sortSeasons(seasons).find((season) => hasSeasonBegun(season, date)) ?? null;
}

export function hasShortPreseason(season: Season): boolean {
  return countDaysBetween(season.preseasonStart, season.seasonStart) < FULL_PRESEASON_WEEKS * 7;
}

/** Returns the number of Mondays from the week of `start` to the week of `end`. */
function countWeeksBetween(start: CalendarDate, end: CalendarDate): number {
  return countDaysBetween(getWeekStart(start), getWeekStart(end)) / 7;
}

function getPreseasonPhase(season: Season, weekIndex: number, weekCount: number): Phase {
  const buildingWeekCount = weekCount - FINAL_PRESEASON_WEEKS;
  if (weekIndex < Math.max(MIN_EARLY_PRESEASON_WEEKS, buildingWeekCount / 2)) {
    return 'earlyPreseason';
  }
  // A short pre-season builds no base for the heavy triples of the last fortnight.
  if (weekIndex < buildingWeekCount || hasShortPreseason(season)) return 'laterPreseason';
  return 'finalPreseason';
}

function getInSeasonPhase(weekIndex: number, weekCount: number): Phase {
  const elapsedFraction = weekIndex / weekCount;
  if (elapsedFraction < 0.5) return 'firstHalf';
  return elapsedFraction < 0.75 ? 'thirdQuarter' : 'lastQuarter';
}

/** Locates the week of `weekStart` in `season`. A week that holds any day of a period belongs to it. */
export function getSeasonWeek(
  season: Season,
  weekStart: CalendarDate,
  seasons: Season[] = [season],
): SeasonWeek {
  const weekEnd = addDays(weekStart, 6);
  if (weekEnd < season.preseasonStart || weekStart > season.seasonEnd) {
    // Between two of `seasons`, `season` is the coming one, and the weeks count from the one before.
    const { seasonEnd } = findLastBegunSeason(seasons, weekStart) ?? season;
    const weekNumber = Math.max(1, countWeeksBetween(seasonEnd, weekStart));
    return { season, period: 'offSeason', phase: 'offSeason', weekNumber, weekCount: 0 };
  }
  if (weekEnd < season.seasonStart) {
    const weekIndex = countWeeksBetween(season.preseasonStart, weekStart);
    const weekCount = countWeeksBetween(season.preseasonStart, season.seasonStart);
    const phase = getPreseasonPhase(season, weekIndex, weekCount);
    return { season, period: 'preseason', phase, weekNumber: weekIndex + 1, weekCount };
  }
  const weekIndex = countWeeksBetween(season.seasonStart, weekStart);
  const weekCount = countWeeksBetween(season.seasonStart, season.seasonEnd) + 1;
  const phase = getInSeasonPhase(weekIndex, weekCount);
  return { season, period: 'inSeason', phase, weekNumber: weekIndex + 1, weekCount };
}

/** A stretch of the year in which the season is not running, and the date that ends or ended it. */
interface SeasonPause {
  kind: 'beforePreseason' | 'beforeSeason' | 'break' | 'over';
  date: CalendarDate;
}

/** Returns null on a day when `season` is running. */
export function findSeasonPause(season: Season, today: CalendarDate): SeasonPause | null {
  if (today > season.seasonEnd) return { kind: 'over', date: season.seasonEnd };
  if (today < season.preseasonStart)
    return { kind: 'beforePreseason', date: season.preseasonStart };
  const currentBreak = season.breaks.find((range) => isInRange(today, range));
  if (currentBreak) return { kind: 'break', date: currentBreak.end };
  return today < season.seasonStart ? { kind: 'beforeSeason', date: season.seasonStart } : null;
}

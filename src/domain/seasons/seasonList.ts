import type { CalendarDate, DateRange, Season } from '@/types/records';

import type { SeasonSettings } from './seasonDefaults';

/** Returns `seasons`, latest first. */
export function sortSeasons(seasons: Season[]): Season[] {
  return [...seasons].sort((first, second) => (first.seasonStart > second.seasonStart ? -1 : 1));
}

/** Returns the days from the start of pre-season to the last game. */
export function getSeasonRange(season: SeasonSettings): DateRange {
  return { start: season.preseasonStart, end: season.seasonEnd };
}

export function hasSeasonBegun(season: Season, today: CalendarDate): boolean {
  return season.preseasonStart <= today;
}

/** Returns `2026–27`, or `2027` for a season within one year. */
export function formatSeasonYears({ seasonStart, seasonEnd }: SeasonSettings): string {
  const startYear = seasonStart.slice(0, 4);
  return seasonEnd.startsWith(startYear) ? startYear : `${startYear}–${seasonEnd.slice(2, 4)}`;
}

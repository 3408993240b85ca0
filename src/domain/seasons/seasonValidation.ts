import { countDaysBetween } from '@/domain/calendar';
import type { DateRange, Season } from '@/types/records';

import type { SeasonSettings } from './seasonDefaults';
import { getSeasonRange } from './seasonList';

interface SeasonProblem {
  field:
    | 'preseasonStart'
    | 'seasonEnd'
    | 'unavailableWeekdays'
    | `breaks.${number}.start`
    | `breaks.${number}.end`;
  code:
    | 'preseasonAfterStart'
    | 'preseasonTooLong'
    | 'endBeforeStart'
    | 'seasonTooLong'
    | 'overlapsEarlierSeason'
    | 'overlapsLaterSeason'
    | 'breakEndBeforeStart'
    | 'breakOutsideSeason'
    | 'breaksOverlap'
    | 'noDayAvailable';
}

const MAX_PRESEASON_DAY_COUNT = 183;
const MAX_SEASON_DAY_COUNT = 364;

function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}

function findDateProblems(season: SeasonSettings): SeasonProblem[] {
  const problems: SeasonProblem[] = [];
  const preseasonDayCount = countDaysBetween(season.preseasonStart, season.seasonStart);
  const seasonDayCount = countDaysBetween(season.seasonStart, season.seasonEnd);
  if (preseasonDayCount < 0) {
    problems.push({ field: 'preseasonStart', code: 'preseasonAfterStart' });
  }
  if (preseasonDayCount > MAX_PRESEASON_DAY_COUNT) {
    problems.push({ field: 'preseasonStart', code: 'preseasonTooLong' });
  }
  if (seasonDayCount <= 0) {
    problems.push({ field: 'seasonEnd', code: 'endBeforeStart' });
  }
  if (seasonDayCount > MAX_SEASON_DAY_COUNT) {
    problems.push({ field: 'seasonEnd', code: 'seasonTooLong' });
  }
  return problems;
}

function findOverlapProblems(season: SeasonSettings, otherSeasons: Season[]): SeasonProblem[] {
  return otherSeasons
    .filter((other) => doRangesOverlap(getSeasonRange(season), getSeasonRange(other)))
    .map((other) =>
      other.seasonStart <= season.seasonStart
        ? { field: 'preseasonStart', code: 'overlapsEarlierSeason' }
        : { field: 'seasonEnd', code: 'overlapsLaterSeason' },
    );
}

function findBreakProblems(season: SeasonSettings): SeasonProblem[] {
  return season.breaks.flatMap((range, index): SeasonProblem[] => {
    if (range.end < range.start) {
      return [{ field: `breaks.${index}.end`, code: 'breakEndBeforeStart' }];
    }
    if (!doRangesOverlap(range, getSeasonRange(season))) {
      return [{ field: `breaks.${index}.start`, code: 'breakOutsideSeason' }];
    }
    if (season.breaks.slice(0, index).some((earlier) => doRangesOverlap(range, earlier))) {
      return [{ field: `breaks.${index}.start`, code: 'breaksOverlap' }];
    }
    return [];
  });
}

/** Returns each reason why `season` cannot be saved beside `otherSeasons`, with the field to show it at. */
export function validateSeason(season: SeasonSettings, otherSeasons: Season[]): SeasonProblem[] {
  const dateProblems = findDateProblems(season);
  // Breaks and overlaps cannot be judged against a season whose own dates are wrong.
  const problems =
    dateProblems.length > 0
      ? dateProblems
      : [...findOverlapProblems(season, otherSeasons), ...findBreakProblems(season)];
  if (season.unavailableWeekdays.length === 7) {
    problems.push({ field: 'unavailableWeekdays', code: 'noDayAvailable' });
  }
  return problems;
}

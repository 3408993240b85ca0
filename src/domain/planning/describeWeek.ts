import { fromDayNumber, isInRange, toDayNumber, WEEKDAYS } from '@/domain/calendar';
import { getSeasonRange } from '@/domain/seasons/seasonList';
import type { CalendarDate } from '@/types/records';

import { getWeekDecisionId } from './decisions';
import { WEEK_OVERRIDE_KEYS } from './reasons';
import { findSeason, getSeasonWeek } from './seasonWeeks';
import type { PlanningDay, PlanningWeek, ScheduleInput, SeasonWeek, WeekKind } from './types';

const TWO_GAME_GAP_DAYS = 4;
/** A week with this many days inside a break is a break week. */
const BREAK_WEEK_DAYS = 4;

/** Days before a week's Monday whose matches matter: two earlier two-game weeks and their gap. */
export const MATCH_LOOKBACK_DAYS = 14 + TWO_GAME_GAP_DAYS;
/** Days after a week's Monday whose matches matter: a big game seven days after its Sunday. */
export const MATCH_LOOKAHEAD_DAYS = 13;

/** `matchOffsets` and `weekOffset` are days from the Monday being planned. */
function isTwoGameWeek(matchOffsets: number[], weekOffset: number): boolean {
  return matchOffsets.some((offset, index) => {
    const previousOffset = matchOffsets[index - 1] ?? -Infinity;
    const isInWeek = offset >= weekOffset && offset < weekOffset + 7;
    return isInWeek && offset - previousOffset <= TWO_GAME_GAP_DAYS;
  });
}

function getWeekKind(
  days: PlanningDay[],
  period: SeasonWeek['period'],
  hasTwoGames: boolean,
): WeekKind {
  if (hasTwoGames) return 'twoGame';
  if (days.filter((day) => day.isInBreak).length >= BREAK_WEEK_DAYS) return 'break';
  if (days.some((day) => day.matches.length > 0)) return 'match';
  return period === 'inSeason' ? 'bye' : period;
}

/**
 * Returns the fixed facts of the week of `weekStart`: matches, club nights, breaks and phase.
 * `followsStrength` says whether the previous Sunday has strength work.
 */
export function describeWeek(
  input: ScheduleInput,
  weekStart: CalendarDate,
  followsStrength: boolean,
): PlanningWeek {
  const monday = toDayNumber(weekStart);
  const season = findSeason(input.seasons, weekStart, fromDayNumber(monday + 6));
  if (!season) throw new Error('input.seasons must hold at least one season.');

  const decisionId = getWeekDecisionId(weekStart);
  const overrides = input.decisions.find(({ id }) => id === decisionId)?.overrides ?? [];
  const breaks = overrides.includes(WEEK_OVERRIDE_KEYS.break) ? [] : season.breaks;
  const hasExtraRecovery =
    input.profile.over35 && !overrides.includes(WEEK_OVERRIDE_KEYS.extraRecovery);
  const seasonRange = getSeasonRange(season);

  const matchRange = {
    start: fromDayNumber(monday - MATCH_LOOKBACK_DAYS),
    end: fromDayNumber(monday + MATCH_LOOKAHEAD_DAYS),
  };
  const nearbyMatches = input.matches.filter((match) => isInRange(match.date, matchRange));
  const matchOffsets = nearbyMatches.map((match) => toDayNumber(match.date) - monday);

  const days = WEEKDAYS.map((weekday): PlanningDay => {
    const date = fromDayNumber(monday + weekday);
    const daysSinceMatch = weekday - Math.max(...matchOffsets.filter((offset) => offset < weekday));
    const clubNight = season.trainingNights.find((night) => night.weekday === weekday);
    return {
      date,
      weekday,
      matches: nearbyMatches.filter((match) => match.date === date),
      clubNight: clubNight && isInRange(date, seasonRange) ? clubNight : null,
      isPast: date < input.today,
      isInBreak: breaks.some((range) => isInRange(date, range)),
      isUnavailable: season.unavailableWeekdays.includes(weekday),
      daysSinceMatch,
      daysToMatch: Math.min(...matchOffsets.filter((offset) => offset > weekday)) - weekday,
      needsExtraRecovery: hasExtraRecovery && daysSinceMatch === 2,
      followsStrength: followsStrength && weekday === 0,
    };
  });

  const seasonWeek = getSeasonWeek(season, weekStart, input.seasons);
  const hasTwoGames =
    isTwoGameWeek(matchOffsets, 0) && !overrides.includes(WEEK_OVERRIDE_KEYS.twoGameWeek);
  const kind = getWeekKind(days, seasonWeek.period, hasTwoGames);
  return {
    ...seasonWeek,
    phase: kind === 'break' ? 'break' : seasonWeek.phase,
    weekStart,
    kind,
    days,
    nearbyMatches,
    isInTwoGameRun:
      hasTwoGames && isTwoGameWeek(matchOffsets, -7) && isTwoGameWeek(matchOffsets, -14),
    overrides,
  };
}

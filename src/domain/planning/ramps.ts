import { addDays, countDaysBetween, getWeekStart } from '@/domain/calendar';
import { isPausedAllDay } from '@/domain/safety/pauses';
import type { CalendarDate } from '@/types/records';

import { getWeekDecisionId } from './decisions';
import { WEEK_OVERRIDE_KEYS } from './reasons';
import { hasShortPreseason } from './seasonWeeks';
import type { PlanInput } from './types';

/** The share of sets in each week of a ramp, before the full dose. */
const RAMP_FACTORS = [0.6, 0.8];
const RAMP_DAYS = RAMP_FACTORS.length * 7;
const INACTIVITY_DAYS = 14;

export interface Ramp {
  start: CalendarDate;
  code: 'planning.shortPreseasonRamp' | 'planning.headInjuryRamp' | 'planning.inactivityRamp';
}

/**
 * Returns the day on which the player came back from 14 days with no session or match, if that ramp
 * is still running. It is today for as long as the gap lasts.
 */
function findReturnFromInactivity(input: PlanInput): CalendarDate | null {
  const { today, sessions, matches, safety } = input;
  const lastExpiredStart = addDays(today, -RAMP_DAYS);
  if (!sessions.some(({ date }) => date <= lastExpiredStart)) return null;

  // A match before this day is too early to shorten the gap below `INACTIVITY_DAYS`.
  const firstMatchDate = addDays(lastExpiredStart, -INACTIVITY_DAYS);
  const playedMatches = matches.filter(
    ({ date }) => date >= firstMatchDate && date < today && !isPausedAllDay(date, safety.pauses),
  );
  let lastEarlierDate = '';
  let firstRecentDate = today;
  for (const { date } of [...sessions, ...playedMatches]) {
    if (date <= lastExpiredStart) {
      if (date > lastEarlierDate) lastEarlierDate = date;
    } else if (date < firstRecentDate) {
      firstRecentDate = date;
    }
  }
  const inactiveDayCount = countDaysBetween(lastEarlierDate, firstRecentDate) - 1;
  return inactiveDayCount >= INACTIVITY_DAYS ? firstRecentDate : null;
}

/** Returns every ramp that may cut a session. Of two with the same factor, the first gives the reason. */
export function listRamps(input: PlanInput): Ramp[] {
  const ramps = [
    ...input.safety.returnDates.map((start): Ramp => ({ start, code: 'planning.headInjuryRamp' })),
    ...input.seasons.filter(hasShortPreseason).map((season): Ramp => ({
      start: season.preseasonStart,
      code: 'planning.shortPreseasonRamp',
    })),
  ];
  const returnDate = findReturnFromInactivity(input);
  return returnDate ? [...ramps, { start: returnDate, code: 'planning.inactivityRamp' }] : ramps;
}

/** Returns the share of sets that `ramp` leaves on `date`: 1 before and after it. */
export function getRampFactor(ramp: Ramp, date: CalendarDate): number {
  return RAMP_FACTORS[Math.floor(countDaysBetween(ramp.start, date) / 7)] ?? 1;
}

/** Returns true if a ramp runs on `date`, and the player has not overridden it for that week. */
export function isRampingOn(
  input: PlanInput,
  date: CalendarDate,
  ramps = listRamps(input),
): boolean {
  const decisionId = getWeekDecisionId(getWeekStart(date));
  const decision = input.decisions.find(({ id }) => id === decisionId);
  if (decision?.overrides.includes(WEEK_OVERRIDE_KEYS.ramp)) return false;
  return ramps.some((ramp) => getRampFactor(ramp, date) < 1);
}

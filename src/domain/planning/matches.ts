import { toLocalInstant, toTimeOfDay } from '@/domain/calendar';
import type { FixtureEntry } from '@/domain/fixtures/fixtureList';
import { MATCH_WARM_UP_LEAD_MINUTES } from '@/domain/programme/matchWarmUp';
import type { CalendarDate, TimeOfDay } from '@/types/records';

import type { Match } from './types';

/** Returns the scheduled games among `entries` that the player has not marked missing. */
export function listMatches(entries: FixtureEntry[]): Match[] {
  return entries
    .filter(({ fixture, isMissing }) => fixture.status === 'scheduled' && !isMissing)
    .map(({ fixture, team, isBig }) => ({
      id: fixture.id,
      date: fixture.date,
      kickoffTime: fixture.kickoffTime,
      opponent: fixture.opponent,
      home: fixture.home,
      importance: isBig ? 'big' : 'normal',
      teamName: team?.name ?? null,
    }));
}

/** The kick-off times that the player has set for the games of one day. */
export interface KickoffOverrides {
  date: CalendarDate;
  timesByMatchId: Record<string, TimeOfDay>;
}

/** A match that has since moved to another day keeps its own time. */
export function applyKickoffOverrides(
  matches: Match[],
  overrides: KickoffOverrides | null,
): Match[] {
  return matches.map((match) => {
    const kickoffTime =
      overrides?.date === match.date ? overrides.timesByMatchId[match.id] : undefined;
    return kickoffTime ? { ...match, kickoffTime } : match;
  });
}

/** Returns the first of the sorted `matches` that is later than `date`. */
export function findNextMatch(matches: Match[], date: CalendarDate): Match | null {
  return matches.find((match) => match.date > date) ?? null;
}

/** Returns null while the kick-off is unknown. */
export function getWarmUpStartTime({ date, kickoffTime }: Match): TimeOfDay | null {
  if (kickoffTime === null) return null;
  const kickoff = toLocalInstant(date, kickoffTime);
  return toTimeOfDay(new Date(kickoff.getTime() - MATCH_WARM_UP_LEAD_MINUTES * 60_000));
}

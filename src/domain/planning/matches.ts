import type { FixtureEntry } from '@/domain/fixtures/fixtureList';
import type { CalendarDate } from '@/types/records';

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

/** Returns the first of the sorted `matches` that is later than `date`. */
export function findNextMatch(matches: Match[], date: CalendarDate): Match | null {
  return matches.find((match) => match.date > date) ?? null;
}

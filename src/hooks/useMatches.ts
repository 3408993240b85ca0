import { listFixtureEntries } from '@/domain/fixtures/fixtureList';
import { listMatches } from '@/domain/planning/matches';
import type { Match } from '@/domain/planning/types';
import type { Availability, Fixture } from '@/types/records';
import { memoizeLastCall } from '@/utils/memoizeLastCall';

import { useRecords } from './useRecords';
import { useTeams, type TeamWithFixtures } from './useTeams';

const selectMatches = memoizeLastCall(
  (teams: TeamWithFixtures[], extraFixtures: Fixture[], availability: Availability[]) =>
    listMatches(listFixtureEntries({ teams, extraFixtures, availability })),
);

/** Returns the games that the player is playing, in order of kick-off. */
export function useMatches(): Match[] {
  return selectMatches(useTeams(), useRecords('extraFixtures'), useRecords('availability'));
}

import { useMemo } from 'react';

import { type FixtureEntry, listFixtureEntries } from '@/domain/fixtures/fixtureList';

import { useRecords } from './useRecords';
import { useTeams } from './useTeams';

/** Returns every team fixture and extra game of the player, in order of kick-off. */
export function useFixtureEntries(): FixtureEntry[] {
  const teams = useTeams();
  const extraFixtures = useRecords('extraFixtures');
  const availability = useRecords('availability');
  return useMemo(
    () => listFixtureEntries({ teams, extraFixtures, availability }),
    [teams, extraFixtures, availability],
  );
}

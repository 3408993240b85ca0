import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type FixtureEntry, toAvailability } from '@/domain/fixtures/fixtureList';
import { deleteTeamFixture, putTeamFixture } from '@/services/api/teams';
import type { Fixture } from '@/types/records';

import { useRecordActions } from './useRecords';
import { useSyncedMutation } from './useSyncedMutation';

interface FixtureWrite {
  /** Null for an extra game, which is written on the phone and needs no connection. */
  teamId: string | null;
  fixture: Fixture;
}

interface FixtureMarks {
  setMissing(entry: FixtureEntry, isMissing: boolean): void;
  setBig(entry: FixtureEntry, isBig: boolean): void;
}

function useFixtureMutation(
  writeTeamFixture: (teamId: string, fixture: Fixture) => Promise<void>,
  writeExtraFixture: (fixture: Fixture) => void,
): UseMutationResult<void, Error, FixtureWrite> {
  const teamMutation = useSyncedMutation(({ teamId, fixture }: FixtureWrite & { teamId: string }) =>
    writeTeamFixture(teamId, fixture),
  );
  return useMutation({
    mutationFn: async ({ teamId, fixture }: FixtureWrite) =>
      teamId === null ? writeExtraFixture(fixture) : teamMutation.mutateAsync({ teamId, fixture }),
  });
}

export function useSaveFixture(): UseMutationResult<void, Error, FixtureWrite> {
  const { saveRecord } = useRecordActions();
  return useFixtureMutation(putTeamFixture, (fixture) => saveRecord('extraFixtures', fixture));
}

export function useDeleteFixture(): UseMutationResult<void, Error, FixtureWrite> {
  const { deleteRecord } = useRecordActions();
  return useFixtureMutation(
    (teamId, fixture) => deleteTeamFixture(teamId, fixture.id),
    (fixture) => deleteRecord('extraFixtures', fixture),
  );
}

/** Returns the marks that apply to this player alone. They need no connection. */
export function useFixtureMarks(): FixtureMarks {
  const { saveRecord } = useRecordActions();
  return {
    setMissing: (entry, isMissing) =>
      saveRecord('availability', toAvailability({ ...entry, isMissing })),
    setBig: (entry, isBig) =>
      // An extra game is the player's own, so its form and this mark must edit the same value.
      entry.team === null
        ? saveRecord('extraFixtures', { ...entry.fixture, importance: isBig ? 'big' : 'normal' })
        : saveRecord('availability', toAvailability({ ...entry, isBig })),
  };
}

import { useStore } from 'zustand';

import type { TeamRow } from '@/store/player/openPlayerStore';
import type { Fixture, Team } from '@/types/records';
import { memoizeLastCall } from '@/utils/memoizeLastCall';

import { useSignedInPlayer } from './useSignedInPlayer';

export interface TeamWithFixtures {
  team: Team;
  fixtures: Fixture[];
}

function getFullName({ team }: TeamWithFixtures): string {
  return `${team.clubName} ${team.name}`;
}

const listTeams = memoizeLastCall((rows: Record<string, TeamRow>): TeamWithFixtures[] =>
  Object.values(rows).sort((first, second) =>
    getFullName(first).localeCompare(getFullName(second)),
  ),
);

/** Returns the player's teams as last synced, by club and team name. */
export function useTeams(): TeamWithFixtures[] {
  return listTeams(useStore(useSignedInPlayer().store.teams.state));
}

import { selectTeams, type TeamWithFixtures } from '@/store/player/playerSelectors';
import type { Team } from '@/types/records';

import { usePlayerSelector } from '@/hooks/store/usePlayerSelector';

/** Returns the player's teams as last synced, by club and team name. */
export function useTeams(): TeamWithFixtures[] {
  return usePlayerSelector(selectTeams);
}

export function useOrganisedTeams(): Team[] {
  return useTeams()
    .map(({ team }) => team)
    .filter((team) => team.isOrganiser);
}

import { selectTeams, type TeamWithFixtures } from '@/store/player/playerSelectors';

import { usePlayerSelector } from './usePlayerSelector';

/** Returns the player's teams as last synced, by club and team name. */
export function useTeams(): TeamWithFixtures[] {
  return usePlayerSelector(selectTeams);
}

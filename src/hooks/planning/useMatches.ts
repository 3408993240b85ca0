import type { Match } from '@/domain/planning/types';
import { selectMatches } from '@/store/player/playerSelectors';

import { usePlayerSelector } from '@/hooks/store/usePlayerSelector';

/** Returns the games that the player is playing, in order of kick-off. */
export function useMatches(): Match[] {
  return usePlayerSelector(selectMatches);
}

import { useCallback } from 'react';

import { playCue, type Cue } from '@/services/cues';
import { usePreferencesStore } from '@/store/preferencesStore';

/** Returns the function that vibrates and, unless the player has turned sound off, sounds a cue. */
export function useCue(): (cue: Cue) => void {
  const isSoundOn = usePreferencesStore((preferences) => preferences.isSoundOn);
  return useCallback((cue) => void playCue(cue, { isSoundOn }), [isSoundOn]);
}

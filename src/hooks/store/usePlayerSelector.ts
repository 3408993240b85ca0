import { useCallback, useSyncExternalStore } from 'react';

import type { PlayerStore } from '@/store/player/openPlayerStore';
import { subscribeToPlayerStore } from '@/store/player/playerSelectors';

import { useSignedInPlayer } from './useSignedInPlayer';

/** Re-renders the caller when the result of `select` changes. It must be identical for unchanged data. */
export function usePlayerSelector<Value>(select: (store: PlayerStore) => Value): Value {
  const { store } = useSignedInPlayer();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToPlayerStore(store, listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => select(store));
}

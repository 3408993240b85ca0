import { useEffect, useState } from 'react';

import type { CollectionName } from '@/store/player/collections';

import { useSignedInPlayer } from './useSignedInPlayer';

/** Loads the months of `name` that start-up skipped. */
export function useOlderMonths(name: CollectionName): void {
  const { store } = useSignedInPlayer();
  const [, setLoadError] = useState();

  useEffect(() => {
    store.records.loadPartitions(name).catch((error: unknown) =>
      // An error thrown from a state updater reaches the error boundary.
      setLoadError(() => {
        throw error;
      }),
    );
  }, [store, name]);
}

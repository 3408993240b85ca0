import { useCallback, useSyncExternalStore } from 'react';

import { LAST_SYNC_MARK } from '@/services/sync/runSync';
import { useAuthStore } from '@/store/authStore';
import type { PlayerStore } from '@/store/player/openPlayerStore';
import { selectLoadedRecords } from '@/store/player/recordSelectors';
import type { Account } from '@/types/records';

export type AppStage = 'unreadable' | 'signedOut' | 'firstSync' | 'onboarding' | 'ready';

function getAppStage(account: Account | null, store: PlayerStore | undefined): AppStage {
  if (account === null || store === undefined) return 'signedOut';
  if (account.dateOfBirth === null) return 'onboarding';
  // Before its first sync a new phone cannot know of a profile, or of a head-injury lock.
  if (store.syncMarks.getRow(LAST_SYNC_MARK) === undefined) return 'firstSync';
  const records = store.records.state.getState();
  const isSetUp =
    selectLoadedRecords(records, 'profile').length > 0 &&
    selectLoadedRecords(records, 'seasons').length > 0;
  return isSetUp ? 'ready' : 'onboarding';
}

/** Returns which route group the player belongs in. */
export function useAppStage(): AppStage {
  const isUnreadable = useAuthStore((state) => state.status === 'unreadable');
  const account = useAuthStore((state) => state.account);
  const store = useAuthStore((state) => state.player?.store);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromRecords = store?.records.state.subscribe(listener);
      const unsubscribeFromMarks = store?.syncMarks.state.subscribe(listener);
      return () => {
        unsubscribeFromRecords?.();
        unsubscribeFromMarks?.();
      };
    },
    [store],
  );
  const stage = useSyncExternalStore(subscribe, () => getAppStage(account, store));
  return isUnreadable ? 'unreadable' : stage;
}

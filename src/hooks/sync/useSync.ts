import { useCallback } from 'react';
import { useStore } from 'zustand';

import { LAST_SYNC_MARK } from '@/services/sync/runSync';
import type { SyncStatus } from '@/services/sync/SyncScheduler';
import { selectQueuedRecords } from '@/store/player/recordSelectors';

import { useSignedInPlayer } from '@/hooks/store/useSignedInPlayer';

interface Sync {
  status: SyncStatus;
  lastSyncedAt: Date | null;
  unsentCount: number;
  rejectedCount: number;
  /** Resolves, with whether it succeeded, once the phone holds the server's current data. */
  syncNow(): Promise<boolean>;
}

/** Returns `syncNow` alone, for a caller that must not re-render with the sync status. */
export function useSyncNow(): Sync['syncNow'] {
  const { sync } = useSignedInPlayer();
  return useCallback(() => sync.syncNow(), [sync]);
}

export function useSync(): Sync {
  const { store, sync } = useSignedInPlayer();
  const lastSyncTime = useStore(store.syncMarks.state, (marks) => marks[LAST_SYNC_MARK]);
  return {
    status: useStore(sync.state, (state) => state.status),
    lastSyncedAt: lastSyncTime === undefined ? null : new Date(lastSyncTime),
    unsentCount: useStore(
      store.records.state,
      (state) => selectQueuedRecords(state, 'unsent').length,
    ),
    rejectedCount: useStore(
      store.records.state,
      (state) => selectQueuedRecords(state, 'rejected').length,
    ),
    syncNow: useSyncNow(),
  };
}

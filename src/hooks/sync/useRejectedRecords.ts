import { useStore } from 'zustand';

import { discardRecord, requeueRecord } from '@/services/sync/rejectedRecords';
import { type QueuedRecord, selectQueuedRecords } from '@/store/player/recordSelectors';

import { useSignedInPlayer } from '@/hooks/store/useSignedInPlayer';

interface RejectedRecords {
  rejected: QueuedRecord[];
  retryRecord(item: QueuedRecord): void;
  discardRecord(item: QueuedRecord): void;
}

/** Returns the records that the server refused, which stay on the phone until the player acts. */
export function useRejectedRecords(): RejectedRecords {
  const { store, sync } = useSignedInPlayer();
  return {
    rejected: selectQueuedRecords(useStore(store.records.state), 'rejected'),
    retryRecord: (item) => void requeueRecord(store, item).then(() => sync.syncNow()),
    discardRecord: (item) => void discardRecord(store, item).then(() => sync.syncNow()),
  };
}

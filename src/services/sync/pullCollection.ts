import type { SyncApi, SyncRecord } from '@/services/api/sync';
import { type CollectionName, SINGLE_PARTITION } from '@/store/player/collections';
import type { PlayerStore } from '@/store/player/openPlayerStore';
import type { RecordChange } from '@/store/player/RecordStore';
import { compareStamps } from '@/store/player/storedRecord';

import { toStoredRecord } from './toStoredRecord';

function createMergeChange(remote: SyncRecord): RecordChange {
  return {
    id: remote.id,
    partition: remote.month ?? SINGLE_PARTITION,
    update(local) {
      if (local === undefined) return toStoredRecord(remote);
      const order = compareStamps(remote, local);
      // Equal stamps on a queued record mean that the response to its push was lost.
      const isRemoteKept = order > 0 || (order === 0 && local.state !== undefined);
      return isRemoteKept ? toStoredRecord(remote) : local;
    },
  };
}

/** Merges the server's changes to `name` since the stored cursor; the later write of each record wins. */
export async function pullCollection(
  store: PlayerStore,
  api: SyncApi,
  name: CollectionName,
): Promise<void> {
  const getCursor = () => store.syncMarks.getRow(name) ?? 0;
  let hasMore = true;
  while (hasMore) {
    const since = getCursor();
    const page = await api.getRecords(name, since);
    await store.records.applyChanges(name, page.records.map(createMergeChange));
    // A cursor stored before its records would skip them after a crash.
    await store.storage.flush();
    // `discardRecord` may have reset the cursor during the request.
    if (getCursor() === since) store.syncMarks.setRow(name, page.cursor);
    hasMore = page.hasMore;
  }
}

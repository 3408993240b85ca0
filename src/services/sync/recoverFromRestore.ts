import { COLLECTION_NAMES, type CollectionName } from '@/store/player/collections';
import type { PlayerStore } from '@/store/player/openPlayerStore';

import { createRequeueChange } from './rejectedRecords';

async function requeueCollection({ records }: PlayerStore, name: CollectionName): Promise<void> {
  await records.loadPartitions(name);
  const changes = Object.entries(records.state.getState().collections[name]).flatMap(
    ([partition, row]) => row.map(({ id }) => createRequeueChange(id, partition)),
  );
  await records.applyChanges(name, changes);
}

/**
 * Queues every record and resets every cursor. A server restored from a backup has lost writes that
 * it acknowledged, and reuses their versions. Resending is safe, since the later stamp still wins.
 */
export async function recoverFromRestore(store: PlayerStore): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    await requeueCollection(store, name);
    store.syncMarks.removeRow(name);
  }
  for (const [teamId, row] of Object.entries(store.teams.state.getState()))
    store.teams.setRow(teamId, { ...row, cursor: 0 });
  await store.storage.flush();
}

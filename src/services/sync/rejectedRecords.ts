import { type CollectionName, SAFETY_COLLECTION_NAMES } from '@/store/player/collections';
import type { PlayerStore } from '@/store/player/openPlayerStore';
import type { QueuedRecord } from '@/store/player/recordSelectors';
import type { RecordChange } from '@/store/player/RecordStore';

export function createRequeueChange(id: string, partition: string): RecordChange {
  return { id, partition, update: (current) => current && { ...current, state: 'unsent' } };
}

/** Puts a rejected record back in the send queue. */
export function requeueRecord(
  store: PlayerStore,
  { name, partition, record }: QueuedRecord,
): Promise<void> {
  return store.records.applyChanges(name, [createRequeueChange(record.id, partition)]);
}

/** Discarding a safety record would lift its lock without the step that ends it. */
export function isDiscardable(name: CollectionName): boolean {
  return !SAFETY_COLLECTION_NAMES.includes(name);
}

/** Drops a rejected record, and resets the cursor so that the next pull restores the server's version. */
export function discardRecord(
  store: PlayerStore,
  { name, partition, record }: QueuedRecord,
): Promise<void> {
  store.syncMarks.removeRow(name);
  return store.records.applyChanges(name, [{ id: record.id, partition, update: () => undefined }]);
}

import type { PlayerStore } from '@/store/player/openPlayerStore';
import type { QueuedRecord } from '@/store/player/recordSelectors';

/** Puts a rejected record back in the send queue. */
export function requeueRecord(
  store: PlayerStore,
  { name, partition, record }: QueuedRecord,
): Promise<void> {
  return store.records.applyChanges(name, [
    { id: record.id, partition, update: (current) => current && { ...current, state: 'unsent' } },
  ]);
}

/** Drops a rejected record, and resets the cursor so that the next pull restores the server's version. */
export function discardRecord(
  store: PlayerStore,
  { name, partition, record }: QueuedRecord,
): Promise<void> {
  store.syncMarks.removeRow(name);
  return store.records.applyChanges(name, [{ id: record.id, partition, update: () => undefined }]);
}

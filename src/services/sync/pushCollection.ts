import { toApiError } from '@/services/api/errors';
import type { PushResult, SyncApi, SyncRecord } from '@/services/api/sync';
import { type CollectionName, SINGLE_PARTITION } from '@/store/player/collections';
import type { PlayerStore } from '@/store/player/openPlayerStore';
import { type QueuedRecord, selectQueuedRecords } from '@/store/player/recordSelectors';
import type { RecordChange } from '@/store/player/RecordStore';
import { compareStamps } from '@/store/player/storedRecord';

import { toStoredRecord } from './toStoredRecord';

const MAX_BATCH_RECORDS = 500;
// A character is at most 3 bytes of UTF-8, which keeps a batch under the server's 1 MB limit.
const MAX_BATCH_CHARACTERS = 300_000;
const REJECTED: Pick<PushResult, 'status' | 'record'> = { status: 'rejected', record: null };

function splitIntoBatches(queued: QueuedRecord[]): QueuedRecord[][] {
  const batches: QueuedRecord[][] = [];
  let characterCount = 0;
  for (const item of queued) {
    const length = JSON.stringify(item).length;
    const batch = batches[batches.length - 1];
    if (
      batch &&
      batch.length < MAX_BATCH_RECORDS &&
      characterCount + length <= MAX_BATCH_CHARACTERS
    ) {
      batch.push(item);
      characterCount += length;
    } else {
      batches.push([item]);
      characterCount = length;
    }
  }
  return batches;
}

function toSyncRecord({ partition, record }: QueuedRecord): SyncRecord {
  const { id, updatedAt, deviceId, data } = record;
  return {
    id,
    updatedAt,
    deviceId,
    data,
    month: partition === SINGLE_PARTITION ? null : partition,
  };
}

function createResultChange(
  { partition, record: sent }: QueuedRecord,
  result: typeof REJECTED,
): RecordChange {
  return {
    id: sent.id,
    partition,
    update(current) {
      // An edit made while the request was in flight stays queued.
      if (current === undefined || compareStamps(current, sent) !== 0) return current;
      if (result.status === 'rejected') return { ...current, state: 'rejected' };
      return toStoredRecord(result.record ?? current);
    },
  };
}

async function sendBatch(
  api: SyncApi,
  name: CollectionName,
  batch: QueuedRecord[],
): Promise<(typeof REJECTED)[]> {
  try {
    return await api.putRecords(name, batch.map(toSyncRecord));
  } catch (error) {
    // Repeating a request that the server cannot read would block the records behind it.
    const { status } = toApiError(error);
    if (status === 413 || status === 422) return batch.map(() => REJECTED);
    throw error;
  }
}

/** Sends the unsent records of `name`, and stores the server's answer to each. */
export async function pushCollection(
  store: PlayerStore,
  api: SyncApi,
  name: CollectionName,
): Promise<void> {
  const queued = selectQueuedRecords(store.records.state.getState(), 'unsent').filter(
    (item) => item.name === name,
  );
  for (const batch of splitIntoBatches(queued)) {
    const results = await sendBatch(api, name, batch);
    const changes = batch.flatMap((item, index) => {
      const result = results[index];
      return result === undefined ? [] : [createResultChange(item, result)];
    });
    await store.records.applyChanges(name, changes);
  }
}

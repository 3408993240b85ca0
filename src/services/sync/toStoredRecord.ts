import type { StoredRecord } from '@/store/player/storedRecord';

/** Returns `record` as the phone stores a version that the server holds: no queue state and no month. */
export function toStoredRecord({ id, updatedAt, deviceId, data }: StoredRecord): StoredRecord {
  return { id, updatedAt, deviceId, data };
}

import type { Collections } from '@/types/records';

import type { CollectionName } from './collections';

interface RecordStamp {
  /** Milliseconds since the epoch, raised where needed to exceed the version that this one replaced. */
  updatedAt: number;
  deviceId: string;
}

export interface StoredRecord<Name extends CollectionName = CollectionName> extends RecordStamp {
  id: string;
  /** Null for a deleted record. */
  data: Collections[Name] | null;
  /** Absent once the server holds this version. */
  state?: 'unsent' | 'rejected';
}

/** Orders two versions of a record as the server does: positive when `first` is the later one. */
export function compareStamps(first: RecordStamp, second: RecordStamp): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.deviceId === second.deviceId) return 0;
  return first.deviceId > second.deviceId ? 1 : -1;
}

import type { Collections } from '@/types/records';

import type { CollectionName } from './collections';
import type { Partitions, RecordState, RowAddress } from './RecordStore';
import type { StoredRecord } from './storedRecord';

/** Today's check-in and the 28 of its baseline count as recent, however old they are. */
export const MINIMUM_RECENT_CHECK_INS = 29;

export interface QueuedRecord extends RowAddress {
  record: StoredRecord;
}

type RecordList = Collections[CollectionName][];

// Keyed by the immutable partitions object, so that every screen gets the same array until the collection changes.
const recentListCache = new WeakMap<Partitions, RecordList>();
const loadedListCache = new WeakMap<Partitions, RecordList>();

function listRowData(row: StoredRecord[] = []): RecordList {
  return row.map((record) => record.data).filter((data) => data !== null);
}

function listNewestRows(
  partitions: Partitions,
  firstMonth: string,
  minimumCount: number,
): RecordList {
  const rows: RecordList[] = [];
  let recordCount = 0;
  for (const partition of Object.keys(partitions).sort().reverse()) {
    if (partition < firstMonth && recordCount >= minimumCount) break;
    const row = listRowData(partitions[partition]);
    rows.push(row);
    recordCount += row.length;
  }
  return ([] as RecordList).concat(...rows.reverse());
}

function getCachedList(
  cache: WeakMap<Partitions, RecordList>,
  partitions: Partitions,
  createList: () => RecordList,
): RecordList {
  const list = cache.get(partitions) ?? createList();
  cache.set(partitions, list);
  return list;
}

/** Returns the records from `firstMonth` on, ordered by month only. */
export function selectRecentRecords<Name extends CollectionName>(
  state: RecordState,
  name: Name,
  firstMonth: string,
): Collections[Name][] {
  const partitions = state.collections[name];
  const minimumCount = name === 'checkIns' ? MINIMUM_RECENT_CHECK_INS : 0;
  return getCachedList(recentListCache, partitions, () =>
    listNewestRows(partitions, firstMonth, minimumCount),
  ) as Collections[Name][];
}

/** Returns every record in memory, ordered by month only. */
export function selectLoadedRecords<Name extends CollectionName>(
  state: RecordState,
  name: Name,
): Collections[Name][] {
  const partitions = state.collections[name];
  return getCachedList(loadedListCache, partitions, () =>
    listNewestRows(partitions, '', 0),
  ) as Collections[Name][];
}

export function selectQueuedRecords(
  state: RecordState,
  recordState: 'unsent' | 'rejected',
): QueuedRecord[] {
  return state.queuedRows.flatMap(({ name, partition }) =>
    (state.collections[name][partition] ?? [])
      .filter((record) => record.state === recordState)
      .map((record) => ({ name, partition, record })),
  );
}

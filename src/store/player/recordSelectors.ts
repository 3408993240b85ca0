import type { Collections } from '@/types/records';
import { reuseEqualList } from '@/utils/reuseEqualList';

import type { CollectionName } from './collections';
import type { Partitions, RecordState, RowAddress } from './RecordStore';
import type { StoredRecord } from './storedRecord';

/** Today's check-in and the 28 of its baseline count as recent, however old they are. */
export const MIN_RECENT_CHECK_INS = 29;

export interface QueuedRecord extends RowAddress {
  record: StoredRecord;
}

type RecordList = Collections[CollectionName][];

interface CachedList {
  partitions: Partitions;
  list: RecordList;
}

// Partitions and rows are immutable, so their identity tells whether a derived list is current.
const recentListCache = new Map<CollectionName, CachedList>();
const loadedListCache = new Map<CollectionName, CachedList>();
const rowDataCache = new WeakMap<StoredRecord[], RecordList>();

function listRowData(row: StoredRecord[] = []): RecordList {
  const rowData =
    rowDataCache.get(row) ?? row.map((record) => record.data).filter((data) => data !== null);
  rowDataCache.set(row, rowData);
  return rowData;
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

/** The list keeps its identity when only queue flags change, as they do after every push. */
function getCachedList(
  cache: Map<CollectionName, CachedList>,
  name: CollectionName,
  partitions: Partitions,
  createList: () => RecordList,
): RecordList {
  const cached = cache.get(name);
  if (cached?.partitions === partitions) return cached.list;
  const list = reuseEqualList(cached?.list, createList());
  cache.set(name, { partitions, list });
  return list;
}

/** Returns the records from `firstMonth` on, ordered by month only. */
export function selectRecentRecords<Name extends CollectionName>(
  state: RecordState,
  name: Name,
  firstMonth: string,
): Collections[Name][] {
  const partitions = state.collections[name];
  const minimumCount = name === 'checkIns' ? MIN_RECENT_CHECK_INS : 0;
  return getCachedList(recentListCache, name, partitions, () =>
    listNewestRows(partitions, firstMonth, minimumCount),
  ) as Collections[Name][];
}

/** Returns every record in memory, ordered by month only. */
export function selectLoadedRecords<Name extends CollectionName>(
  state: RecordState,
  name: Name,
): Collections[Name][] {
  const partitions = state.collections[name];
  return getCachedList(loadedListCache, name, partitions, () =>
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

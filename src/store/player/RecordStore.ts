import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/services/clock';
import type { Collections } from '@/types/records';

import { COLLECTION_NAMES, type CollectionName, getPartition } from './collections';
import type { PlayerStorage } from './PlayerStorage';
import type { StoredRecord } from './storedRecord';

/** A collection's loaded records, by partition. */
export type Partitions = Record<string, StoredRecord[]>;

export interface RowAddress {
  name: CollectionName;
  partition: string;
}

export interface RecordState {
  collections: Record<CollectionName, Partitions>;
  /** The rows that hold an unsent or rejected record. They are always loaded. */
  queuedRows: RowAddress[];
}

/** Returns the record to store in place of `current`, or undefined to drop it from the phone. */
type RecordUpdate = (current: StoredRecord | undefined) => StoredRecord | undefined;

export interface RecordChange {
  id: string;
  partition: string;
  update: RecordUpdate;
}

const QUEUED_ROWS_KEY = 'queuedRows';

function getRowKey({ name, partition }: RowAddress): string {
  return `records/${name}/${partition}`;
}

function hasQueuedRecord(row: StoredRecord[]): boolean {
  return row.some((record) => record.state !== undefined);
}

/**
 * A player's records, one storage row per collection and partition. A record's place in the send
 * queue is a flag in its own row, so that an edit and its queueing are one write.
 */
export class RecordStore {
  readonly state = createStore<RecordState>(() => ({
    collections: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, {}]),
    ) as RecordState['collections'],
    queuedRows: [],
  }));

  private readonly unloadedKeys: Set<string>;
  private readonly listeners = new Set<(row: RowAddress) => void>();

  constructor(
    private readonly storage: PlayerStorage,
    storedKeys: string[],
    private readonly clock: Clock,
    private readonly deviceId: string,
  ) {
    this.unloadedKeys = new Set(storedKeys.filter((key) => key.startsWith('records/')));
  }

  /** Calls `listener` for each row that is about to be written. */
  subscribeToRowChanges(listener: (row: RowAddress) => void): void {
    this.listeners.add(listener);
  }

  /** Returns the stored partitions of `name` that are not in memory, oldest first. */
  listUnloadedPartitions(name: CollectionName): string[] {
    const prefix = getRowKey({ name, partition: '' });
    return [...this.unloadedKeys]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .sort();
  }

  /** Loads every partition from `firstMonth` on, and any older one with a queued record. */
  async loadRecentRows(firstMonth: string): Promise<void> {
    const queuedRows = (await this.storage.readRow<RowAddress[]>(QUEUED_ROWS_KEY)) ?? [];
    const recentRows = [...this.unloadedKeys]
      .filter((key) => key.slice(key.lastIndexOf('/') + 1) >= firstMonth)
      .map((key) => {
        const [, name, partition] = key.split('/');
        return { name, partition } as RowAddress;
      });
    await this.loadRows([...recentRows, ...queuedRows]);
  }

  loadPartitions(
    name: CollectionName,
    partitions = this.listUnloadedPartitions(name),
  ): Promise<void> {
    return this.loadRows(partitions.map((partition) => ({ name, partition })));
  }

  saveRecord<Name extends CollectionName>(name: Name, data: Collections[Name]): Promise<void> {
    return this.queueEdit(name, data, data);
  }

  deleteRecord<Name extends CollectionName>(name: Name, data: Collections[Name]): Promise<void> {
    return this.queueEdit(name, data, null);
  }

  /** Applies `changes` in one state update; synchronously, unless a partition must be loaded first. */
  async applyChanges(name: CollectionName, changes: RecordChange[]): Promise<void> {
    const addresses = [...new Set(changes.map((change) => change.partition))].map((partition) => ({
      name,
      partition,
    }));
    if (addresses.some((address) => this.unloadedKeys.has(getRowKey(address))))
      await this.loadRows(addresses);

    const changedRows = addresses.flatMap((address): [RowAddress, StoredRecord[]][] => {
      const row = this.state.getState().collections[name][address.partition] ?? [];
      const changedRow = applyChangesToRow(
        row,
        changes.filter((change) => change.partition === address.partition),
      );
      return changedRow === row ? [] : [[address, changedRow]];
    });
    if (changedRows.length === 0) return;

    for (const [address, row] of changedRows) {
      this.listeners.forEach((listener) => listener(address));
      this.storage.writeRow(getRowKey(address), row);
    }
    this.setRows(changedRows);
    this.storage.writeRow(QUEUED_ROWS_KEY, this.state.getState().queuedRows);
  }

  private queueEdit(
    name: CollectionName,
    record: Collections[CollectionName],
    data: StoredRecord['data'],
  ): Promise<void> {
    const update: RecordUpdate = (current) => ({
      id: record.id,
      // An edit must beat the version that it replaces, even one stamped by a phone whose clock is fast.
      updatedAt: Math.max(this.clock.now().getTime(), (current?.updatedAt ?? 0) + 1),
      deviceId: this.deviceId,
      data,
      state: 'unsent',
    });
    return this.applyChanges(name, [
      { id: record.id, partition: getPartition(name, record), update },
    ]);
  }

  private async loadRows(addresses: RowAddress[]): Promise<void> {
    const keys = addresses.map(getRowKey).filter((key) => this.unloadedKeys.has(key));
    const storedRows = await this.storage.readRows<StoredRecord[]>([...new Set(keys)]);
    const loadedRows: [RowAddress, StoredRecord[]][] = [];
    for (const address of addresses) {
      const key = getRowKey(address);
      // A concurrent load may have finished first, and its row may have been edited since.
      if (this.unloadedKeys.delete(key)) loadedRows.push([address, storedRows.get(key) ?? []]);
    }
    if (loadedRows.length > 0) this.setRows(loadedRows);
  }

  private setRows(rows: [RowAddress, StoredRecord[]][]): void {
    const previous = this.state.getState();
    const collections = { ...previous.collections };
    const queuedRows = new Map(previous.queuedRows.map((address) => [getRowKey(address), address]));
    for (const name of new Set(rows.map(([address]) => address.name)))
      collections[name] = { ...collections[name] };
    for (const [address, row] of rows) {
      collections[address.name][address.partition] = row;
      if (hasQueuedRecord(row)) queuedRows.set(getRowKey(address), address);
      else queuedRows.delete(getRowKey(address));
    }
    this.state.setState({ collections, queuedRows: [...queuedRows.values()] });
  }
}

/** Returns `row` itself when no change has an effect. */
function applyChangesToRow(row: StoredRecord[], changes: RecordChange[]): StoredRecord[] {
  const recordsById = new Map(row.map((record) => [record.id, record]));
  let isChanged = false;
  for (const { id, update } of changes) {
    const current = recordsById.get(id);
    const next = update(current);
    if (next === current) continue;
    isChanged = true;
    if (next === undefined) recordsById.delete(id);
    else recordsById.set(id, next);
  }
  return isChanged ? [...recordsById.values()] : row;
}

import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CollectionName } from '@/store/player/collections';
import { selectAllRecords, selectRecords } from '@/store/player/playerSelectors';
import { selectLoadedRecords } from '@/store/player/recordSelectors';
import type { Collections } from '@/types/records';

import { useOlderMonths } from './useOlderMonths';
import { usePlayerSelector } from './usePlayerSelector';
import { useSignedInPlayer } from './useSignedInPlayer';

/**
 * Returns a collection's records, in no fixed order. For a monthly collection those are the last
 * three months and later. Every caller gets the same array until the collection changes.
 */
export function useRecords<Name extends CollectionName>(name: Name): Collections[Name][] {
  return usePlayerSelector((store) => selectRecords(store, name));
}

/** Returns one record among those of `useRecords`. */
export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): Collections[Name] | undefined {
  return usePlayerSelector((store) =>
    selectRecords(store, name).find((record) => record.id === id),
  );
}

interface AllRecords<Name extends CollectionName> {
  records: Collections[Name][];
  /** While true, `records` lacks the older months. */
  isLoading: boolean;
}

/** Returns a collection's whole history, loading the older months on first use. */
export function useAllRecords<Name extends CollectionName>(name: Name): AllRecords<Name> {
  useOlderMonths(name);
  const { store } = useSignedInPlayer();
  const records = useStore(store.records.state, (state) => selectLoadedRecords(state, name));
  const isLoading = usePlayerSelector(() => selectAllRecords(store, name) === null);
  return { records, isLoading };
}

interface RecordActions {
  saveRecord<Name extends CollectionName>(name: Name, data: Collections[Name]): void;
  deleteRecord<Name extends CollectionName>(name: Name, data: Collections[Name]): void;
}

/** Returns the local-first writes: screens update at once, and sync follows. */
export function useRecordActions(): RecordActions {
  const { store, sync } = useSignedInPlayer();
  return useMemo(() => {
    async function finishEdit(edit: Promise<void>): Promise<void> {
      await edit;
      sync.syncAfterWrite();
      await store.olderResults.refresh();
    }
    return {
      saveRecord: (name, data) => void finishEdit(store.records.saveRecord(name, data)),
      deleteRecord: (name, data) => void finishEdit(store.records.deleteRecord(name, data)),
    };
  }, [store, sync]);
}

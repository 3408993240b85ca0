import type { KeyValueStorage } from '@/store/player/PlayerStorage';

export interface MemoryStorage extends KeyValueStorage {
  rows: Map<string, string>;
  /** While set, every write rejects, as on a full disk. */
  isFull: boolean;
}

export function createMemoryStorage(rows = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    rows,
    isFull: false,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null] as const),
    async multiSet(entries) {
      if (storage.isFull) throw new Error('The storage is full.');
      for (const [key, value] of entries) rows.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) rows.delete(key);
    },
  };
  return storage;
}

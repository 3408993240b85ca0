import { createSyncApi, type SyncApi } from '@/services/api/sync';
import { runSync } from '@/services/sync/runSync';
import type { CollectionName } from '@/store/player/collections';
import { openPlayerStore } from '@/store/player/openPlayerStore';
import { selectLoadedRecords } from '@/store/player/recordSelectors';

import { createMemoryStorage, type MemoryStorage } from '@dev/keyValueStorage.fake';

interface PhoneOptions {
  storage?: MemoryStorage;
  api?: SyncApi;
  userId?: string;
  deviceId?: string;
  now?: string;
}

/** Opens the app's real store and sync code on storage in memory, with a clock that the test sets. */
export async function createPhone({
  storage = createMemoryStorage(),
  api = createSyncApi('token'),
  userId = 'user-1',
  deviceId = 'phone-a',
  now = '2026-10-12T08:00:00Z',
}: PhoneOptions = {}) {
  const clock = { time: Date.parse(now), now: () => new Date(clock.time) };
  const openStore = () => openPlayerStore({ storage, userId, deviceId, clock });
  const phone = {
    storage,
    clock,
    store: await openStore(),
    sync: () => runSync({ store: phone.store, api, clock, onAccountChange: async () => undefined }),
    async restart() {
      await phone.store.storage.flush();
      phone.store = await openStore();
    },
    async listRecords<Name extends CollectionName>(name: Name) {
      await phone.store.records.loadPartitions(name);
      return selectLoadedRecords(phone.store.records.state.getState(), name);
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

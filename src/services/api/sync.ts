import type { CollectionName } from '@/store/player/collections';
import type { StoredRecord } from '@/store/player/storedRecord';
import type { components } from '@/types/api.generated';
import type { Account } from '@/types/records';

import { apiClient, formatBearerHeader } from './client';

type Schemas = components['schemas'];

// The record routes differ only in the type of `data`, so the profile's schemas stand for all of them.
export interface SyncRecord extends Omit<Schemas['SyncRecord_Profile_'], 'data'> {
  data: StoredRecord['data'];
}
export interface RecordPage extends Omit<Schemas['ProfileRecordPage'], 'records'> {
  records: SyncRecord[];
}
export interface PushResult extends Omit<
  Schemas['ProfileBatchResults']['results'][number],
  'record'
> {
  record: SyncRecord | null;
}
export type Versions = Schemas['Versions'];
export type FixturePage = Schemas['TeamFixturePage'];

export interface SyncApi {
  getVersions(): Promise<Versions>;
  getAccount(): Promise<Account>;
  getRecords(name: CollectionName, since: number): Promise<RecordPage>;
  putRecords(name: CollectionName, records: SyncRecord[]): Promise<PushResult[]>;
  getFixtures(teamId: string, since: number): Promise<FixturePage>;
}

/** Binds the calls to `token`, so that a sync still running after sign-out cannot reach the next player's account. */
export function createSyncApi(token: string): SyncApi {
  const headers = { Authorization: formatBearerHeader(token) };

  async function getResource<Body>(path: string, since?: number): Promise<Body> {
    return (await apiClient.get<Body>(path, { headers, params: { since } })).data;
  }

  return {
    getVersions: () => getResource('/versions'),
    getAccount: () => getResource('/account'),
    getRecords: (name, since) => getResource(`/records/${name}`, since),
    getFixtures: (teamId, since) => getResource(`/teams/${teamId}/fixtures`, since),
    async putRecords(name, records) {
      const response = await apiClient.put<{ results: PushResult[] }>(
        `/records/${name}`,
        { records },
        { headers },
      );
      return response.data.results;
    },
  };
}

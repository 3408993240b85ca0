import type { CollectionName } from '@/store/player/collections';
import type { StoredRecord } from '@/store/player/storedRecord';
import type { Account, Fixture, Team } from '@/types/records';

import { apiClient, formatBearerHeader } from './client';

export interface SyncRecord extends Omit<StoredRecord, 'state'> {
  month: string | null;
}
export interface Versions {
  account: number;
  collections: Record<string, number>;
  teams: Record<string, number>;
}
export interface RecordPage {
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
}
export interface PushResult {
  id: string | null;
  status: 'stored' | 'stale' | 'rejected';
  record: SyncRecord | null;
  fields: Record<string, string>;
}
export interface FixturePage {
  team: Team | null;
  records: { id: string; data: Fixture | null }[];
  cursor: number;
  hasMore: boolean;
}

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

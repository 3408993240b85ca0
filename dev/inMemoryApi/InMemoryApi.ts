import type {
  FixturePage,
  PushResult,
  RecordPage,
  SyncRecord,
  Versions,
} from '@/services/api/sync';
import { type CollectionName, getPartition, SINGLE_PARTITION } from '@/store/player/collections';
import { compareStamps } from '@/store/player/storedRecord';
import type { Account, Collections, Fixture, Team } from '@/types/records';

import { InMemoryRouter } from './InMemoryRouter';

interface TeamState {
  team: Team;
  /** Null for a deleted fixture. */
  fixtures: Map<string, Fixture | null>;
  version: number;
}

const PAGE_SIZE = 1000;

/** The account, sync and fixture routes of the backend, for one player. */
export class InMemoryApi extends InMemoryRouter {
  readonly teams = new Map<string, TeamState>();
  restoredAt = 0;

  private readonly records = new Map<
    string,
    { name: string; version: number; record: SyncRecord }
  >();
  private version = 0;
  private accountVersion = 0;

  constructor(private currentAccount: Account) {
    super();
    this.addRoute('GET /account', () => this.account);
    this.addRoute('GET /versions', () => this.getVersions());
    this.addRoute('GET /records/:name', ({ parameters }) =>
      this.getRecordPage(parameters.name, Number(parameters.since)),
    );
    this.addRoute<{ records: SyncRecord[] }>('PUT /records/:name', ({ parameters, body }) => ({
      results: body.records.map((record) => this.putRecord(String(parameters.name), record)),
    }));
    this.addRoute('GET /teams/:teamId/fixtures', ({ parameters }) =>
      this.getFixturePage(String(parameters.teamId)),
    );
  }

  get account(): Account {
    return this.currentAccount;
  }

  updateAccount(changes: Partial<Account>): Account {
    this.currentAccount = { ...this.currentAccount, ...changes };
    this.accountVersion += 1;
    return this.currentAccount;
  }

  /** Stores `data` as if another phone had just pushed it. */
  saveRecord<Name extends CollectionName>(name: Name, data: Collections[Name]): void {
    const partition = getPartition(name, data);
    const updatedAt = (this.records.get(`${name}/${data.id}`)?.record.updatedAt ?? 0) + 1;
    const month = partition === SINGLE_PARTITION ? null : partition;
    this.putRecord(name, { id: data.id, month, updatedAt, deviceId: 'other-phone', data });
  }

  listRecords<Name extends CollectionName>(name: Name): Collections[Name][] {
    const records = [...this.records.values()].filter(
      (row) => row.name === name && row.record.data !== null,
    );
    return records.map((row) => row.record.data as Collections[Name]);
  }

  /** Makes the player a member of `team`, and adds or replaces `fixtures`. */
  saveTeam(team: Team, fixtures: Fixture[] = []): void {
    const previous = this.teams.get(team.id);
    const fixturesById = previous?.fixtures ?? new Map<string, Fixture | null>();
    for (const fixture of fixtures) fixturesById.set(fixture.id, fixture);
    this.teams.set(team.id, {
      team,
      fixtures: fixturesById,
      version: (previous?.version ?? 0) + 1,
    });
  }

  private getVersions(): Versions {
    return {
      account: this.accountVersion,
      restoredAt: this.restoredAt,
      collections: Object.fromEntries(
        [...this.records.values()].map((row) => [row.name, row.version]),
      ),
      teams: Object.fromEntries([...this.teams].map(([teamId, state]) => [teamId, state.version])),
    };
  }

  private getRecordPage(name: string | undefined, since: number): RecordPage {
    const changed = [...this.records.values()].filter(
      (row) => row.name === name && row.version > since,
    );
    const page = changed.slice(0, PAGE_SIZE);
    return {
      records: page.map((row) => row.record),
      cursor: page.at(-1)?.version ?? since,
      hasMore: changed.length > PAGE_SIZE,
    };
  }

  private putRecord(name: string, record: SyncRecord): PushResult {
    const key = `${name}/${record.id}`;
    const stored = this.records.get(key)?.record;
    if (stored !== undefined && compareStamps(record, stored) < 0) {
      return { id: record.id, status: 'stale', record: stored, fields: {} };
    }
    this.version += 1;
    // Deleting first keeps the map in version order.
    this.records.delete(key);
    this.records.set(key, { name, version: this.version, record });
    return { id: record.id, status: 'stored', record: null, fields: {} };
  }

  private getFixturePage(teamId: string): FixturePage {
    const state = this.teams.get(teamId);
    return {
      team: state?.team ?? null,
      records: [...(state?.fixtures ?? [])].map(([id, data]) => ({ id, data })),
      cursor: state?.version ?? 0,
      hasMore: false,
    };
  }
}

import { addDays, getMonth, toCalendarDate } from '@/domain/calendar';
import type { Clock } from '@/services/clock';
import type { Fixture, Team } from '@/types/records';

import { OlderResultsStore } from './OlderResultsStore';
import { type KeyValueStorage, PlayerStorage, SYNC_MARK_PREFIX } from './PlayerStorage';
import { MIN_RECENT_CHECK_INS, selectLoadedRecords } from './recordSelectors';
import { RecordStore } from './RecordStore';
import { RowGroupStore } from './RowGroupStore';

/** Raise this, and migrate in `openPlayerStore`, whenever the layout or meaning of a stored row changes. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const RECENT_DAY_COUNT = 92;

export interface TeamRow {
  team: Team;
  fixtures: Fixture[];
  cursor: number;
}

/** Everything that the phone holds for one player. */
export interface PlayerStore {
  storage: PlayerStorage;
  /** Start-up loads the monthly collections from this `YYYY-MM` on. */
  firstRecentMonth: string;
  records: RecordStore;
  olderResults: OlderResultsStore;
  teams: RowGroupStore<TeamRow>;
  /** The pull cursors, and the times of the last complete sync and of the server's last restore. */
  syncMarks: RowGroupStore<number>;
  /** State that stays on this phone, such as the rest timer's deadline. */
  values: RowGroupStore<unknown>;
}

interface PlayerStoreOptions {
  storage: KeyValueStorage;
  userId: string;
  deviceId: string;
  clock: Clock;
}

async function checkFormatVersion(storage: PlayerStorage): Promise<void> {
  const version = await storage.readRow<number>(FORMAT_VERSION_KEY);
  if (version === undefined) {
    storage.writeRow(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (version !== FORMAT_VERSION) {
    throw new Error(`Stored format version is ${version}; this build reads ${FORMAT_VERSION}.`);
  }
}

async function loadBaselineCheckIns(records: RecordStore): Promise<void> {
  for (const partition of records.listUnloadedPartitions('checkIns').reverse()) {
    const newerCheckIns = selectLoadedRecords(records.state.getState(), 'checkIns').filter(
      (checkIn) => checkIn.date > partition,
    );
    if (newerCheckIns.length >= MIN_RECENT_CHECK_INS) return;
    await records.loadPartitions('checkIns', [partition]);
  }
}

/** Reads what Today needs. Older months stay in storage until a screen asks for them. */
export async function openPlayerStore(options: PlayerStoreOptions): Promise<PlayerStore> {
  const storage = new PlayerStorage(options.storage, options.userId);
  const [storedKeys] = await Promise.all([storage.listKeys(), checkFormatVersion(storage)]);
  const firstRecentMonth = getMonth(
    addDays(toCalendarDate(options.clock.now()), -RECENT_DAY_COUNT),
  );

  const records = new RecordStore(storage, storedKeys, options.clock, options.deviceId);
  const olderResults = new OlderResultsStore(storage, records, firstRecentMonth);
  const teams = new RowGroupStore<TeamRow>(storage, 'teams/');
  const syncMarks = new RowGroupStore<number>(storage, SYNC_MARK_PREFIX);
  const values = new RowGroupStore<unknown>(storage, 'values/');

  await Promise.all([
    records.loadRecentRows(firstRecentMonth),
    teams.load(storedKeys),
    syncMarks.load(storedKeys),
    values.load(storedKeys),
  ]);
  await Promise.all([loadBaselineCheckIns(records), olderResults.load()]);
  return { storage, firstRecentMonth, records, olderResults, teams, syncMarks, values };
}

import { getSafetyStatus } from '@/domain/safety/getSafetyStatus';
import { createMemoryStorage } from '@dev/keyValueStorage.fake';
import sample from '@test/samples/localFormat1.json';
import { createPhone } from '@test/support/createPhone';

import { COLLECTION_NAMES } from './collections';
import { selectQueuedRecords } from './recordSelectors';

/** The sample stands for phones that hold version 1. Migrate it in `openPlayerStore`; never edit it. */
function openSample() {
  const rows = new Map(Object.entries(sample).map(([key, row]) => [key, JSON.stringify(row)]));
  return createPhone({ storage: createMemoryStorage(rows) });
}

test('opens every record of every collection', async () => {
  const phone = await openSample();

  const idsByCollection = {};
  for (const name of COLLECTION_NAMES)
    idsByCollection[name] = (await phone.listRecords(name)).map(({ id }) => id);

  expect(idsByCollection).toEqual({
    headInjuryEvents: ['case-opened'],
    painReports: ['pain'],
    illnessReports: ['illness'],
    profile: ['profile'],
    seasons: ['season'],
    extraFixtures: ['extra-game'],
    availability: ['team-game'],
    decisions: ['2026-03-02:strength:0'],
    exerciseSwaps: ['benchPress'],
    oneRms: ['one-rep-max'],
    checkIns: ['2026-10-12'],
    sessions: ['session-january', 'session-october'],
    sets: ['set-january', 'set-october'],
    weekSummaries: ['2026-10-12'],
  });
});

test.each([
  ['unsent', ['2026-03-02:strength:0', 'set-october']],
  ['rejected', ['extra-game']],
])('keeps its %s records queued', async (state, expectedIds) => {
  const { store } = await openSample();

  const queued = selectQueuedRecords(store.records.state.getState(), state);

  expect(queued.map(({ record }) => record.id).sort()).toEqual(expectedIds);
});

test('keeps its head-injury lock', async () => {
  const phone = await openSample();

  const { lock } = getSafetyStatus({
    headInjuryEvents: await phone.listRecords('headInjuryEvents'),
    painReports: await phone.listRecords('painReports'),
    illnessReports: await phone.listRecords('illnessReports'),
    dateOfBirth: '2001-05-20',
    now: phone.clock.now(),
  });

  expect(lock.kind).toBe('headInjury');
});

test('opens its older results', async () => {
  const { store } = await openSample();

  expect(store.olderResults.state.getState().sets).toMatchObject([{ kg: 90 }]);
});

test('opens its team', async () => {
  const { store } = await openSample();

  expect(store.teams.getRow('team')).toMatchObject({
    team: { name: '1st XV' },
    fixtures: [{ opponent: 'Holt' }],
    cursor: 4,
  });
});

test('opens its sync marks', async () => {
  const { store } = await openSample();

  expect(store.syncMarks.state.getState()).toEqual({
    account: 2,
    sets: 3,
    lastSyncedAt: 1_791_792_000_000,
  });
});

test('opens its local values', async () => {
  const { store } = await openSample();

  expect(store.values.getRow('kickoffOverrides')).toEqual({
    date: '2026-10-17',
    timesByMatchId: { 'team-game': '14:30' },
  });
});

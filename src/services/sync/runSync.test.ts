import { apiClient } from '@/services/api/client';
import { selectQueuedRecords } from '@/store/player/recordSelectors';
import {
  createAccount,
  createFixture,
  createProfile,
  createSession,
  createSetLog,
  createSlot,
  createTeam,
} from '@test/factories/records';
import { createCaseEvents } from '@test/factories/safety';
import { createPhone, type Phone } from '@test/support/createPhone';

import { InMemoryApi } from '@dev/inMemoryApi/InMemoryApi';
import { createMemoryStorage } from '@dev/keyValueStorage.fake';
import { discardRecord } from './rejectedRecords';
import { LAST_SYNC_MARK } from './runSync';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi(createAccount());
  apiClient.defaults.adapter = api.adapter;
});

function listQueued(phone: Phone, state: 'unsent' | 'rejected') {
  return selectQueuedRecords(phone.store.records.state.getState(), state);
}

function rejectFirstRecord(name: string) {
  api.addRoute(`PUT /records/${name}`, ({ body }) => ({
    results: body.records.map(({ id }, index) => ({
      id,
      status: index === 0 ? 'rejected' : 'stored',
      record: null,
      fields: {},
    })),
  }));
}

test('makes one request when nothing changed', async () => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('sets', createSetLog());
  await phone.sync();
  api.requestLog.length = 0;

  await phone.sync();

  expect(api.requestLog).toEqual(['GET /versions']);
});

test('removes a record from both phones after one deletes it', async () => {
  const [phoneA, phoneB] = [await createPhone(), await createPhone({ deviceId: 'phone-b' })];
  const set = createSetLog();
  await phoneA.store.records.saveRecord('sets', set);
  await phoneA.sync();
  await phoneB.sync();

  await phoneA.store.records.deleteRecord('sets', set);
  for (const phone of [phoneB, phoneA, phoneB]) await phone.sync();

  expect([await phoneA.listRecords('sets'), await phoneB.listRecords('sets')]).toEqual([[], []]);
});

test('lets an edit replace a version stamped by a fast clock', async () => {
  const fastPhone = await createPhone({ now: '2031-01-01T00:00:00Z' });
  const phone = await createPhone({ deviceId: 'phone-b' });
  await fastPhone.store.records.saveRecord('profile', createProfile({ sessionMinutes: 75 }));
  await fastPhone.sync();
  await phone.sync();

  await phone.store.records.saveRecord('profile', createProfile({ sessionMinutes: 45 }));
  await phone.sync();

  expect(api.listRecords('profile')).toMatchObject([{ sessionMinutes: 45 }]);
});

test('replaces a stale write with the winning record', async () => {
  const latePhone = await createPhone({ now: '2026-10-12T09:00:00Z' });
  const earlyPhone = await createPhone({ deviceId: 'phone-b' });
  await earlyPhone.store.records.saveRecord('profile', createProfile({ sessionMinutes: 45 }));
  await latePhone.store.records.saveRecord('profile', createProfile({ sessionMinutes: 75 }));
  await latePhone.sync();

  await earlyPhone.sync();

  expect(await earlyPhone.listRecords('profile')).toMatchObject([{ sessionMinutes: 75 }]);
});

test('keeps an edit queued that was made while its record was being sent', async () => {
  const phone = await createPhone();
  const set = createSetLog({ kg: 100 });
  await phone.store.records.saveRecord('sets', set);
  api.addRoute('PUT /records/sets', async () => {
    await phone.store.records.saveRecord('sets', { ...set, kg: 105 });
    return { results: [{ id: set.id, status: 'stored', record: null, fields: {} }] };
  });

  await phone.sync();

  expect(listQueued(phone, 'unsent')).toMatchObject([{ record: { data: { kg: 105 } } }]);
});

test('keeps a rejected record on the phone and sends the rest', async () => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('sets', createSetLog({ setNumber: 1 }));
  await phone.store.records.saveRecord('sets', createSetLog({ setNumber: 2 }));
  rejectFirstRecord('sets');

  await phone.sync();

  expect(listQueued(phone, 'rejected')).toMatchObject([{ record: { data: { setNumber: 1 } } }]);
  expect(listQueued(phone, 'unsent')).toEqual([]);
});

test("restores the server's version when a rejected record is discarded", async () => {
  const phone = await createPhone();
  api.saveRecord('profile', createProfile({ sessionMinutes: 60 }));
  await phone.sync();
  await phone.store.records.saveRecord('profile', createProfile({ sessionMinutes: 45 }));
  rejectFirstRecord('profile');
  await phone.sync();

  await discardRecord(phone.store, listQueued(phone, 'rejected')[0]);
  await phone.sync();

  expect(await phone.listRecords('profile')).toMatchObject([{ sessionMinutes: 60 }]);
});

test("restores the server's version when the discard happens during a pull", async () => {
  const phone = await createPhone();
  const set = createSetLog({ kg: 100 });
  api.saveRecord('sets', set);
  await phone.sync();
  await phone.store.records.saveRecord('sets', { ...set, kg: 105 });
  rejectFirstRecord('sets');
  api.saveRecord('sets', createSetLog({ kg: 60 }));
  const removeRoute = api.addRoute('GET /records/sets', async () => {
    removeRoute();
    await discardRecord(phone.store, listQueued(phone, 'rejected')[0]);
    return { records: [], cursor: 1, hasMore: false };
  });
  await phone.sync();

  await phone.sync();

  expect((await phone.listRecords('sets')).map(({ kg }) => kg)).toEqual([100, 60]);
});

test("sends a young player's queued sets once a parent approves", async () => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('sets', createSetLog());
  const removeRefusal = api.refuseRoute('PUT /records/sets', 403, 'approval_required');
  await phone.sync();

  removeRefusal();
  await phone.sync();

  expect(api.listRecords('sets')).toHaveLength(1);
});

test('does not count a first sync as complete after a 403 from a proxy', async () => {
  api.saveRecord('headInjuryEvents', createCaseEvents(1)[0]);
  api.refuseRoute('GET /records/headInjuryEvents', 403, 'unknown');
  const phone = await createPhone();

  await phone.sync().catch(() => undefined);

  expect(phone.store.syncMarks.getRow(LAST_SYNC_MARK)).toBeUndefined();
});

test('gives each request a timeout of 15 seconds', async () => {
  const adapter = jest.fn(api.adapter);
  apiClient.defaults.adapter = adapter;

  await (await createPhone()).sync();

  expect(new Set(adapter.mock.calls.map(([{ timeout }]) => timeout))).toEqual(new Set([15_000]));
});

test.each([401, 429, 500, 503])('keeps sets queued after status %i', async (status) => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('sets', createSetLog());
  api.refuseRoute('PUT /records/sets', status, 'refused');

  await expect(phone.sync()).rejects.toMatchObject({ response: { status } });

  expect(listQueued(phone, 'unsent')).toHaveLength(1);
});

test.each([
  [403, 'approval_required'],
  [500, 'internal_server_error'],
  [503, 'unavailable'],
])('pulls other collections when one answers %i', async (status, code) => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('sets', createSetLog());
  api.refuseRoute('PUT /records/sets', status, code);
  api.saveRecord('profile', createProfile());

  await phone.sync().catch(() => undefined);

  expect(await phone.listRecords('profile')).toHaveLength(1);
});

test('sends 1,200 sets in batches of at most 500', async () => {
  const phone = await createPhone();
  for (let index = 0; index < 1200; index += 1)
    void phone.store.records.saveRecord('sets', createSetLog());

  await phone.sync();

  expect(api.requestLog.filter((line) => line === 'PUT /records/sets')).toHaveLength(3);
});

test('keeps each request under 1 MB when records are large', async () => {
  const phone = await createPhone();
  const slots = Array.from({ length: 20 }, () => createSlot());
  for (let index = 0; index < 300; index += 1)
    void phone.store.records.saveRecord('sessions', createSession({ slots }));
  const bodySizes: number[] = [];
  api.addRoute('PUT /records/sessions', ({ body }) => {
    bodySizes.push(JSON.stringify(body).length);
    return { results: [] };
  });

  await phone.sync();

  expect(Math.max(...bodySizes)).toBeLessThan(1_000_000);
});

test('pulls every page of a long collection', async () => {
  for (let index = 0; index < 2100; index += 1) api.saveRecord('sets', createSetLog());
  const phone = await createPhone();

  await phone.sync();

  expect(await phone.listRecords('sets')).toHaveLength(2100);
});

test('does not advance the cursor past records that storage refused', async () => {
  const phone = await createPhone();
  api.saveRecord('sets', createSetLog());
  phone.storage.isFull = true;

  await expect(phone.sync()).rejects.toThrow('full');

  expect(phone.store.syncMarks.getRow('sets')).toBeUndefined();
});

test('purges the fixtures of a team that the player left', async () => {
  const team = createTeam();
  api.saveTeam(team, [createFixture()]);
  const phone = await createPhone();
  await phone.sync();

  api.teams.delete(team.id);
  await phone.sync();
  await phone.restart();

  expect(phone.store.teams.state.getState()).toEqual({});
});

test.each([1, 2, 3, 4])(
  'pulls a head-injury case again after an erase that was killed at row %i',
  async (removedRowCount) => {
    api.saveRecord('headInjuryEvents', createCaseEvents(1)[0]);
    const { storage, store, sync } = await createPhone();
    await sync();
    await store.storage.flush();
    const remainingRowCount = storage.rows.size - removedRowCount;
    storage.multiRemove = async (keys) => {
      for (const key of [...keys].sort()) {
        if (storage.rows.size === remainingRowCount) throw new Error('The process was killed.');
        storage.rows.delete(key);
      }
    };
    await store.storage.erase().catch(() => undefined);

    const phone = await createPhone({ storage: createMemoryStorage(storage.rows) });
    await phone.sync();

    expect(await phone.listRecords('headInjuryEvents')).toHaveLength(1);
  },
);

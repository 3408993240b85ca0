import { addDays } from '@/domain/calendar';
import { createCheckIn, createProfile, createSession, createSetLog } from '@test/factories/records';
import { createPhone, type Phone } from '@test/support/createPhone';

import { createMemoryStorage } from '@dev/keyValueStorage.fake';
import { selectQueuedRecords, selectRecentRecords } from './recordSelectors';

/** Stores records as sync does, so that they are not queued. */
async function storeSynced(phone: Phone, name, records) {
  const changes = records.map((data) => ({
    id: data.id,
    partition: data.date.slice(0, 7),
    update: () => ({ id: data.id, updatedAt: 1, deviceId: 'phone-b', data }),
  }));
  await phone.store.records.applyChanges(name, changes);
}

async function storeSquatSession(phone: Phone, date: string, kg: number) {
  const session = createSession({ date });
  const set = createSetLog({ sessionId: session.id, date, kg });
  await storeSynced(phone, 'sessions', [session]);
  await storeSynced(phone, 'sets', [set]);
  return set;
}

function listRecent(phone: Phone, name) {
  return selectRecentRecords(
    phone.store.records.state.getState(),
    name,
    phone.store.firstRecentMonth,
  );
}

test('shows a saved record before the write to storage finishes', async () => {
  const phone = await createPhone();

  void phone.store.records.saveRecord('profile', createProfile({ sessionMinutes: 45 }));

  expect(listRecent(phone, 'profile')).toMatchObject([{ sessionMinutes: 45 }]);
});

test('keeps a record and its place in the queue across a restart', async () => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('sets', createSetLog({ kg: 102.5 }));

  await phone.restart();

  expect(selectQueuedRecords(phone.store.records.state.getState(), 'unsent')).toMatchObject([
    { name: 'sets', record: { data: { kg: 102.5 } } },
  ]);
});

test('keeps an unsent record queued after its month stops being recent', async () => {
  const phone = await createPhone();
  await phone.store.records.saveRecord('checkIns', createCheckIn());
  await phone.store.records.saveRecord('decisions', { id: 'key', weekStart: '2026-10-12' });

  phone.clock.time = Date.parse('2027-10-12');
  await phone.restart();

  expect(selectQueuedRecords(phone.store.records.state.getState(), 'unsent')).toHaveLength(2);
});

test('leaves months older than three unloaded at start-up', async () => {
  const phone = await createPhone();
  await storeSquatSession(phone, '2026-06-29', 90);
  await storeSquatSession(phone, '2026-07-06', 95);
  await phone.store.olderResults.refresh();

  await phone.restart();

  expect(phone.store.records.listUnloadedPartitions('sets')).toEqual(['2026-06']);
});

test('keeps the other records of an unloaded month when one of them is edited', async () => {
  const phone = await createPhone();
  const firstSet = await storeSquatSession(phone, '2026-01-05', 90);
  await storeSquatSession(phone, '2026-01-12', 95);
  await phone.store.olderResults.refresh();
  await phone.restart();

  await phone.store.records.saveRecord('sets', { ...firstSet, kg: 92.5 });

  expect((await phone.listRecords('sets')).map((set) => set.kg)).toEqual([92.5, 95]);
});

test("provides a lift's latest result from the unloaded months", async () => {
  const phone = await createPhone();
  await storeSquatSession(phone, '2026-01-05', 90);
  await storeSquatSession(phone, '2026-02-02', 95);
  await phone.store.olderResults.refresh();

  await phone.restart();

  expect(phone.store.olderResults.state.getState().sets).toMatchObject([{ kg: 95 }]);
});

test('falls back to the earlier result when the latest older set is deleted', async () => {
  const phone = await createPhone();
  await storeSquatSession(phone, '2026-01-05', 90);
  const latestSet = await storeSquatSession(phone, '2026-02-02', 95);
  await phone.store.olderResults.refresh();

  await phone.store.records.deleteRecord('sets', latestSet);
  await phone.restart();

  expect(phone.store.olderResults.state.getState().sets).toMatchObject([{ kg: 90 }]);
});

test('extends the older results over a month that stops being recent', async () => {
  const phone = await createPhone();
  await storeSquatSession(phone, '2026-10-05', 100);

  phone.clock.time = Date.parse('2027-04-12');
  await phone.restart();

  expect(phone.store.olderResults.state.getState().sets).toMatchObject([{ kg: 100 }]);
});

test('loads a full baseline of check-ins from before the last three months', async () => {
  const phone = await createPhone();
  const dates = Array.from({ length: 90 }, (_, index) => addDays('2026-01-01', index));
  await storeSynced(
    phone,
    'checkIns',
    dates.map((date) => createCheckIn({ date })),
  );

  await phone.restart();

  expect(listRecent(phone, 'checkIns')).toHaveLength(31);
});

test('reports a failed write to storage', async () => {
  const phone = await createPhone();
  phone.storage.isFull = true;

  await phone.store.records.saveRecord('sets', createSetLog());

  await expect(phone.store.storage.flush()).rejects.toThrow('full');
  expect(phone.store.storage.state.getState().hasWriteFailed).toBe(true);
});

test('stores a failed write once the storage accepts it', async () => {
  const phone = await createPhone();
  phone.storage.isFull = true;
  await phone.store.records.saveRecord('sets', createSetLog({ kg: 80 }));
  await phone.store.storage.flush().catch(() => undefined);

  phone.storage.isFull = false;
  await phone.restart();

  expect(await phone.listRecords('sets')).toMatchObject([{ kg: 80 }]);
});

test("shows a second account on the phone none of the first one's records", async () => {
  const storage = createMemoryStorage();
  const firstAccount = await createPhone({ storage, userId: 'user-1' });
  await firstAccount.store.records.saveRecord('sets', createSetLog());
  await firstAccount.store.storage.flush();

  const secondAccount = await createPhone({ storage, userId: 'user-10' });

  expect(await secondAccount.listRecords('sets')).toEqual([]);
});

test("erases one player's rows and no others", async () => {
  const storage = createMemoryStorage(new Map([['device/id', 'phone-a']]));
  const phone = await createPhone({ storage });
  await phone.store.records.saveRecord('sets', createSetLog());

  await phone.store.storage.erase();

  expect([...storage.rows.keys()]).toEqual(['device/id']);
});

test('refuses data stored in a later format', async () => {
  const storage = createMemoryStorage(new Map([['player/user-1/formatVersion', '2']]));

  await expect(createPhone({ storage })).rejects.toThrow('Stored format version is 2');
});

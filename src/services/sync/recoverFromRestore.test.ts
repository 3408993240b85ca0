import { apiClient } from '@/services/api/client';
import { createAccount, createFixture, createSetLog, createTeam } from '@test/factories/records';
import { createPhone } from '@test/support/createPhone';

import { InMemoryApi } from '@dev/inMemoryApi/InMemoryApi';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi(createAccount());
  apiClient.defaults.adapter = api.adapter;
});

describe('after the server is restored from a backup', () => {
  /** Replaces the server with one that holds no record or team. */
  function restoreEmptyBackup() {
    api = new InMemoryApi(createAccount());
    api.restoredAt = Date.parse('2026-10-12T07:00:00Z');
    apiClient.defaults.adapter = api.adapter;
  }

  test('resends an acknowledged record from a month that is not loaded', async () => {
    const phone = await createPhone();
    await phone.store.records.saveRecord('sets', createSetLog({ date: '2026-01-12', kg: 90 }));
    await phone.sync();
    await phone.restart();
    restoreEmptyBackup();

    await phone.sync();

    expect(api.listRecords('sets')).toMatchObject([{ kg: 90 }]);
  });

  test('pulls a record whose version is below the earlier cursor', async () => {
    for (const kg of [60, 70, 80]) api.saveRecord('sets', createSetLog({ kg }));
    const phone = await createPhone();
    await phone.sync();
    restoreEmptyBackup();
    api.saveRecord('sets', createSetLog({ kg: 90 }));

    await phone.sync();

    expect((await phone.listRecords('sets')).map(({ kg }) => kg)).toEqual([60, 70, 80, 90]);
  });

  test('drops a team fixture that the backup lacks, so that re-entering it does not double it', async () => {
    const team = createTeam();
    api.saveTeam(team, [createFixture({ opponent: 'Holt' })]);
    const phone = await createPhone();
    await phone.sync();
    restoreEmptyBackup();
    api.saveTeam(team);
    api.saveTeam(team, [createFixture({ opponent: 'Holt' })]);

    await phone.sync();

    expect(phone.store.teams.getRow(team.id).fixtures).toHaveLength(1);
  });

  test('resends only once', async () => {
    const phone = await createPhone();
    await phone.store.records.saveRecord('sets', createSetLog());
    await phone.sync();
    restoreEmptyBackup();
    await phone.sync();
    await phone.restart();
    api.requestLog.length = 0;

    await phone.sync();

    expect(api.requestLog).toEqual(['GET /versions']);
  });
});

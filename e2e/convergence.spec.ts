import { expect, test } from '@playwright/test';
import { AxiosError } from 'axios';
import * as fc from 'fast-check';

import { apiClient } from '@/services/api/client';
import { createSyncApi, type SyncApi } from '@/services/api/sync';
import { createCheckIn, createSetLog } from '@test/factories/records';
import { createPhone, type Phone } from '@test/support/createPhone';

import { callApi, listRecords } from './support/backend';
import { API_URL } from './support/environment';

const SCHEDULE_COUNT = Number(process.env.CONVERGENCE_SCHEDULES ?? 40);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 80);
const DAY_MS = 86_400_000;
// January is older than the months that start-up loads.
const DATES = ['2026-01-12', '2026-09-28', '2026-10-12'];

type Fault = 'none' | 'droppedRequest' | 'lostResponse' | 'repeatedRequest';

const faultArbitrary = fc.constantFrom<Fault>(
  'none',
  'none',
  'droppedRequest',
  'lostResponse',
  'repeatedRequest',
);
const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('logSet'), date: fc.constantFrom(...DATES) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constant('editSet'), setIndex: fc.nat(), kg: fc.nat(300) }),
  },
  fc.record({ kind: fc.constant('deleteSet'), setIndex: fc.nat() }),
  fc.record({
    kind: fc.constant('checkIn'),
    date: fc.constantFrom(...DATES),
    sleep: fc.integer({ min: 1, max: 5 }),
  }),
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      faults: fc.array(faultArbitrary, { maxLength: 5 }),
    }),
  },
  fc.record({ kind: fc.constant('restart') }),
  fc.record({
    kind: fc.constant('skewClock'),
    milliseconds: fc.integer({ min: -200 * DAY_MS, max: 200 * DAY_MS }),
  }),
);
const scheduleArbitrary = fc.array(fc.record({ phoneIndex: fc.nat(1), action: actionArbitrary }), {
  minLength: 10,
  maxLength: 30,
});

/** Returns `api` with each call suffering the next fault taken from `faults`. */
function injectFaults(api: SyncApi, faults: Fault[]): SyncApi {
  const wrapCall =
    (call) =>
    async (...parameters) => {
      const fault = faults.shift() ?? 'none';
      if (fault === 'droppedRequest') throw new AxiosError('Network Error');
      if (fault === 'repeatedRequest') await call(...parameters);
      const response = await call(...parameters);
      if (fault === 'lostResponse') throw new AxiosError('Network Error');
      return response;
    };
  return Object.fromEntries(
    Object.entries(api).map(([name, call]) => [name, wrapCall(call)]),
  ) as SyncApi;
}

async function runSchedule(schedule) {
  const player = await callApi(null, 'POST /dev/players', {});
  const faults: Fault[] = [];
  const api = injectFaults(createSyncApi(player.token), faults);
  const phones = [
    await createPhone({ api, deviceId: 'phone-a' }),
    await createPhone({ api, deviceId: 'phone-b' }),
  ];
  const loggedIds = new Set<string>();
  const deletedIds = new Set<string>();

  async function pickSet(phone: Phone, setIndex: number) {
    const sets = await phone.listRecords('sets');
    return sets[setIndex % sets.length];
  }

  const actions = {
    async logSet(phone: Phone, { date }) {
      const set = createSetLog({ date });
      loggedIds.add(set.id);
      await phone.store.records.saveRecord('sets', set);
    },
    async editSet(phone: Phone, { setIndex, kg }) {
      const set = await pickSet(phone, setIndex);
      if (set) await phone.store.records.saveRecord('sets', { ...set, kg });
    },
    async deleteSet(phone: Phone, { setIndex }) {
      const set = await pickSet(phone, setIndex);
      if (!set) return;
      deletedIds.add(set.id);
      await phone.store.records.deleteRecord('sets', set);
    },
    checkIn: (phone: Phone, { date, sleep }) =>
      phone.store.records.saveRecord('checkIns', createCheckIn({ date, sleep })),
    async sync(phone: Phone, action) {
      faults.push(...action.faults);
      await phone.sync().catch((error) => expect(error.message).toBe('Network Error'));
      faults.length = 0;
    },
    restart: (phone: Phone) => phone.restart(),
    skewClock: (phone: Phone, { milliseconds }) => (phone.clock.time += milliseconds),
  };
  for (const { phoneIndex, action } of schedule)
    await actions[action.kind](phones[phoneIndex], action);
  for (const phone of [...phones, ...phones]) await phone.sync();
  return { player, phones, keptIds: [...loggedIds].filter((id) => !deletedIds.has(id)) };
}

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

test('two phones and the server converge with no logged set lost or doubled', async () => {
  test.setTimeout(60_000 + SCHEDULE_COUNT * 5000);
  apiClient.defaults.baseURL = API_URL;

  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const { player, phones, keptIds } = await runSchedule(schedule);

    for (const name of ['sets', 'checkIns'] as const) {
      const serverRecords = sortById(await listRecords(player, name));
      for (const phone of phones)
        expect(sortById(await phone.listRecords(name))).toEqual(serverRecords);
    }
    const setIds = (await phones[0].listRecords('sets')).map((set) => set.id);
    expect(setIds).toEqual(expect.arrayContaining(keptIds));
    expect(new Set(setIds).size).toBe(setIds.length);
    expect(phones.flatMap((phone) => phone.store.records.state.getState().queuedRows)).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
});

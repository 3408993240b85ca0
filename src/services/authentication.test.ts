import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAuthStore } from '@/store/authStore';
import { selectLoadedRecords } from '@/store/player/recordSelectors';
import { addAccountRoutes } from '@dev/inMemoryApi/addAccountRoutes';
import { InMemoryApi } from '@dev/inMemoryApi/InMemoryApi';
import { createFakeNotifications } from '@dev/notifications.fake';
import { plainTokenStorage } from '@dev/tokenStorage.fake';
import { createAccount, createSetLog } from '@test/factories/records';

import { apiClient } from './api/client';
import { restoreSignIn, signIn, signOut, watchForRefusedToken } from './authentication';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'phone-a' }));

const services = {
  apiUrl: 'http://localhost',
  clock: { now: () => new Date('2026-10-12T08:00:00Z') },
  tokenStorage: plainTokenStorage,
  notifications: createFakeNotifications(),
};

let api: InMemoryApi;
let stopWatching: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  api = new InMemoryApi(createAccount());
  addAccountRoutes(api);
  apiClient.defaults.adapter = api.adapter;
  stopWatching = watchForRefusedToken(services);
  await signIn(services, 'first-token', api.account);
});

afterEach(() => {
  stopWatching();
  jest.clearAllTimers();
});

function getPlayer() {
  return useAuthStore.getState().player;
}

function listLoads() {
  return selectLoadedRecords(getPlayer().store.records.state.getState(), 'sets').map(
    ({ kg }) => kg,
  );
}

async function restartApp() {
  await jest.advanceTimersByTimeAsync(0);
  useAuthStore.setState(useAuthStore.getInitialState());
  await restoreSignIn(services);
}

/** Starts a sync whose push of sets gets no response until the returned function is called. */
async function startDelayedPush() {
  let sendResponse;
  api.addRoute('PUT /records/sets', ({ body }) => {
    const results = body.records.map(({ id }) => ({ id, status: 'stored', record: null }));
    return new Promise((resolve) => (sendResponse = () => resolve({ results })));
  });
  void getPlayer().sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  return sendResponse;
}

test('keeps a set logged after the next sign-in when an earlier sync is answered late', async () => {
  await getPlayer().store.records.saveRecord('sets', createSetLog({ kg: 100 }));
  const sendResponse = await startDelayedPush();
  await signOut(services);
  await signIn(services, 'second-token', api.account);
  await getPlayer().store.records.saveRecord('sets', createSetLog({ kg: 105 }));

  sendResponse();
  await restartApp();

  expect(listLoads()).toEqual([100, 105]);
});

test("finishes erasing a deleted account's data at the launch after a kill", async () => {
  await getPlayer().store.records.saveRecord('sets', createSetLog());
  api.refuseRoute('GET /versions', 401, 'account_deleted');
  const removeRows = AsyncStorage.multiRemove.getMockImplementation();
  AsyncStorage.multiRemove.mockImplementation((keys) =>
    keys[0].startsWith('player/') ? new Promise(() => undefined) : removeRows(keys),
  );
  void getPlayer().sync.syncNow();
  await restartApp();
  AsyncStorage.multiRemove.mockImplementation(removeRows);

  await getPlayer()?.sync.syncNow();

  expect(await AsyncStorage.getAllKeys()).toEqual(['device/id']);
});

test('stays signed in when a 401 answers the token of an earlier sign-in', async () => {
  api.refuseRoute('GET /versions', 401, 'account_deleted');
  const headers = { Authorization: 'Bearer earlier-token' };

  await apiClient.get('/versions', { headers }).catch(() => undefined);

  expect(useAuthStore.getState().status).toBe('signedIn');
});

test("shows a second account none of the first one's unsent sets", async () => {
  await getPlayer().store.records.saveRecord('sets', createSetLog());
  await signOut(services);

  await signIn(services, 'second-token', createAccount({ id: 'second-account' }));

  expect(listLoads()).toEqual([]);
});

test("sends none of the first account's unsent sets with the second one's token", async () => {
  await getPlayer().store.records.saveRecord('sets', createSetLog());
  await signOut(services);
  await signIn(services, 'second-token', createAccount({ id: 'second-account' }));

  await getPlayer().sync.syncNow();

  expect(api.listRecords('sets')).toEqual([]);
});

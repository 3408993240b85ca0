import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { signIn, signOut } from '@/services/authentication';
import { useAuthStore } from '@/store/authStore';
import { createFixture, createSetLog } from '@test/factories/records';
import { createCaseEvents } from '@test/factories/safety';
import { pressButton } from '@test/support/pressControls';
import { advanceTime, renderApp, syncApp } from '@test/support/renderApp';

async function queueSets(setCount: number) {
  for (let setNumber = 1; setNumber <= setCount; setNumber += 1) {
    await act(() =>
      useAuthStore.getState().player?.store.records.saveRecord('sets', createSetLog({ setNumber })),
    );
  }
}

async function listPlayerKeys() {
  await advanceTime(0);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('player/'));
}

test('shows that everything is backed up', async () => {
  await renderApp({ url: '/settings/sync' });

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

test('counts unsent changes while offline', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.isOffline = true;

  await queueSets(1);
  await syncApp();

  expect(screen.getByText('1 change saved on this phone, not sent yet')).toBeOnTheScreen();
});

test('lists a record that the server rejected', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.refuseRoute('PUT /records/sets', 422, 'validation_failed');

  await queueSets(1);
  await syncApp();

  expect(screen.getByText('A logged set')).toBeOnTheScreen();
});

test('removes a rejected record once the discard is confirmed', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.refuseRoute('PUT /records/sets', 422, 'validation_failed');
  await queueSets(1);
  await syncApp();

  await pressButton('Discard');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

test('offers no way to discard a rejected head-injury entry', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.refuseRoute('PUT /records/headInjuryEvents', 422, 'validation_failed');
  const { store } = useAuthStore.getState().player;
  await act(() => store.records.saveRecord('headInjuryEvents', createCaseEvents(1)[0]));

  await syncApp();

  expect(screen.getByText('A head-injury entry')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('syncs shortly after a write', async () => {
  const records = { extraFixtures: [createFixture({ id: 'game' })] };
  const { api } = await renderApp({ url: '/fixtures', records });

  await pressButton(/Mark as missing/);
  await advanceTime(500);

  expect(api.listRecords('availability')).toMatchObject([{ id: 'game', status: 'missing' }]);
});

test('syncs on returning to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { api } = await renderApp({ url: '/settings/sync' });
  api.requestLog.length = 0;

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    await act(() => listener('active'));
  await advanceTime(0);

  expect(api.requestLog).toContain('GET /versions');
});

test('syncs on reconnection, without waiting for the retry', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.isOffline = true;
  await queueSets(1);
  await syncApp();
  api.isOffline = false;

  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(() => listener({ isConnected: true }));
  await advanceTime(0);

  expect(api.listRecords('sets')).toHaveLength(1);
});

describe('a stored row that cannot be read', () => {
  async function launchWithCorruptRow() {
    const app = await renderApp({ url: '/settings/sync' });
    await advanceTime(1000);
    const key = `player/${app.api.account.id}/records/profile/all`;
    const intactRow = await AsyncStorage.getItem(key);
    await AsyncStorage.setItem(key, '[{"id":');
    await app.restart();
    return { ...app, repairRow: () => AsyncStorage.setItem(key, intactRow) };
  }

  test('opens the app on a retry once it can', async () => {
    const app = await launchWithCorruptRow();
    await app.repairRow();

    await pressButton('Try again');
    await advanceTime(0);

    expect(app.getPathname()).toBe('/');
  });

  test('leaves the safety guidance in reach', async () => {
    const app = await launchWithCorruptRow();

    await pressButton('Hurt? Get safety advice now');

    expect(app.getPathname()).toBe('/guidance');
  });

  test('can be replaced from the backup', async () => {
    const app = await launchWithCorruptRow();

    await pressButton('Start again from my backup');
    await pressButton('Clear and sign out');
    await advanceTime(0);
    await act(() => signIn(app.services, 'new-token', app.api.account));
    await syncApp();

    expect(app.getPathname()).toBe('/');
  });
});

test('shows a failed write to storage', async () => {
  await renderApp({ url: '/settings/sync' });
  jest
    .mocked(AsyncStorage.multiSet)
    .mockRejectedValueOnce(new Error('full'))
    .mockRejectedValueOnce(new Error('full'));

  await queueSets(1);
  await advanceTime(0);

  expect(screen.getByText("Your phone couldn't save that")).toBeOnTheScreen();
});

test('stays signed in when the server answers 503 at launch', async () => {
  const app = await renderApp();
  app.api.refuseRoute('GET /versions', 503, 'unavailable');

  await app.restart('/settings/sync');

  expect(await screen.findByText("We can't sync just now")).toBeOnTheScreen();
});

test('returns to Welcome on a 401', async () => {
  const app = await renderApp({ url: '/settings/sync' });
  app.api.refuseRoute('GET /versions', 401, 'unauthenticated');

  await syncApp();

  expect(app.getPathname()).toBe('/welcome');
});

test('uploads sets queued before a 401 once, after the next sign-in', async () => {
  const { api, services } = await renderApp({ url: '/settings/sync' });
  await queueSets(3);
  const removeRefusal = api.refuseRoute('PUT /records/sets', 401, 'unauthenticated');
  await syncApp();
  removeRefusal();

  await act(() => signIn(services, 'new-token', api.account));
  await syncApp();

  expect(api.listRecords('sets').map((set) => set.setNumber)).toEqual([1, 2, 3]);
});

test("erases the player's data when the server reports the account deleted", async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  await queueSets(1);
  api.refuseRoute('PUT /records/sets', 401, 'account_deleted');

  await syncApp();

  expect(await listPlayerKeys()).toEqual([]);
});

test("erases the player's data on sign-out when nothing is unsent", async () => {
  const { services } = await renderApp({ url: '/settings/sync' });
  await syncApp();

  await act(() => signOut(services));

  expect(await listPlayerKeys()).toEqual([]);
});

test('keeps unsent sets on the phone after an offline sign-out', async () => {
  const { api, services } = await renderApp({ url: '/settings/sync' });
  api.isOffline = true;
  await queueSets(1);

  await act(() => signOut(services));

  expect(await listPlayerKeys()).toContain(`player/${api.account.id}/records/sets/2026-10`);
});

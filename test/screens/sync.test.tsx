import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { signIn, signOut } from '@/services/authentication';
import { useAuthStore } from '@/store/authStore';
import { createSetLog } from '@test/factories/records';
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

  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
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

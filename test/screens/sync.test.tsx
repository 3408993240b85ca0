import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useAuthStore } from '@/store/authStore';
import { createSetLog } from '@test/factories/records';
import { advanceTime, renderApp, syncApp } from '@test/support/renderApp';

async function logSet() {
  await act(() => useAuthStore.getState().player?.store.records.saveRecord('sets', createSetLog()));
}

test('shows that everything is backed up', async () => {
  await renderApp({ url: '/settings/sync' });

  expect(await screen.findByText('All backed up')).toBeOnTheScreen();
});

test('counts unsent changes while offline', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.isOffline = true;

  await logSet();
  await syncApp();

  expect(screen.getByText('1 change saved on this phone, not sent yet')).toBeOnTheScreen();
});

test('lists a record that the server rejected', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.refuseRoute('PUT /records/sets', 422, 'validation_failed');

  await logSet();
  await syncApp();

  expect(screen.getByText('A logged set')).toBeOnTheScreen();
});

test('removes a rejected record once the discard is confirmed', async () => {
  const { api } = await renderApp({ url: '/settings/sync' });
  api.refuseRoute('PUT /records/sets', 422, 'validation_failed');
  await logSet();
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

  await logSet();
  await advanceTime(0);

  expect(screen.getByText("Your phone couldn't save that")).toBeOnTheScreen();
});

test('stays signed in when the server answers 503 at launch', async () => {
  const app = await renderApp();
  app.api.refuseRoute('GET /versions', 503, 'unavailable');

  await app.restart('/settings/sync');

  expect(await screen.findByText("We can't sync just now")).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { apiClient, setApiToken } from '@/services/api/client';
import { restoreSignIn, signIn } from '@/services/authentication';
import { queryClient } from '@/services/queryClient';
import { type Services, ServicesContext } from '@/services/ServicesContext';
import { useAuthStore } from '@/store/authStore';
import type { CollectionName } from '@/store/player/collections';
import { setPendingCode } from '@/store/pendingCodeStore';
import { usePreferencesStore } from '@/store/preferencesStore';
import { hideToast } from '@/store/toastStore';
import type { Account, Collections, Fixture, Team } from '@/types/records';
import { createFakeBilling } from '@dev/billing.fake';
import { TypedDatePicker } from '@dev/DatePicker.fake';
import { addAccountRoutes, IN_MEMORY_TOKEN } from '@dev/inMemoryApi/addAccountRoutes';
import { InMemoryApi } from '@dev/inMemoryApi/InMemoryApi';
import { createFakeMotionSensor } from '@dev/motionSensor.fake';
import { createFakeNotifications } from '@dev/notifications.fake';
import { plainTokenStorage } from '@dev/tokenStorage.fake';
import {
  createAccount,
  createProfile,
  createSaturdayFixtures,
  createSeason,
  TODAY,
} from '@test/factories/records';

export interface AppOptions {
  url?: string;
  /** Local time at launch. The clock then follows Jest's fake timers. */
  now?: string;
  isSignedIn?: boolean;
  account?: Partial<Account>;
  /** The server's records. `profile` and `seasons` default to one of each. */
  records?: { [Name in CollectionName]?: Collections[Name][] };
  teams?: { team: Team; fixtures: Fixture[] }[];
  services?: Partial<Services>;
  /** Runs before the first request, to add routes or faults. */
  prepareApi?(api: InMemoryApi): void;
}

function createApi({ account, records, teams = [], prepareApi }: AppOptions) {
  const api = new InMemoryApi(createAccount(account));
  addAccountRoutes(api);
  for (const [name, list] of Object.entries({
    profile: [createProfile()],
    seasons: [createSeason()],
    ...records,
  })) {
    for (const data of list) api.saveRecord(name as CollectionName, data);
  }
  for (const { team, fixtures } of teams) api.saveTeam(team, fixtures);
  prepareApi?.(api);
  return api;
}

/** Drops what the app holds in memory, as when its process ends. */
function resetProcessState() {
  useAuthStore.getState().player?.sync.stop();
  useAuthStore.setState(useAuthStore.getInitialState());
  setApiToken(null);
  queryClient.clear();
  hideToast();
}

/** Runs the timers of the next `milliseconds`, and the work that they start. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs a sync, so that the in-memory API and the app hold the same records. */
export async function syncApp() {
  await act(async () => void (await useAuthStore.getState().player?.sync.syncNow()));
}

/** Types `text` into the date or time picker that is open. */
export async function confirmPickerValue(text: string) {
  await fireEvent.changeText(await screen.findByLabelText(/YYYY-MM-DD|HH:MM/), text);
  await fireEvent.press(screen.getByRole('button', { name: 'Set' }));
}

/** Launches the whole app against the in-memory API, by default as a signed-in prop on `TODAY`. */
export async function renderApp(options: AppOptions = {}) {
  const { url = '/', now = `${TODAY}T08:00:00`, isSignedIn = true } = options;
  jest.useFakeTimers({ now: new Date(now) });
  resetProcessState();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  setPendingCode(null);
  await AsyncStorage.clear();

  const api = createApi(options);
  apiClient.defaults.adapter = api.adapter;
  const services = {
    apiUrl: 'http://localhost',
    clock: { now: () => new Date() },
    billing: createFakeBilling(),
    motionSensor: createFakeMotionSensor(),
    tokenStorage: plainTokenStorage,
    notifications: createFakeNotifications(),
    shareFile: jest.fn(async () => undefined),
    DatePicker: TypedDatePicker,
    ...options.services,
  };
  if (isSignedIn) {
    await signIn(services, IN_MEMORY_TOKEN, api.account);
    await useAuthStore.getState().player?.sync.syncNow();
    await useAuthStore.getState().player?.store.storage.flush();
    resetProcessState();
  }

  async function launch(initialUrl: string) {
    await restoreSignIn(services);
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    );
    const view = await renderRouter('src/app', { initialUrl, wrapper });
    await advanceTime(0);
    return view;
  }

  let view = await launch(url);
  return {
    api,
    services,
    getPathname: () => view.getPathname(),
    /** Kills the app and launches it again on the same storage. */
    async restart(initialUrl = '/') {
      await advanceTime(0);
      await view.unmount();
      resetProcessState();
      view = await launch(initialUrl);
    },
  };
}

export type App = Awaited<ReturnType<typeof renderApp>>;

/** Like `renderApp`, for a player with a game every Saturday. */
export function renderAppWithGames({ records, ...options }: AppOptions = {}) {
  return renderApp({
    ...options,
    records: { extraFixtures: createSaturdayFixtures(), ...records },
  });
}

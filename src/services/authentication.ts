import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAxiosError } from 'axios';

import { useAuthStore } from '@/store/authStore';
import {
  loadDeviceId,
  readStoredAccount,
  removeStoredAccount,
  writeStoredAccount,
} from '@/store/deviceStorage';
import { openPlayerStore } from '@/store/player/openPlayerStore';
import { PlayerStorage } from '@/store/player/PlayerStorage';
import { hideToast } from '@/store/toastStore';
import type { Account } from '@/types/records';

import { apiClient, formatBearerHeader, setApiToken } from './api/client';
import { toApiError } from './api/errors';
import { createSyncApi } from './api/sync';
import { queryClient } from './queryClient';
import type { Services } from './ServicesContext';
import { runSync } from './sync/runSync';
import { SyncScheduler } from './sync/SyncScheduler';

async function openPlayer({ clock }: Services, token: string, account: Account): Promise<void> {
  const deviceId = await loadDeviceId();
  const store = await openPlayerStore({
    storage: AsyncStorage,
    userId: account.id,
    deviceId,
    clock,
  });
  const api = createSyncApi(token);
  const sync = new SyncScheduler(() =>
    runSync({ store, api, clock, onAccountChange: updateAccount }),
  );
  setApiToken(token);
  useAuthStore.setState({
    status: 'signedIn',
    account,
    player: { token, store, sync },
    signOutCause: null,
  });
}

async function removeSignIn({ tokenStorage, notifications }: Services): Promise<void> {
  await Promise.all([removeStoredAccount(), tokenStorage.deleteToken(), notifications.cancelAll()]);
}

/** Leaves the signed-in state. The player's stored data stays unless `shouldErase` is set. */
async function closePlayer(services: Services, shouldErase: boolean): Promise<void> {
  const { player } = useAuthStore.getState();
  if (player === null) return;
  player.sync.stop();
  setApiToken(null);
  useAuthStore.setState({ status: 'signedOut', account: null, player: null });
  queryClient.clear();
  hideToast();
  const { storage } = player.store;
  try {
    await (shouldErase ? storage.erase() : storage.close());
  } finally {
    // The token goes last: after a kill, its 401 is what makes the next launch finish an erase.
    await removeSignIn(services);
  }
}

/** Reopens the last sign-in from the phone's storage, with no network call. */
export async function restoreSignIn(services: Services): Promise<void> {
  apiClient.defaults.baseURL = services.apiUrl;
  try {
    const [token, account] = await Promise.all([
      services.tokenStorage.readToken(),
      readStoredAccount(),
    ]);
    if (token !== null && account !== null) await openPlayer(services, token, account);
    else useAuthStore.setState({ status: 'signedOut' });
  } catch {
    useAuthStore.setState({ status: 'unreadable' });
  }
}

/** Erases the rows that start-up could not open, and signs out. The next sign-in pulls the server's copy. */
export async function eraseUnreadableData(services: Services): Promise<void> {
  const account = await readStoredAccount().catch(() => null);
  if (account !== null) await new PlayerStorage(AsyncStorage, account.id).erase();
  await removeSignIn(services);
  useAuthStore.setState({ status: 'signedOut' });
}

export async function signIn(services: Services, token: string, account: Account): Promise<void> {
  // The account is written last: start-up must never pair it with another player's token.
  await removeStoredAccount();
  await services.tokenStorage.writeToken(token);
  await writeStoredAccount(account);
  await openPlayer(services, token, account);
}

export async function updateAccount(account: Account): Promise<void> {
  // A response can arrive after its player has signed out.
  if (useAuthStore.getState().account?.id !== account.id) return;
  useAuthStore.setState({ account });
  await writeStoredAccount(account);
}

/** Signs out, offline too. The player's data is erased from the phone unless some of it is unsent. */
export async function signOut(services: Services): Promise<void> {
  const { player } = useAuthStore.getState();
  if (player === null) return;
  const headers = { Authorization: formatBearerHeader(player.token) };
  // If the server is unreachable, the deleted token expires by itself.
  apiClient.post('/auth/sign-out', undefined, { headers }).catch(() => undefined);
  await closePlayer(services, player.store.records.state.getState().queuedRows.length === 0);
}

/** Erases the player from the phone, after the server has deleted the account. */
export function forgetAccount(services: Services): Promise<void> {
  return closePlayer(services, true);
}

/** Signs out when the server refuses the current token. Returns the function that stops watching. */
export function watchForRefusedToken(services: Services): () => void {
  const interceptorId = apiClient.interceptors.response.use(undefined, async (error: unknown) => {
    const { status, code } = toApiError(error);
    const { player } = useAuthStore.getState();
    const sentHeader = isAxiosError(error) ? error.config?.headers.Authorization : undefined;
    if (status === 401 && player !== null && sentHeader === formatBearerHeader(player.token)) {
      const isDeleted = code === 'account_deleted';
      useAuthStore.setState({ signOutCause: isDeleted ? 'accountDeleted' : 'expired' });
      await closePlayer(services, isDeleted);
    }
    throw error;
  });
  return () => apiClient.interceptors.response.eject(interceptorId);
}

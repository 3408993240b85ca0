import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { subscribeToServerChanges } from '@/services/sync/subscribeToServerChanges';
import { useAuthStore } from '@/store/authStore';

// The link state is enough to trigger a sync; by default NetInfo would also poll a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** While signed in, syncs at once, on reconnect, on foreground, and when the server reports a change. */
export function useSyncTriggers(): void {
  const { apiUrl } = useServices();
  const player = useAuthStore((state) => state.player);

  useEffect(() => {
    if (player === null) return;
    const syncNow = () => void player.sync.syncNow();
    syncNow();
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) syncNow();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') syncNow();
    });
    const unsubscribeFromServer = subscribeToServerChanges(apiUrl, player.token, syncNow);
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      unsubscribeFromServer();
    };
  }, [player, apiUrl]);
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { type AppStage, useAppStage } from '@/hooks/root/useAppStage';
import { useNotificationTaps } from '@/hooks/root/useNotificationTaps';
import { useSyncTriggers } from '@/hooks/sync/useSyncTriggers';

import { AfterFirstFrame } from './AfterFirstFrame';

const ROUTE_BY_STAGE: Record<AppStage, string> = {
  ready: '(app)',
  signedOut: '(auth)',
  firstSync: 'first-sync',
  onboarding: '(onboarding)',
  unreadable: 'unreadable-storage',
};

function SyncTriggers(): null {
  useSyncTriggers();
  return null;
}

/** Opens the one route group that fits the player's stage. Routes outside the groups are public. */
export function RootNavigator(): ReactElement {
  const stageRoute = ROUTE_BY_STAGE[useAppStage()];
  useNotificationTaps();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        {Object.values(ROUTE_BY_STAGE).map((route) => (
          <Stack.Protected key={route} guard={route === stageRoute} redirectTo={stageRoute}>
            <Stack.Screen name={route} options={{ animation: 'fade' }} />
          </Stack.Protected>
        ))}
      </Stack>
      <AfterFirstFrame>
        <SyncTriggers />
      </AfterFirstFrame>
    </>
  );
}

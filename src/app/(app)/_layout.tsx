import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { AfterFirstFrame } from '@/components/root/AfterFirstFrame';
import { SignedInOnly } from '@/components/root/SignedInOnly';
import { SessionTimerNotifier } from '@/components/session/SessionTimerNotifier';
import { StorageFailureBanner } from '@/components/sync/StorageFailureBanner';
import { PlanProvider } from '@/components/week/PlanProvider';
import { usePendingCodeRedirect } from '@/hooks/teams/usePendingCodeRedirect';

// A screen opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  usePendingCodeRedirect();
  return (
    <SignedInOnly>
      <StorageFailureBanner />
      <PlanProvider>
        {/* From iOS 26 a swipe anywhere goes back, which would take the drag of a slider. */}
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
        <AfterFirstFrame>
          <ReminderScheduler />
          <SessionTimerNotifier />
        </AfterFirstFrame>
      </PlanProvider>
    </SignedInOnly>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SignedInOnly } from '@/components/root/SignedInOnly';

export default function OnboardingLayout(): ReactElement {
  return (
    <SignedInOnly>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedInOnly>
  );
}

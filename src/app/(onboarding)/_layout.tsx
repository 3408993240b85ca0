import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAuthStore } from '@/store/authStore';

const STEPS_THAT_NEED_AGE = ['parent', 'position', 'training', 'strength', 'club', 'week'];

export default function OnboardingLayout(): ReactElement | null {
  const account = useAuthStore((state) => state.account);
  // Signing out empties the store before the navigator has removed this group.
  if (account === null) return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="onboarding/index" />
      <Stack.Screen name="onboarding/about" />
      <Stack.Protected guard={account.dateOfBirth !== null}>
        {STEPS_THAT_NEED_AGE.map((step) => (
          <Stack.Screen key={step} name={`onboarding/${step}`} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

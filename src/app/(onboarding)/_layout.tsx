import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SignedInOnly } from '@/components/root/SignedInOnly';
import { useAuthStore } from '@/store/authStore';

export const unstable_settings = { anchor: 'onboarding/index' };

const STEPS_THAT_NEED_AGE = ['parent', 'position', 'training', 'strength', 'club', 'week'];

export default function OnboardingLayout(): ReactElement {
  const hasDateOfBirth = useAuthStore((state) => Boolean(state.account?.dateOfBirth));
  return (
    <SignedInOnly>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="onboarding/index" />
        <Stack.Screen name="onboarding/about" />
        <Stack.Protected guard={hasDateOfBirth}>
          {STEPS_THAT_NEED_AGE.map((step) => (
            <Stack.Screen key={step} name={`onboarding/${step}`} />
          ))}
        </Stack.Protected>
      </Stack>
    </SignedInOnly>
  );
}

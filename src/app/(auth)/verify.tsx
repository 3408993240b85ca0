import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PasscodeScreen } from '@/components/auth/PasscodeScreen';

export default function VerifyRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <PasscodeScreen email={email} /> : <Redirect href="/welcome" />;
}

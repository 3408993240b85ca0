import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useOnboarding } from '@/hooks/useOnboarding';

export default function ResumeOnboardingScreen(): ReactElement {
  const { resumeStep } = useOnboarding();
  return <Redirect href={`/onboarding/${resumeStep}`} />;
}

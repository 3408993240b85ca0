import type { ReactElement } from 'react';

import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { SeasonForm } from '@/components/seasonSettings/SeasonForm';
import { Screen } from '@/components/ui/Screen';
import { playHaptic } from '@/services/haptics';

/** The last step. Once a season exists, the root navigator opens the tabs. */
export default function WeekStepScreen(): ReactElement {
  return (
    <Screen>
      <OnboardingHeader step="week" />
      <SeasonForm onDone={() => playHaptic('success')} />
    </Screen>
  );
}

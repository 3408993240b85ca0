import type { ReactElement } from 'react';

import { SeasonForm } from '@/components/seasonSettings/SeasonForm';
import { playHaptic } from '@/services/haptics';

import { OnboardingHeader } from './OnboardingHeader';

/** The last step. Once a season exists, the root navigator opens the tabs. */
export function WeekStep(): ReactElement {
  return (
    <SeasonForm header={<OnboardingHeader step="week" />} onDone={() => playHaptic('success')} />
  );
}

import { Activity, useState, type ReactElement } from 'react';

import type { OnboardingStep } from '@/domain/account/onboarding';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useOnboarding } from '@/hooks/account/useOnboarding';

import { AboutStep } from './AboutStep';
import { ClubStep } from './ClubStep';
import { ParentStep } from './ParentStep';
import { PositionStep } from './PositionStep';
import { StrengthStep } from './StrengthStep';
import { TrainingStep } from './TrainingStep';
import { WeekStep } from './WeekStep';

const STEP_ELEMENTS: Record<OnboardingStep, ReactElement> = {
  about: <AboutStep />,
  parent: <ParentStep />,
  position: <PositionStep />,
  training: <TrainingStep />,
  strength: <StrengthStep />,
  club: <ClubStep />,
  week: <WeekStep />,
};

/** Shows the current step. Visited steps stay mounted and hidden, so that going back loses nothing typed. */
export function OnboardingSteps(): ReactElement[] {
  const { currentStep, previousStep, openStep } = useOnboarding();
  const [visitedSteps, setVisitedSteps] = useState([currentStep]);
  useAndroidBack(previousStep && (() => openStep(previousStep)));

  if (!visitedSteps.includes(currentStep)) setVisitedSteps([...visitedSteps, currentStep]);

  return visitedSteps.map((step) => (
    <Activity key={step} mode={step === currentStep ? 'visible' : 'hidden'}>
      {STEP_ELEMENTS[step]}
    </Activity>
  ));
}

import { useFocusEffect } from 'expo-router';
import { Activity, useCallback, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { OnboardingStep } from '@/domain/account/onboarding';
import { useOnboarding } from '@/hooks/useOnboarding';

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

/** Makes Android's back button open the previous step. On the first step it leaves the app as usual. */
function useBackToPreviousStep(): void {
  const { previousStep, openStep } = useOnboarding();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || previousStep === undefined) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [previousStep, openStep]),
  );
}

/** Shows the current step. Visited steps stay mounted and hidden, so that going back loses nothing typed. */
export function OnboardingSteps(): ReactElement[] {
  const { currentStep } = useOnboarding();
  const [visitedSteps, setVisitedSteps] = useState([currentStep]);
  useBackToPreviousStep();

  if (!visitedSteps.includes(currentStep)) setVisitedSteps([...visitedSteps, currentStep]);

  return visitedSteps.map((step) => (
    <Activity key={step} mode={step === currentStep ? 'visible' : 'hidden'}>
      {STEP_ELEMENTS[step]}
    </Activity>
  ));
}

import {
  getCurrentStep,
  listOnboardingSteps,
  type OnboardingStep,
} from '@/domain/account/onboarding';
import { needsParentApproval } from '@/domain/account/planAccess';

import { useAccount } from './useAccount';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useToday } from '@/hooks/time/useToday';

interface Onboarding {
  steps: OnboardingStep[];
  currentStep: OnboardingStep;
  previousStep: OnboardingStep | undefined;
  openStep(step: OnboardingStep): void;
  /** Forgets the saved step, which opens the one that follows the account's details. */
  resetStep(): void;
}

/** The current step is stored on the phone, so that a restart resumes there. */
export function useOnboarding(): Onboarding {
  const account = useAccount();
  const today = useToday();
  const [savedStep, saveStep] = useLocalValue<OnboardingStep>('onboardingStep');
  const needsParent = needsParentApproval(account, today);
  const steps = listOnboardingSteps(needsParent);
  const currentStep = getCurrentStep({
    hasDateOfBirth: account.dateOfBirth !== null,
    needsParent,
    savedStep,
  });

  return {
    steps,
    currentStep,
    previousStep: steps[steps.indexOf(currentStep) - 1],
    openStep: saveStep,
    resetStep: () => saveStep(null),
  };
}

import { useRouter } from 'expo-router';

import {
  getResumeStep,
  listOnboardingSteps,
  type OnboardingStep,
} from '@/domain/account/onboarding';
import { CONSENT_AGE } from '@/domain/account/planAccess';
import { PROFILE_ID } from '@/domain/account/profile';
import { calculateAge } from '@/domain/calendar';

import { useAccount } from './useAccount';
import { useLocalValue } from './useLocalValue';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

interface Onboarding {
  steps: OnboardingStep[];
  resumeStep: OnboardingStep;
  openStep(step: OnboardingStep): void;
  /** Also works after a restart, when `step` is not in the history. */
  returnToStep(step: OnboardingStep): void;
}

export function useOnboarding(): Onboarding {
  const router = useRouter();
  const account = useAccount();
  const today = useToday();
  const hasProfile = useRecord('profile', PROFILE_ID) !== undefined;
  const [savedStep, saveStep] = useLocalValue<OnboardingStep>('onboardingStep');
  const needsParent =
    account.dateOfBirth !== null && calculateAge(account.dateOfBirth, today) < CONSENT_AGE;

  return {
    steps: listOnboardingSteps(needsParent),
    resumeStep: getResumeStep({ account, needsParent, hasProfile, savedStep }),
    openStep: (step) => {
      saveStep(step);
      router.navigate(`/onboarding/${step}`);
    },
    returnToStep: (step) => router.dismissTo(`/onboarding/${step}`),
  };
}

import type { Account } from '@/types/records';

const ONBOARDING_STEPS = [
  'about',
  'parent',
  'position',
  'training',
  'strength',
  'club',
  'week',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface OnboardingState {
  account: Account;
  needsParent: boolean;
  hasProfile: boolean;
  /** The step that this phone last moved to. */
  savedStep: OnboardingStep | null;
}

export function listOnboardingSteps(needsParent: boolean): OnboardingStep[] {
  return ONBOARDING_STEPS.filter((step) => needsParent || step !== 'parent');
}

/** Returns the step to open after a restart, or on another phone. */
export function getResumeStep({
  account,
  needsParent,
  hasProfile,
  savedStep,
}: OnboardingState): OnboardingStep {
  if (account.dateOfBirth === null) return 'about';
  if (needsParent && account.approval === 'none') return 'parent';
  if (!hasProfile) return 'position';
  return savedStep ?? 'training';
}

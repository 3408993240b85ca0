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

interface OnboardingState {
  hasDateOfBirth: boolean;
  needsParent: boolean;
  /** The step that this phone last moved to. */
  savedStep: OnboardingStep | null;
}

export function listOnboardingSteps(needsParent: boolean): OnboardingStep[] {
  return ONBOARDING_STEPS.filter((step) => needsParent || step !== 'parent');
}

/** Without a saved step that still applies, returns the one that follows the account's details. */
export function getCurrentStep({
  hasDateOfBirth,
  needsParent,
  savedStep,
}: OnboardingState): OnboardingStep {
  if (!hasDateOfBirth) return 'about';
  if (savedStep !== null && listOnboardingSteps(needsParent).includes(savedStep)) return savedStep;
  return needsParent ? 'parent' : 'position';
}

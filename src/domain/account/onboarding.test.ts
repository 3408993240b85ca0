import { createAccount } from '@test/factories/records';

import { getResumeStep, listOnboardingSteps, type OnboardingState } from './onboarding';

function createState(overrides: Partial<OnboardingState>): OnboardingState {
  return {
    account: createAccount(),
    needsParent: false,
    hasProfile: false,
    savedStep: null,
    ...overrides,
  };
}

it('leaves out the parent step for a player who needs no approval', () => {
  expect(listOnboardingSteps(false)).toEqual([
    'about',
    'position',
    'training',
    'strength',
    'club',
    'week',
  ]);
});

it('resumes at the first step without a date of birth', () => {
  expect(getResumeStep(createState({ account: createAccount({ dateOfBirth: null }) }))).toBe(
    'about',
  );
});

it('resumes at the parent step until a parent has been asked', () => {
  expect(
    getResumeStep(createState({ needsParent: true, account: createAccount({ approval: 'none' }) })),
  ).toBe('parent');
});

it('resumes past the parent step while approval is pending', () => {
  expect(
    getResumeStep(
      createState({ needsParent: true, account: createAccount({ approval: 'pending' }) }),
    ),
  ).toBe('position');
});

it('resumes at the saved step once a profile exists', () => {
  expect(getResumeStep(createState({ hasProfile: true, savedStep: 'club' }))).toBe('club');
});

it('resumes at the training step on a phone with no saved step', () => {
  expect(getResumeStep(createState({ hasProfile: true }))).toBe('training');
});

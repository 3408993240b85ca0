import { getCurrentStep, listOnboardingSteps } from './onboarding';

const ADULT = { hasDateOfBirth: true, needsParent: false, savedStep: null };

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

it('stays on the first step without a date of birth', () => {
  expect(getCurrentStep({ ...ADULT, hasDateOfBirth: false, savedStep: 'club' })).toBe('about');
});

it("follows an adult's details with the position step", () => {
  expect(getCurrentStep(ADULT)).toBe('position');
});

it("follows a young player's details with the parent step", () => {
  expect(getCurrentStep({ ...ADULT, needsParent: true })).toBe('parent');
});

it('resumes at the saved step', () => {
  expect(getCurrentStep({ ...ADULT, savedStep: 'club' })).toBe('club');
});

it('skips a saved parent step once the player has turned 16', () => {
  expect(getCurrentStep({ ...ADULT, savedStep: 'parent' })).toBe('position');
});

import { createProfile } from '@test/factories/records';

import { changePosition, createDefaultProfile } from './profile';

it.each([
  [34, false],
  [35, true],
])('starts a player aged %d with the 35+ setting %s', (age, expected) => {
  expect(createDefaultProfile('centres', age).over35).toBe(expected);
});

it('removes the lineout role of a forward who becomes a back', () => {
  const profile = createProfile({ positionGroup: 'backRow', lineoutRole: 'jumper' });

  expect(changePosition(profile, 'centres').lineoutRole).toBe('notApplicable');
});

it('gives a back who becomes a forward the lineout role "neither"', () => {
  const profile = createProfile({ positionGroup: 'centres', lineoutRole: 'notApplicable' });

  expect(changePosition(profile, 'backRow').lineoutRole).toBe('neither');
});

it('keeps the lineout role between forward positions', () => {
  const profile = createProfile({ positionGroup: 'backRow', lineoutRole: 'jumper' });

  expect(changePosition(profile, 'secondRow').lineoutRole).toBe('jumper');
});

import type { LineoutRole, PositionGroup, Profile } from '@/types/records';

export const PROFILE_ID = 'profile';

/** From this age the 35+ setting is offered, and starts switched on. */
export const VETERAN_AGE = 35;

export const SESSION_LENGTHS = [45, 60, 75] as const;
export const POSITION_GROUPS = [
  'frontRow',
  'secondRow',
  'backRow',
  'halfBacks',
  'centres',
  'backThree',
] as const;
const FORWARD_GROUPS: PositionGroup[] = ['frontRow', 'secondRow', 'backRow'];

export function isForward(positionGroup: PositionGroup): boolean {
  return FORWARD_GROUPS.includes(positionGroup);
}

/** Returns the profile of a new player, before onboarding asks how they train. */
export function createDefaultProfile(positionGroup: PositionGroup, age: number): Profile {
  return {
    id: PROFILE_ID,
    positionGroup,
    lineoutRole: resolveLineoutRole(positionGroup, 'notApplicable'),
    over35: age >= VETERAN_AGE,
    equipment: 'gym',
    sessionMinutes: 60,
    oneRmMode: 'estimated',
  };
}

/** A back has no lineout role, and a forward always has one. */
function resolveLineoutRole(positionGroup: PositionGroup, lineoutRole: LineoutRole): LineoutRole {
  if (!isForward(positionGroup)) return 'notApplicable';
  return lineoutRole === 'notApplicable' ? 'neither' : lineoutRole;
}

export function changePosition(profile: Profile, positionGroup: PositionGroup): Profile {
  return {
    ...profile,
    positionGroup,
    lineoutRole: resolveLineoutRole(positionGroup, profile.lineoutRole),
  };
}

import type { SessionRequest } from '@/domain/programme/types';

import { createProfile, TODAY } from './records';

/** An adult front-row player's 60-minute gym strength session, five days before a match. */
export function createSessionRequest(overrides: Partial<SessionRequest> = {}): SessionRequest {
  return {
    template: 'strengthA',
    profile: createProfile(),
    age: 25,
    phase: 'firstHalf',
    phaseWeekIndex: 5,
    weekStart: TODAY,
    equipment: 'gym',
    minutes: 60,
    daysToNextMatch: 5,
    includesSpeedBlock: false,
    includesHeavyLift: false,
    includesDeferredUpperBody: false,
    overrides: [],
    ...overrides,
  };
}

import { createSafetyReason } from '@/domain/safety/reasons';
import type { PainRestriction, SafetyStatus } from '@/domain/safety/types';
import { createMatch } from '@test/factories/planning';
import { createAnswers, createDayPlan, createPlannedSession } from '@test/factories/readiness';
import { createPainRestriction } from '@test/factories/safety';

import { findJumpRestriction, listAdviceTopics, listSupportOffers } from './guidance';

const CLEAR_STATUS: SafetyStatus = {
  lock: null,
  painRestrictions: [],
  recoveryOffer: null,
  returnDates: [],
  pauses: [],
};
const CLUB_NIGHT = { weekday: 0, time: '19:00' };

function createPainStatus(overrides: Partial<PainRestriction>): SafetyStatus {
  return { ...CLEAR_STATUS, painRestrictions: [createPainRestriction(overrides)] };
}

describe('findJumpRestriction', () => {
  test.each(['headInjury', 'emergency', 'illness'] as const)(
    'refuses jumps under a %s lock',
    (kind) => {
      const lock = { kind, reason: createSafetyReason('safety.headInjuryLock'), until: null };

      expect(findJumpRestriction({ ...CLEAR_STATUS, lock })).toBe('locked');
    },
  );

  test('refuses jumps on a painful knee', () => {
    expect(findJumpRestriction(createPainStatus({ area: 'knee' }))).toBe('pain');
  });

  test('refuses jumps with a red flag in any area', () => {
    expect(findJumpRestriction(createPainStatus({ area: 'shoulder', hasRedFlag: true }))).toBe(
      'pain',
    );
  });

  test('allows jumps with a painful wrist', () => {
    expect(findJumpRestriction(createPainStatus({ area: 'wrist' }))).toBeNull();
  });
});

describe('listSupportOffers', () => {
  test.each([
    ['soreness', 'pain'],
    ['sleep', 'illness'],
    ['energy', 'illness'],
    ['mood', 'support'],
  ])('a %s rating of 1 offers %s', (name, expectedOffer) => {
    expect(listSupportOffers(createAnswers({ [name]: 1 }))).toEqual([expectedOffer]);
  });

  test('offers each screen once', () => {
    expect(listSupportOffers(createAnswers({ sleep: 1, energy: 1 }))).toEqual(['illness']);
  });

  test('offers nothing for ratings of 2', () => {
    expect(listSupportOffers({ sleep: 2, soreness: 2, energy: 2, mood: 2 })).toEqual([]);
  });
});

test.each([
  { contents: 'nothing', day: {}, expectedTopics: ['rest'] },
  {
    contents: 'a match',
    day: { matches: [createMatch()], clubNight: CLUB_NIGHT },
    expectedTopics: ['match'],
  },
  { contents: 'a club night', day: { clubNight: CLUB_NIGHT }, expectedTopics: ['clubNight'] },
  {
    contents: 'a session and a club night',
    day: { sessions: [createPlannedSession()], clubNight: CLUB_NIGHT },
    expectedTopics: ['session', 'clubNight'],
  },
  {
    contents: 'a recovery session',
    day: { sessions: [createPlannedSession({ template: 'recovery' })] },
    expectedTopics: ['recovery'],
  },
  {
    contents: 'a started session',
    day: { sessions: [createPlannedSession({ status: 'inProgress', sessionId: 'session' })] },
    expectedTopics: ['sessionStarted'],
  },
  {
    contents: 'a skipped session',
    day: { sessions: [createPlannedSession({ status: 'skipped' })] },
    expectedTopics: ['rest'],
  },
])('a day with $contents gets advice on $expectedTopics', ({ day, expectedTopics }) => {
  expect(listAdviceTopics(createDayPlan(day))).toEqual(expectedTopics);
});

import { toLocalInstant, toTimeOfDay } from '@/domain/calendar';
import { createFixture, createProfile } from '@test/factories/records';

import {
  findCurrentStepIndex,
  findWarmUpMatchIndex,
  getMatchWarmUp,
  getStepStart,
} from './matchWarmUp';

const MATCH_DAY = '2026-10-17';
const KICKOFF = toLocalInstant(MATCH_DAY, '15:00');
const STEPS = getMatchWarmUp(createProfile());

function listStepIds(profile: Parameters<typeof createProfile>[0]): string[] {
  return getMatchWarmUp(createProfile(profile)).map((step) => step.id);
}

test('counts the steps back from kickoff', () => {
  const times = STEPS.map((step) => toTimeOfDay(getStepStart(step, KICKOFF)));

  expect(times).toEqual(['14:25', '14:30', '14:34', '14:36', '14:39', '14:44', '14:51', '14:55']);
});

test.each([
  ['14:24', -1],
  ['14:25', 0],
  ['14:41', 4],
  ['14:59', 7],
  ['15:00', 8],
])('at %s the step index for a 15:00 kickoff is %i', (time, expected) => {
  expect(findCurrentStepIndex(STEPS, KICKOFF, toLocalInstant(MATCH_DAY, time))).toBe(expected);
});

test('gives a 35+ player strides', () => {
  expect(listStepIds({ over35: true })[4]).toBe('strides');
});

test.each([
  ['backRow', 'setPiece'],
  ['centres', 'unitSkills'],
] as const)('the unit work of %s is %s', (positionGroup, expected) => {
  expect(listStepIds({ positionGroup })[5]).toBe(expected);
});

describe('findWarmUpMatchIndex', () => {
  const matches = [
    createFixture({ kickoffTime: '11:00' }),
    createFixture({ kickoffTime: '15:00' }),
  ];

  test.each([
    ['10:30', 0],
    ['12:00', 1],
    ['18:00', 1],
  ])('at %s, with games at 11:00 and 15:00, selects index %i', (time, expected) => {
    expect(findWarmUpMatchIndex(matches, toLocalInstant(MATCH_DAY, time))).toBe(expected);
  });

  test('selects a game with no kickoff time over one that has started', () => {
    const mixedMatches = [
      createFixture({ kickoffTime: null }),
      createFixture({ kickoffTime: '11:00' }),
    ];

    expect(findWarmUpMatchIndex(mixedMatches, toLocalInstant(MATCH_DAY, '12:00'))).toBe(0);
  });
});

import { createSession, createSetLog } from '@test/factories/records';

import { calculateSessionTotals, isAbandoned } from './sessionTotals';

const session = createSession({
  startedAt: '2026-10-12T07:00:00Z',
  finishedAt: '2026-10-12T07:20:00Z',
});

test('adds up time, sets and volume', () => {
  expect(calculateSessionTotals(session, [createSetLog(), createSetLog({ reps: 4 })])).toEqual({
    durationSeconds: 1200,
    setCount: 2,
    volumeKg: 900,
  });
});

test('does not count a skipped set', () => {
  expect(calculateSessionTotals(session, [createSetLog({ skipped: true })]).setCount).toBe(0);
});

test('counts both sides of a two-sided lift', () => {
  const set = createSetLog({ exerciseId: 'backpackSplitSquat', kg: 10, reps: 10 });

  expect(calculateSessionTotals(session, [set]).volumeKg).toBe(200);
});

test('leaves out the hours in which the session was left', () => {
  const resumedSession = { ...session, finishedAt: '2026-10-12T18:05:00Z' };
  const sets = ['07:10', '18:00'].map((time) =>
    createSetLog({ loggedAt: `2026-10-12T${time}:00Z` }),
  );

  expect(calculateSessionTotals(resumedSession, sets).durationSeconds).toBe(900);
});

test.each([
  ['running through midnight is not abandoned', '2026-10-13T00:05:00', false],
  ['still open the next morning is abandoned', '2026-10-13T08:00:00', true],
])('a session %s', (_title, now, isExpected) => {
  const set = createSetLog({ loggedAt: new Date('2026-10-12T23:58:00').toISOString() });

  expect(isAbandoned(session, [set], new Date(now))).toBe(isExpected);
});

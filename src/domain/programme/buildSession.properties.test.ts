import * as fc from 'fast-check';

import { addDays } from '@/domain/calendar';
import { TODAY } from '@test/factories/records';

import { buildSession } from './buildSession';
import { getExercise } from './catalogue';
import { PHASE_DOSES } from './content/phases';
import { POSITION_PLANS } from './content/positions';
import { TEMPLATES } from './content/templates';
import { estimateSessionMinutes } from './sessionDuration';
import type { BuiltSession, SessionRequest } from './types';

const requestArbitrary = fc.record({
  template: fc.constantFrom(...Object.keys(TEMPLATES)),
  profile: fc.record({
    positionGroup: fc.constantFrom(...Object.keys(POSITION_PLANS)),
    lineoutRole: fc.constantFrom('jumper', 'lifter', 'both', 'neither', 'notApplicable'),
    over35: fc.boolean(),
  }),
  age: fc.constantFrom(13, 15, 16, 17, 18, 25, 38, 55),
  phase: fc.constantFrom(...Object.keys(PHASE_DOSES)),
  phaseWeekIndex: fc.nat(20),
  weekStart: fc.nat(52).map((weekIndex) => addDays(TODAY, weekIndex * 7)),
  equipment: fc.constantFrom('gym', 'home'),
  minutes: fc.constantFrom(45, 60, 75),
  daysToNextMatch: fc.option(fc.integer({ min: 1, max: 7 })),
  includesSpeedBlock: fc.boolean(),
  includesHeavyLift: fc.boolean(),
  includesDeferredUpperBody: fc.boolean(),
  overrides: fc.subarray(['nearMatch', 'heavyLift']),
}) as fc.Arbitrary<SessionRequest>;

async function assertForAllSessions(
  assertion: (session: BuiltSession, request: SessionRequest) => void,
) {
  await fc.assert(
    fc.property(requestArbitrary, (request) => assertion(buildSession(request), request)),
    { seed: 80, numRuns: 2000 },
  );
}

test('every session has all five protected categories', () =>
  assertForAllSessions(({ slots }) => {
    expect(slots.map((slot) => slot.protectedCategory)).toEqual(
      expect.arrayContaining(['hamstring', 'neck', 'shoulder', 'trunk', 'scrum']),
    );
  }));

test('calf work is in a session exactly when the player is 35+', () =>
  assertForAllSessions(({ slots }, { profile }) => {
    expect(slots.some((slot) => slot.protectedCategory === 'calf')).toBe(profile.over35);
  }));

test('session length never changes the protected work', () =>
  assertForAllSessions(({ slots }, request) => {
    const longestSlots = buildSession({ ...request, minutes: 75 }).slots;
    const isProtected = (slot) => slot.protectedCategory !== null;

    expect(slots.filter(isProtected)).toEqual(longestSlots.filter(isProtected));
  }));

test('every session fits its minutes', () =>
  assertForAllSessions(({ slots }, { template, minutes }) => {
    expect(estimateSessionMinutes(template, slots)).toBeLessThanOrEqual(minutes);
  }));

test('a strength session keeps its main lift and its Nordic curls', () =>
  assertForAllSessions(({ slots }, { template }) => {
    if (!['strengthA', 'strengthB', 'lightCombined', 'maintenance'].includes(template)) return;

    expect(slots.map((slot) => slot.id)).toContain('main');
    expect(slots.find((slot) => slot.id === 'hamstring')?.exerciseId).toMatch(/nordicCurl/i);
  }));

test("every exercise suits the player's equipment", () =>
  assertForAllSessions(({ slots }, { equipment }) => {
    expect(
      slots.filter((slot) => !getExercise(slot.exerciseId).locations.includes(equipment)),
    ).toEqual([]);
  }));

test("every slot has one target, in its exercise's measure", () =>
  assertForAllSessions(({ slots }) => {
    const listMeasures = ({ targetReps: reps, targetSeconds: seconds, targetMetres: metres }) =>
      Object.entries({ reps, seconds, metres }).flatMap(([measure, target]) =>
        target > 0 ? [measure] : [],
      );

    expect(slots.map(listMeasures)).toEqual(
      slots.map((slot) => [getExercise(slot.exerciseId).measure]),
    );
  }));

test.each(['id', 'exerciseId'] as const)('no two slots share an %s', (field) =>
  assertForAllSessions(({ slots }) => {
    expect(new Set(slots.map((slot) => slot[field])).size).toBe(slots.length);
  }),
);

test('no slot of a player under 18 allows more than RPE 8', () =>
  assertForAllSessions(({ slots }, { age }) => {
    if (age >= 18) return;

    expect(slots.filter(({ rpeCap }) => rpeCap === null || rpeCap > 8)).toEqual([]);
  }));

test('a player under 16 gets no exercise that has a youth replacement', () =>
  assertForAllSessions(({ slots }, { age }) => {
    if (age >= 16) return;

    expect(
      slots.filter((slot) => getExercise(slot.exerciseId).youthReplacementId !== null),
    ).toEqual([]);
  }));

test('the same request gives the same session', () =>
  assertForAllSessions((session, request) => {
    expect(buildSession(request)).toEqual(session);
  }));

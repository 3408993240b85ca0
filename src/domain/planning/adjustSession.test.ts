import {
  advanceTo,
  createMatch,
  createPlanInput,
  getSession,
  listCodes,
} from '@test/factories/planning';
import {
  createCheckIn,
  createDecision,
  createProfile,
  createSession,
  TODAY,
} from '@test/factories/records';
import { createSafetyStatus } from '@test/factories/safety';
import { createOneRm, createTraining, toRecords } from '@test/factories/training';

import { buildLiftHistory } from '@/domain/progression/liftHistory';
import { createSafetyReason } from '@/domain/safety/reasons';
import type { PainRestriction, TrainingLock } from '@/domain/safety/types';
import type { BodyArea, Decision } from '@/types/records';

import { planWeek } from './planWeek';
import { countUnprotectedSets } from './volumeCuts';

function createLock(until: string | null): TrainingLock {
  return { kind: 'illness', reason: createSafetyReason('safety.illnessPause'), until };
}

function createRemoval(area: BodyArea): PainRestriction {
  return { reportId: area, area, score: 8, action: 'remove', hasRedFlag: true };
}

describe('readiness', () => {
  const checkIn = createCheckIn({ colour: 'amber', lowSignals: ['sleep'] });

  test("amber cuts a set from today's main lift", () => {
    const session = getSession(planWeek(createPlanInput({ checkIn }), TODAY), 'strength');

    expect(session.slots[0]).toMatchObject({ exerciseId: 'backSquat', targetSets: 2 });
  });

  test('amber leaves later days alone', () => {
    const session = getSession(planWeek(createPlanInput({ checkIn }), TODAY), 'power');

    expect(listCodes(session.reasons)).not.toContain('readiness.amber');
  });

  test('a check-in leaves a started session alone', () => {
    const started = createSession({ finishedAt: null });

    const session = getSession(
      planWeek(createPlanInput({ checkIn, sessions: [started] }), TODAY),
      'strength',
    );

    expect(session.slots).toEqual(started.slots);
  });

  test('the recovery version replaces the session on its day', () => {
    const decisions = [createDecision({ useRecovery: true })];

    expect(getSession(planWeek(createPlanInput({ decisions }), TODAY), 'strength')).toMatchObject({
      date: TODAY,
      template: 'recovery',
    });
  });
});

describe('locks', () => {
  test('an open-ended lock locks every unfinished session', () => {
    const input = createPlanInput({
      safety: createSafetyStatus({ lock: createLock(null) }),
      sessions: [createSession()],
    });

    expect(planWeek(input, TODAY).sessions.map(({ status }) => status)).toEqual([
      'done',
      'locked',
      'locked',
    ]);
  });

  test('a lock with an end frees the days after it', () => {
    const safety = createSafetyStatus({ lock: createLock('2026-10-13T09:00:00Z') });

    expect(
      planWeek(createPlanInput({ safety }), TODAY).sessions.map(({ status }) => status),
    ).toEqual(['locked', 'planned', 'planned']);
  });

  test('a locked session cannot be moved', () => {
    const safety = createSafetyStatus({ lock: createLock(null) });

    expect(getSession(planWeek(createPlanInput({ safety }), TODAY), 'strength').isMovable).toBe(
      false,
    );
  });
});

describe('a session that pain has emptied', () => {
  const THURSDAY = '2026-10-15';
  const safety = createSafetyStatus({ painRestrictions: [createRemoval('quadriceps')] });

  test('becomes prehab', () => {
    expect(getSession(planWeek(createPlanInput({ safety }), TODAY), 'power').template).toBe(
      'prehab',
    );
  });

  test.each(['amber', 'red'] as const)('still follows a check-in that is %s', (colour) => {
    const checkIn = createCheckIn({ date: THURSDAY, colour });

    const session = getSession(planWeek(createPlanInput({ safety, checkIn }), TODAY), 'power');

    expect(session.reasons[0]).toMatchObject({
      code: `readiness.${colour}`,
      overrideKey: 'readiness',
    });
  });

  test.each([
    ['planning.headInjuryRamp', { safety: { ...safety, returnDates: [TODAY] } }],
    ['planning.bigGame', { safety, matches: [createMatch({ importance: 'big' })] }],
  ])('takes the cut of %s', (code, overrides) => {
    const uncutSession = getSession(planWeek(createPlanInput({ safety }), TODAY), 'power');

    const session = getSession(planWeek(createPlanInput(overrides), TODAY), 'power');

    expect(listCodes(session.reasons)).toContain(code);
    expect(countUnprotectedSets(session.slots)).toBeLessThan(
      countUnprotectedSets(uncutSession.slots),
    );
  });

  test('keeps the supervision note under 18', () => {
    const input = createPlanInput({ safety, dateOfBirth: '2009-06-01' });

    const session = getSession(planWeek(input, TODAY), 'power');

    expect(listCodes(session.reasons)).toContain('programme.underEighteen');
  });

  test('says to rest when no prehab is left either', () => {
    const painRestrictions = [
      createRemoval('trunk'),
      createRemoval('upperBack'),
      createRemoval('knee'),
    ];
    const input = createPlanInput({ safety: createSafetyStatus({ painRestrictions }) });

    const session = getSession(planWeek(input, TODAY), 'strength');

    expect([session.slots, session.reasons[0]?.code]).toEqual([[], 'planning.restForPain']);
  });
});

describe('a load that would rise', () => {
  const liftHistory = buildLiftHistory({ ...toRecords([createTraining()]), oneRms: [] });

  function getMainLift(returnDate: string, decisions: Decision[] = []) {
    const safety = createSafetyStatus({ returnDates: [returnDate] });
    const input = createPlanInput({ liftHistory, safety, decisions });
    return getSession(planWeek(input, TODAY), 'strength').slots[0];
  }

  test('is held on the last day of a ramp', () => {
    expect(getMainLift('2026-09-29')).toMatchObject({
      targetKg: 100,
      reasons: [{ code: 'progression.heldForRamp', overrideKey: 'loadHold:backSquat' }],
    });
  });

  test('rises on the day after a ramp', () => {
    expect(getMainLift('2026-09-28')?.targetKg).toBe(105);
  });

  test('rises when the hold is overridden', () => {
    const decision = createDecision({ overrides: ['loadHold:backSquat'] });

    expect(getMainLift(TODAY, [decision])?.targetKg).toBe(105);
  });

  test("rises when the week's ramp is overridden", () => {
    const decision = createDecision({ id: `${TODAY}:week:0`, overrides: ['ramp'] });

    expect(getMainLift(TODAY, [decision])?.targetKg).toBe(105);
  });
});

describe('an earlier week', () => {
  const nextMonday = advanceTo(createPlanInput(), '2026-10-19');

  test('shows the sessions of a training pause as locked, not missed', () => {
    const safety = createSafetyStatus({ pauses: [{ start: '2026-10-14', end: '2026-10-16' }] });

    const week = planWeek({ ...nextMonday, safety }, TODAY);

    expect(week.sessions.map(({ status }) => status)).toEqual(['missed', 'locked', 'missed']);
  });

  test("is not changed by today's pain", () => {
    const safety = createSafetyStatus({ painRestrictions: [createRemoval('quadriceps')] });

    const week = planWeek({ ...nextMonday, safety }, TODAY);

    expect(getSession(week, 'power').template).toBe('powerPrimer');
  });
});

describe('a lasting swap from a hold to Nordic curls', () => {
  const exerciseSwaps = [
    { id: 'benchIsometricBridge', replacementId: 'nordicCurl' },
    { id: 'floorHeelDig', replacementId: 'anchoredNordicCurl' },
  ];

  test.each([
    ['power', 'benchIsometricBridge'],
    ['recovery', 'floorHeelDig'],
  ] as const)('is left out of %s next to a game', (type, expectedExerciseId) => {
    const { slots } = getSession(planWeek(createPlanInput({ exerciseSwaps }), TODAY), type);

    expect(slots.find(({ id }) => id === 'hamstring')?.exerciseId).toBe(expectedExerciseId);
  });
});

test('45 minutes keeps Nordic curls and neck work and trims the rest', () => {
  const profile = createProfile({ sessionMinutes: 45 });

  const session = getSession(planWeek(createPlanInput({ profile }), TODAY), 'strength');

  const exerciseIds = session.slots.map(({ exerciseId }) => exerciseId);
  expect(exerciseIds).toEqual(expect.arrayContaining(['nordicCurl', 'bandNeckIsometric']));
  expect(listCodes(session.reasons)).toEqual(['programme.timeFit']);
});

test('a first jump squat takes a fifth of the back squat, shared between two dumbbells', () => {
  const oneRms = [createOneRm({ kg: 160 })];
  const liftHistory = buildLiftHistory({ sessions: [], sets: [], oneRms });

  const { slots } = getSession(planWeek(createPlanInput({ liftHistory }), TODAY), 'power');

  expect(slots.find(({ id }) => id === 'jumpSquat')?.targetKg).toBe(16);
});

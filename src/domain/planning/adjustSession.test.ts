import { createPlanInput, getSession, listCodes } from '@test/factories/planning';
import {
  createCheckIn,
  createDecision,
  createProfile,
  createSession,
  TODAY,
} from '@test/factories/records';

import { createSafetyReason } from '@/domain/safety/reasons';
import type { PainRestriction, SafetyStatus, TrainingLock } from '@/domain/safety/types';
import type { BodyArea } from '@/types/records';

import { planWeek } from './planWeek';

function createSafety(overrides: Partial<SafetyStatus>): SafetyStatus {
  return { lock: null, painRestrictions: [], recoveryOffer: null, returnDates: [], ...overrides };
}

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
      safety: createSafety({ lock: createLock(null) }),
      sessions: [createSession()],
    });

    expect(planWeek(input, TODAY).sessions.map(({ status }) => status)).toEqual([
      'done',
      'locked',
      'locked',
    ]);
  });

  test('a lock with an end frees the days after it', () => {
    const safety = createSafety({ lock: createLock('2026-10-13T09:00:00Z') });

    expect(
      planWeek(createPlanInput({ safety }), TODAY).sessions.map(({ status }) => status),
    ).toEqual(['locked', 'planned', 'planned']);
  });

  test('a locked session cannot be moved', () => {
    const safety = createSafety({ lock: createLock(null) });

    expect(getSession(planWeek(createPlanInput({ safety }), TODAY), 'strength').isMovable).toBe(
      false,
    );
  });
});

test('prehab replaces a session that pain has emptied', () => {
  const safety = createSafety({
    painRestrictions: [createRemoval('quadriceps'), createRemoval('hamstring')],
  });

  expect(getSession(planWeek(createPlanInput({ safety }), TODAY), 'power').template).toBe('prehab');
});

test('45 minutes keeps Nordic curls and neck work and trims the rest', () => {
  const profile = createProfile({ sessionMinutes: 45 });

  const session = getSession(planWeek(createPlanInput({ profile }), TODAY), 'strength');

  const exerciseIds = session.slots.map(({ exerciseId }) => exerciseId);
  expect(exerciseIds).toEqual(expect.arrayContaining(['nordicCurl', 'bandNeckIsometric']));
  expect(listCodes(session.reasons)).toEqual(['programme.timeFit']);
});

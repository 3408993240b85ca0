import { addDays, toCalendarDate, toLocalInstant, toTimeOfDay } from '@/domain/calendar';
import type { DayPlan } from '@/domain/planning/types';
import type { TrainingLock } from '@/domain/safety/types';
import { createSafetyReason } from '@/domain/safety/reasons';
import { createMatch } from '@test/factories/planning';
import { createDayPlan, createPlannedSession } from '@test/factories/readiness';
import { TODAY } from '@test/factories/records';

import { listDueReminders, type ReminderInput } from './listDueReminders';
import { DEFAULT_REMINDER_PREFERENCES, type ReminderKind } from './preferences';

const ALL_ON = { ...DEFAULT_REMINDER_PREFERENCES, checkIn: true, session: true, matchWarmUp: true };
const HEAD_INJURY_LOCK: TrainingLock = {
  kind: 'headInjury',
  reason: createSafetyReason('safety.headInjuryLock'),
  until: null,
};
const SESSION_DAY = createDayPlan({ sessions: [createPlannedSession({ date: TODAY })] });
const MATCH_DAY = createDayPlan({
  matches: [createMatch({ date: '2026-10-17', kickoffTime: '15:00' })],
});

function createInput(overrides: Partial<ReminderInput> = {}): ReminderInput {
  return {
    preferences: ALL_ON,
    days: [SESSION_DAY, MATCH_DAY],
    lock: null,
    access: 'open',
    hasCheckedInToday: false,
    hasCheckedSymptomsToday: false,
    now: toLocalInstant(TODAY, '06:00'),
    ...overrides,
  };
}

function listTimes(expectedKind: ReminderKind, overrides: Partial<ReminderInput> = {}): string[] {
  return listDueReminders(createInput(overrides))
    .filter(({ kind }) => kind === expectedKind)
    .map(({ at }) => `${toCalendarDate(at)} ${toTimeOfDay(at)}`);
}

function listKinds(overrides: Partial<ReminderInput>): ReminderKind[] {
  return [...new Set(listDueReminders(createInput(overrides)).map(({ kind }) => kind))];
}

test('schedules nothing for a healthy player with the default preferences', () => {
  expect(listKinds({ preferences: DEFAULT_REMINDER_PREFERENCES })).toEqual([]);
});

test("reminds of the check-in each day at the player's time", () => {
  const preferences = { ...ALL_ON, checkInTime: '06:45' };

  expect(listTimes('checkIn', { preferences }).slice(0, 2)).toEqual([
    '2026-10-12 06:45',
    '2026-10-13 06:45',
  ]);
});

test("leaves out today's check-in once it is done", () => {
  expect(listTimes('checkIn', { hasCheckedInToday: true })[0]).toBe('2026-10-13 07:30');
});

test('leaves out a time that has passed', () => {
  expect(listTimes('checkIn', { now: toLocalInstant(TODAY, '07:30') })[0]).toBe('2026-10-13 07:30');
});

test('reminds of a planned session at the session time', () => {
  expect(listTimes('session')).toEqual(['2026-10-12 17:00']);
});

test('reminds of a club-night session in the morning', () => {
  const days = [
    createDayPlan({ sessions: [createPlannedSession({ date: TODAY, isMorning: true })] }),
  ];

  expect(listTimes('session', { days })).toEqual(['2026-10-12 08:00']);
});

test.each(['inProgress', 'done', 'skipped', 'locked'] as const)(
  'leaves out a session that is %s',
  (status) => {
    const days = [createDayPlan({ sessions: [createPlannedSession({ date: TODAY, status })] })];

    expect(listTimes('session', { days })).toEqual([]);
  },
);

test('reminds of the warm-up 45 minutes before kick-off', () => {
  expect(listTimes('matchWarmUp')).toEqual(['2026-10-17 14:15']);
});

test('leaves out the warm-up of a match with no kick-off time', () => {
  const days = [createDayPlan({ matches: [createMatch({ kickoffTime: null })] })];

  expect(listTimes('matchWarmUp', { days })).toEqual([]);
});

test('schedules only the daily symptom check under a head-injury lock', () => {
  expect(listKinds({ lock: HEAD_INJURY_LOCK })).toEqual(['headInjury']);
});

test("leaves out today's symptom check once it is done", () => {
  const times = listTimes('headInjury', { lock: HEAD_INJURY_LOCK, hasCheckedSymptomsToday: true });

  expect(times[0]).toBe('2026-10-13 09:00');
});

test('resumes training reminders after an illness pause ends', () => {
  const until = toLocalInstant('2026-10-14', '12:00').toISOString();
  const lock: TrainingLock = {
    kind: 'illness',
    reason: createSafetyReason('safety.illnessRecovery'),
    until,
  };

  expect(listDueReminders(createInput({ lock }))[0]?.id).toBe('checkIn:2026-10-15');
});

test('schedules only the check-in for an unpaid player', () => {
  expect(listKinds({ access: 'unpaid' })).toEqual(['checkIn']);
});

test('schedules no training reminder while approval is outstanding', () => {
  expect(listKinds({ access: 'awaitingApproval' })).toEqual([]);
});

test('schedules the symptom check while approval is outstanding', () => {
  expect(listKinds({ access: 'awaitingApproval', lock: HEAD_INJURY_LOCK })).toEqual(['headInjury']);
});

test('keeps the soonest 63 reminders', () => {
  const days: DayPlan[] = Array.from({ length: 100 }, (_, dayOffset) =>
    createDayPlan({ sessions: [createPlannedSession({ date: addDays(TODAY, dayOffset) })] }),
  );

  const reminders = listDueReminders(createInput({ days }));

  expect(reminders).toHaveLength(63);
  expect(reminders.at(-1)?.at).toEqual(toLocalInstant('2026-11-15', '17:00'));
});

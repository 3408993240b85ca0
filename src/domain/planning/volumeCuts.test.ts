import {
  createMatch,
  createMatches,
  createPlanInput,
  getSession,
  listCodes,
} from '@test/factories/planning';
import {
  createDecision,
  createSeason,
  createSession,
  createSlot,
  TODAY,
} from '@test/factories/records';
import { createSafetyStatus } from '@test/factories/safety';

import { planWeek } from './planWeek';
import type { PlanInput, WeekPlan } from './types';
import { countUnprotectedSets, removeSets } from './volumeCuts';

const BIG_GAME = [createMatch({ date: '2026-10-17', importance: 'big' })];

function countWeekSets(week: WeekPlan): number {
  return countUnprotectedSets(
    week.sessions.filter(({ type }) => type !== 'recovery').flatMap(({ slots }) => slots),
  );
}

function getRampPercent(input: PlanInput, weekStart = TODAY): unknown {
  return planWeek(input, weekStart).reasons.find(({ ruleId }) => ruleId === 'planning.ramp')?.values
    .percent;
}

describe('removeSets', () => {
  const slots = [
    createSlot({ id: 'main' }),
    createSlot({ id: 'row', block: 'accessory' }),
    createSlot({ id: 'neck', block: 'protected', protectedCategory: 'neck' }),
  ];

  test('takes accessories before the main lift in a taper', () => {
    expect(removeSets(slots, 2, true).map(({ targetSets }) => targetSets)).toEqual([3, 1, 3]);
  });

  test('shares the cut in a ramp', () => {
    expect(removeSets(slots, 2, false).map(({ targetSets }) => targetSets)).toEqual([2, 2, 3]);
  });

  test('leaves every slot a set, and protected slots whole', () => {
    expect(removeSets(slots, 99, true).map(({ targetSets }) => targetSets)).toEqual([1, 1, 3]);
  });
});

describe('a big game', () => {
  test('cuts a fifth of the unprotected sets before it', () => {
    const normalSetCount = countWeekSets(
      planWeek(createPlanInput({ matches: createMatches('2026-10-17') }), TODAY),
    );

    const week = planWeek(createPlanInput({ matches: BIG_GAME }), TODAY);

    expect(countWeekSets(week)).toBe(Math.round(normalSetCount * 0.8));
  });

  test('reaches seven days back into the week before', () => {
    const matches = [createMatch({ date: '2026-10-24', importance: 'big' })];

    const { sessions } = planWeek(createPlanInput({ matches }), TODAY);

    const cutSessions = sessions.filter(({ reasons }) =>
      listCodes(reasons).includes('planning.bigGame'),
    );
    expect(cutSessions.map(({ date }) => date)).toEqual(['2026-10-17']);
  });

  test('cuts nothing once overridden', () => {
    const decisions = [createDecision({ id: `${TODAY}:week:0`, overrides: ['bigGame'] })];

    expect(planWeek(createPlanInput({ matches: BIG_GAME, decisions }), TODAY).reasons).toEqual([]);
  });
});

describe('ramps', () => {
  const safety = createSafetyStatus({ returnDates: [TODAY] });

  test.each([
    ['2026-10-12', 60],
    ['2026-10-19', 80],
    ['2026-10-26', undefined],
  ])('a short pre-season gives the week of %s the percentage %s', (weekStart, expectedPercent) => {
    const seasons = [createSeason({ preseasonStart: TODAY, seasonStart: '2026-11-14' })];

    expect(getRampPercent(createPlanInput({ seasons, matches: [] }), weekStart)).toBe(
      expectedPercent,
    );
  });

  test('a pre-season of six weeks does not ramp', () => {
    const seasons = [createSeason({ preseasonStart: TODAY, seasonStart: '2026-11-23' })];

    expect(getRampPercent(createPlanInput({ seasons, matches: [] }))).toBeUndefined();
  });

  test('a closed head injury starts a ramp', () => {
    expect(getRampPercent(createPlanInput({ safety }))).toBe(60);
  });

  test('14 days with no session or match start a ramp', () => {
    const sessions = [createSession({ date: '2026-09-27' })];

    expect(getRampPercent(createPlanInput({ sessions, matches: [] }))).toBe(60);
  });

  test('13 days with no session or match do not', () => {
    const sessions = [createSession({ date: '2026-09-28' })];

    expect(getRampPercent(createPlanInput({ sessions, matches: [] }))).toBeUndefined();
  });

  test('the second week after a return is at 80%', () => {
    const sessions = [createSession({ date: '2026-09-01' }), createSession({ date: '2026-10-05' })];

    expect(getRampPercent(createPlanInput({ sessions, matches: [] }))).toBe(80);
  });

  test('playing games is not inactivity', () => {
    expect(
      getRampPercent(createPlanInput({ sessions: [createSession({ date: '2026-09-14' })] })),
    ).toBeUndefined();
  });

  test('games during a training pause are not activity', () => {
    const input = createPlanInput({
      sessions: [createSession({ date: '2026-09-21' })],
      safety: createSafetyStatus({ pauses: [{ start: '2026-09-22', end: '2026-10-11' }] }),
    });

    expect(getRampPercent(input)).toBe(60);
  });

  test('joining mid-season does not ramp', () => {
    expect(getRampPercent(createPlanInput({ matches: [] }))).toBeUndefined();
  });

  test('the smaller factor wins over a big game', () => {
    const session = getSession(
      planWeek(createPlanInput({ safety, matches: BIG_GAME }), TODAY),
      'strength',
    );

    expect(listCodes(session.reasons)).toEqual(['planning.headInjuryRamp']);
  });
});

import {
  advanceTo,
  createMatches,
  createPlanInput,
  getDay,
  getSession,
  listCodes,
} from '@test/factories/planning';
import {
  createDecision,
  createProfile,
  createSeason,
  createSession,
  TODAY,
} from '@test/factories/records';

import { findCatchUpDay, findFreeTomorrow, findMoveRefusal, NEW_PREHAB } from './moves';
import { planWeek } from './planWeek';
import { getTodayPlan } from './todayPlan';

describe('findMoveRefusal', () => {
  test.each([
    ['Tuesday, a club night', 1, undefined],
    ['Thursday, which has power', 3, 'planning.dayTaken'],
    ['Friday, the day before the game', 4, 'planning.strengthBeforeMatch'],
    ['Saturday, match day', 5, 'planning.matchDay'],
    ['Sunday, the day after the game', 6, 'planning.strengthAfterMatch'],
  ])('judges strength on %s', (_description, weekday, expectedCode) => {
    const week = planWeek(createPlanInput(), TODAY);

    expect(findMoveRefusal(week, getSession(week, 'strength'), getDay(week, weekday))?.code).toBe(
      expectedCode,
    );
  });

  test('allows recovery on the day before a game', () => {
    const week = planWeek(createPlanInput(), TODAY);

    expect(findMoveRefusal(week, getSession(week, 'recovery'), getDay(week, 4))).toBeNull();
  });

  test('refuses prehab on the day before a game', () => {
    const week = planWeek(createPlanInput(), TODAY);

    expect(findMoveRefusal(week, NEW_PREHAB, getDay(week, 4))?.code).toBe(
      'planning.sessionBeforeMatch',
    );
  });

  test('refuses strength next to strength', () => {
    const week = planWeek(
      createPlanInput({ matches: [], seasons: [createSeason({ trainingNights: [] })] }),
      TODAY,
    );

    expect(findMoveRefusal(week, getSession(week, 'strength'), getDay(week, 3))?.code).toBe(
      'planning.consecutiveStrength',
    );
  });

  test('refuses a day that has passed', () => {
    const week = planWeek(createPlanInput({ today: '2026-10-14' }), TODAY);

    expect(findMoveRefusal(week, getSession(week, 'power'), getDay(week, 1))?.code).toBe(
      'planning.pastDay',
    );
  });

  test('allows an unavailable weekday', () => {
    const week = planWeek(
      createPlanInput({ seasons: [createSeason({ unavailableWeekdays: [2] })] }),
      TODAY,
    );

    expect(findMoveRefusal(week, getSession(week, 'strength'), getDay(week, 2))).toBeNull();
  });

  test('refuses strength two days after a game at 35 and over, with an override', () => {
    const week = planWeek(createPlanInput({ profile: createProfile({ over35: true }) }), TODAY);

    expect(findMoveRefusal(week, getSession(week, 'strength'), getDay(week, 0))?.overrideKey).toBe(
      'extraRecovery',
    );
  });
});

describe('decisions', () => {
  test('a move by hand puts the session on that day', () => {
    const decisions = [createDecision({ movedTo: '2026-10-14' })];

    expect(getSession(planWeek(createPlanInput({ decisions }), TODAY), 'strength').date).toBe(
      '2026-10-14',
    );
  });

  test('a move that a new game makes illegal is released, with a reason', () => {
    const decisions = [createDecision({ movedTo: '2026-10-14' })];

    const session = getSession(
      planWeek(createPlanInput({ decisions, matches: createMatches('2026-10-15') }), TODAY),
      'strength',
    );

    expect(session.date).toBe('2026-10-17');
    expect(listCodes(session.reasons)).toContain('planning.moveReleased');
  });

  test('a skip leaves the other sessions where they were', () => {
    const input = advanceTo(createPlanInput({ matches: [] }), TODAY);

    const week = planWeek({ ...input, decisions: [createDecision({ skipped: true })] }, TODAY);

    expect(week.sessions.map(({ weekday, status }) => [weekday, status])).toEqual([
      [0, 'skipped'],
      [3, 'planned'],
      [4, 'planned'],
      [5, 'planned'],
    ]);
  });

  test('a started session beats a skip from another phone', () => {
    const input = createPlanInput({
      decisions: [createDecision({ skipped: true })],
      sessions: [createSession({ finishedAt: null })],
    });

    expect(getSession(planWeek(input, TODAY), 'strength').status).toBe('inProgress');
  });

  test('added prehab appears on its day', () => {
    const decisions = [createDecision({ id: `${TODAY}:prehab:0`, movedTo: '2026-10-14' })];

    expect(getSession(planWeek(createPlanInput({ decisions }), TODAY), 'prehab').date).toBe(
      '2026-10-14',
    );
  });

  test('equipment and minutes apply to that session alone', () => {
    const week = planWeek(
      createPlanInput({ decisions: [createDecision({ equipment: 'home', minutes: 45 })] }),
      TODAY,
    );

    expect(getSession(week, 'strength')).toMatchObject({ equipment: 'home', minutesLimit: 45 });
    expect(getSession(week, 'power')).toMatchObject({ equipment: 'gym', minutesLimit: 60 });
  });
});

describe('a missed session', () => {
  test('stays on its day', () => {
    const week = planWeek(advanceTo(createPlanInput(), '2026-10-14'), TODAY);

    expect(getSession(week, 'strength')).toMatchObject({ date: TODAY, status: 'missed' });
  });

  test('is offered the next legal day', () => {
    const week = planWeek(advanceTo(createPlanInput(), '2026-10-14'), TODAY);

    expect(findCatchUpDay(week, getSession(week, 'strength'))?.date).toBe('2026-10-14');
  });

  test('has no day once only the match days are left', () => {
    const week = planWeek(advanceTo(createPlanInput(), '2026-10-16'), TODAY);

    expect(findCatchUpDay(week, getSession(week, 'strength'))).toBeNull();
  });

  test('is offered before a later one if it is strength', () => {
    const week = planWeek(advanceTo(createPlanInput(), '2026-10-16'), TODAY);

    expect(getTodayPlan(week, [], '2026-10-16').missedSession?.type).toBe('strength');
  });

  test('adds nothing to the next week', () => {
    const week = planWeek(advanceTo(createPlanInput(), '2026-10-19'), '2026-10-19');

    expect(week.sessions.map(({ type }) => type)).toEqual(['strength', 'power', 'recovery']);
  });
});

describe('findFreeTomorrow', () => {
  test('offers a legal, free tomorrow', () => {
    const week = planWeek(createPlanInput(), TODAY);

    expect(findFreeTomorrow(week, getSession(week, 'strength'))?.date).toBe('2026-10-13');
  });

  test('does not offer the day before a game', () => {
    const week = planWeek(createPlanInput(), TODAY);

    expect(findFreeTomorrow(week, getSession(week, 'power'))).toBeNull();
  });
});

import {
  createClubNights,
  createMatches,
  createPlanInput,
  createWeeklyMatches,
  getSession,
  listCodes,
  listTemplates,
} from '@test/factories/planning';
import {
  createDecision,
  createProfile,
  createSeason,
  createSession,
  TODAY,
} from '@test/factories/records';

import { planWeek } from './planWeek';

const NEXT_WEEK = '2026-10-19';

function overrideWeek(overrideKey: string) {
  return [createDecision({ id: `${TODAY}:week:0`, overrides: [overrideKey] })];
}

describe('strength', () => {
  test('takes the third day after a game when the second is a club night', () => {
    const seasons = [createSeason({ trainingNights: createClubNights(0) })];

    expect(getSession(planWeek(createPlanInput({ seasons }), TODAY), 'strength').date).toBe(
      '2026-10-13',
    );
  });

  test('avoids an unavailable weekday', () => {
    const seasons = [createSeason({ unavailableWeekdays: [0, 1] })];

    expect(getSession(planWeek(createPlanInput({ seasons }), TODAY), 'strength').date).toBe(
      '2026-10-14',
    );
  });

  test('becomes the light session two days before a game', () => {
    const seasons = [createSeason({ unavailableWeekdays: [0, 1, 2] })];

    const session = getSession(planWeek(createPlanInput({ seasons }), TODAY), 'strength');

    expect(session).toMatchObject({ date: '2026-10-15', template: 'lightCombined' });
  });

  test('stays off the Sunday before a Monday game of the next week', () => {
    const seasons = [createSeason({ unavailableWeekdays: [0, 1, 2, 3, 4, 5] })];

    const week = planWeek(createPlanInput({ seasons, matches: createMatches(NEXT_WEEK) }), TODAY);

    expect(week.sessions).toEqual([]);
  });

  test('stays off the Monday after a Sunday strength session', () => {
    const sessions = [createSession({ date: '2026-10-11', planKey: '2026-10-05:strength:1' })];

    const week = planWeek(
      createPlanInput({ sessions, matches: createMatches('2026-10-17') }),
      TODAY,
    );

    expect(getSession(week, 'strength').date).toBe('2026-10-13');
  });

  test('alternates from the last full session that the player did', () => {
    const sessions = [createSession({ date: '2026-10-05', template: 'strengthA' })];

    expect(getSession(planWeek(createPlanInput({ sessions }), TODAY), 'strength').template).toBe(
      'strengthB',
    );
  });

  test('alternates into next week', () => {
    expect(getSession(planWeek(createPlanInput(), NEXT_WEEK), 'strength').template).toBe(
      'strengthB',
    );
  });

  test('says so when the week has no day for it', () => {
    const week = planWeek(createPlanInput({ matches: createWeeklyMatches(1, 3, 5) }), TODAY);

    expect(week.reasons).toEqual([
      expect.objectContaining({ code: 'planning.noLegalDay', values: { type: 'strength' } }),
    ]);
  });
});

describe('power', () => {
  test('is a full session on a free day', () => {
    const seasons = [createSeason({ trainingNights: createClubNights(1) })];

    expect(getSession(planWeek(createPlanInput({ seasons }), TODAY), 'power').template).toBe(
      'power',
    );
  });

  test('falls back to three days before the game', () => {
    const seasons = [createSeason({ unavailableWeekdays: [3] })];

    expect(getSession(planWeek(createPlanInput({ seasons }), TODAY), 'power').date).toBe(
      '2026-10-14',
    );
  });

  test('goes in the week before a Monday game', () => {
    const week = planWeek(createPlanInput({ matches: createMatches(NEXT_WEEK) }), TODAY);

    expect(getSession(week, 'power').date).toBe('2026-10-17');
  });

  test('is the full session on a club night once the primer is overridden', () => {
    const decisions = [createDecision({ id: `${TODAY}:power:0`, overrides: ['primer'] })];

    expect(getSession(planWeek(createPlanInput({ decisions }), TODAY), 'power').template).toBe(
      'power',
    );
  });
});

describe('two-game weeks', () => {
  test('a gap of four days that began last week counts', () => {
    const week = planWeek(
      createPlanInput({ matches: createMatches('2026-10-10', '2026-10-14') }),
      TODAY,
    );

    expect(week.kind).toBe('twoGame');
  });

  test('a gap of five days does not count', () => {
    const week = planWeek(
      createPlanInput({ matches: createMatches('2026-10-12', '2026-10-17') }),
      TODAY,
    );

    expect(week.kind).toBe('match');
  });

  test('the third in a row keeps a heavy double', () => {
    const week = planWeek(createPlanInput({ matches: createWeeklyMatches(2, 5) }), TODAY);

    const mainLift = getSession(week, 'strength').slots.find(({ id }) => id === 'main');
    expect(mainLift).toMatchObject({ targetSets: 2, targetReps: 2 });
  });

  test('the second in a row does not', () => {
    const matches = createMatches('2026-10-07', '2026-10-10', '2026-10-14', '2026-10-17');

    expect(planWeek(createPlanInput({ matches }), TODAY).isInTwoGameRun).toBe(false);
  });

  test('an override restores full strength and power', () => {
    const matches = createMatches('2026-10-17', '2026-10-18');

    const week = planWeek(
      createPlanInput({ matches, decisions: overrideWeek('twoGameWeek') }),
      TODAY,
    );

    expect(listTemplates(week)).toEqual(['strengthA', '-', '-', 'powerPrimer', '-', '-', '-']);
  });
});

describe('rest days', () => {
  const seasons = [createSeason({ trainingNights: createClubNights(1, 2, 3, 6) })];

  test('conditioning is dropped to keep the last rest day', () => {
    const week = planWeek(createPlanInput({ seasons, matches: [] }), TODAY);

    expect(week.reasons).toEqual([
      expect.objectContaining({ code: 'planning.restDayKept', values: { type: 'conditioning' } }),
    ]);
  });

  test('an override gives that day to conditioning', () => {
    const week = planWeek(
      createPlanInput({ seasons, matches: [], decisions: overrideWeek('restDay') }),
      TODAY,
    );

    expect(getSession(week, 'conditioning').date).toBe('2026-10-17');
  });
});

describe('breaks', () => {
  test('a game in a break keeps its rules', () => {
    const input = createPlanInput({ today: '2026-12-21', matches: createMatches('2026-12-26') });

    expect(listTemplates(planWeek(input, '2026-12-21'))).toEqual([
      'maintenance',
      '-',
      '-',
      'lightCombined',
      '-',
      '-',
      'recovery',
    ]);
  });

  test('club nights are still shown', () => {
    const week = planWeek(createPlanInput(), '2026-12-21');

    expect(week.days.filter((day) => day.clubNight).map((day) => day.date)).toEqual([
      '2026-12-22',
      '2026-12-24',
    ]);
  });
});

describe('a bye', () => {
  test('keeps the running sessions to 45 minutes', () => {
    const week = planWeek(createPlanInput({ matches: [] }), TODAY);

    expect(week.sessions.map(({ minutesLimit }) => minutesLimit)).toEqual([60, 45, 60, 45]);
  });

  test('gives a running session its full length once overridden', () => {
    const decisions = [createDecision({ id: `${TODAY}:speed:0`, overrides: ['byeRunning'] })];

    const week = planWeek(createPlanInput({ matches: [], decisions }), TODAY);

    expect(getSession(week, 'speed').minutesLimit).toBe(60);
  });
});

describe('35 and over', () => {
  const profile = createProfile({ over35: true });
  const hasSprints = (session: { slots: { protectedCategory: string | null }[] }) =>
    session.slots.some(({ protectedCategory }) => protectedCategory === 'speed');

  test('strength waits until the third day after a game', () => {
    expect(listTemplates(planWeek(createPlanInput({ profile }), TODAY)).slice(0, 2)).toEqual([
      'recovery',
      'strengthA',
    ]);
  });

  test('a match week puts the sprints in the strength session', () => {
    const week = planWeek(createPlanInput({ profile }), TODAY);

    expect(week.sessions.filter(hasSprints).map(({ type }) => type)).toEqual(['strength']);
  });

  test('the sprints pass to power when strength is skipped', () => {
    const week = planWeek(
      createPlanInput({ profile, decisions: [createDecision({ skipped: true })] }),
      TODAY,
    );

    expect(week.sessions.filter(hasSprints).map(({ type }) => type)).toEqual(['power']);
  });

  test('the off-season has its own speed session', () => {
    const week = planWeek(createPlanInput({ profile, today: '2027-05-17' }), '2027-05-17');

    expect(getSession(week, 'speed').date).toBe('2027-05-19');
  });

  test('a week with no session for sprints asks for strides in the warm-up', () => {
    const week = planWeek(createPlanInput({ profile, matches: createWeeklyMatches(2, 5) }), TODAY);

    expect(listCodes(week.reasons)).toContain('planning.stridesInWarmUp');
  });
});

test('a 14-year-old with club nights gets no extra conditioning', () => {
  const week = planWeek(createPlanInput({ dateOfBirth: '2012-06-01', matches: [] }), TODAY);

  expect(week.sessions.map(({ type }) => type)).toEqual(['strength', 'speed', 'strength']);
});

test('a player who joins on Friday gets no backlog of sessions', () => {
  const week = planWeek(createPlanInput({ today: '2026-10-16', matches: [] }), TODAY);

  expect(listTemplates(week)).toEqual(['-', '-', '-', '-', 'strengthA', 'conditioning', '-']);
});

import type { WeekSummary } from '@/types/records';
import { createMatches, createWeeklyMatches } from '@test/factories/planning';
import { createCheckInHistory } from '@test/factories/readiness';
import {
  createCheckIn,
  createProfile,
  createSeason,
  createSession,
  TODAY,
} from '@test/factories/records';
import { createTraining, toRecords } from '@test/factories/training';

import { buildProgress, type ProgressInput } from './buildProgress';

function createInput(overrides: Partial<ProgressInput> = {}): ProgressInput {
  return {
    seasons: [createSeason()],
    pauses: [],
    sessions: [],
    sets: [],
    oneRms: [],
    checkIns: [],
    weekSummaries: [],
    matches: [],
    profile: createProfile(),
    dateOfBirth: '2001-05-20',
    today: TODAY,
    age: 25,
    ...overrides,
  };
}

/** Returns a week that planned one strength session on each of `dates`, the first being its Monday. */
function createWeekSummary(...dates: [string, ...string[]]): WeekSummary {
  return {
    id: dates[0],
    weekStart: dates[0],
    sessions: dates.map((date) => ({ key: `${date}:strength:0`, type: 'strength', date })),
    matchDates: [],
    changes: [],
  };
}

describe('season totals', () => {
  test('are empty for a new player', () => {
    expect(buildProgress(createInput()).totals).toEqual({
      sessionCount: 0,
      adherencePercent: null,
      matchCount: 0,
    });
  });

  test("count only this season's finished sessions", () => {
    const sessions = [
      createSession({ date: '2026-03-02' }),
      createSession({ date: '2026-10-05' }),
      createSession({ finishedAt: null }),
    ];

    expect(buildProgress(createInput({ sessions })).totals.sessionCount).toBe(1);
  });

  test("count only this season's past matches", () => {
    const matches = createMatches('2026-03-07', '2026-10-10', '2026-10-17');

    expect(buildProgress(createInput({ matches })).totals.matchCount).toBe(1);
  });

  test('count a past session that was not done against the plan', () => {
    const input = createInput({
      weekSummaries: [createWeekSummary('2026-10-05', '2026-10-08')],
      sessions: [createSession({ date: '2026-10-05' })],
    });

    expect(buildProgress(input).totals.adherencePercent).toBe(50);
  });

  test("do not count today's or later sessions against the plan", () => {
    const input = createInput({
      weekSummaries: [createWeekSummary('2026-10-05'), createWeekSummary(TODAY, '2026-10-15')],
      sessions: [createSession({ date: '2026-10-05' })],
    });

    expect(buildProgress(input).totals.adherencePercent).toBe(100);
  });
});

describe('a week with no summary', () => {
  const input = createInput({
    matches: createWeeklyMatches(5),
    weekSummaries: [createWeekSummary('2026-09-28')],
    sessions: [createSession({ date: '2026-09-28' })],
  });

  test('counts its strength, power and recovery sessions against the plan', () => {
    expect(buildProgress(input).totals.adherencePercent).toBe(25);
  });

  test('is left out if it is before the player joined', () => {
    expect(buildProgress(input).weeks[0]?.weekStart).toBe('2026-09-28');
  });

  test('is left out during a training pause', () => {
    const pauses = [{ start: '2026-10-03', end: TODAY }];

    expect(buildProgress({ ...input, pauses }).totals.adherencePercent).toBe(100);
  });

  test('counts a session that was done in it', () => {
    const sessions = [...input.sessions, createSession({ date: '2026-10-05' })];

    expect(buildProgress({ ...input, sessions }).totals.adherencePercent).toBe(50);
  });
});

describe('a training pause', () => {
  const pauses = [{ start: '2026-09-26', end: '2026-10-08' }];

  test('takes its sessions out of the plan', () => {
    const input = createInput({
      pauses,
      today: '2026-10-08',
      weekSummaries: [
        createWeekSummary('2026-09-21'),
        createWeekSummary('2026-09-28', '2026-10-01'),
      ],
      sessions: [createSession({ date: '2026-09-21' })],
    });

    expect(buildProgress(input)).toMatchObject({
      totals: { adherencePercent: 100 },
      weeks: [{ weekStart: '2026-09-21' }],
    });
  });

  test('counts the game on its first day but no game after that', () => {
    const matches = createMatches('2026-09-26', '2026-10-03');

    expect(buildProgress(createInput({ pauses, matches })).totals.matchCount).toBe(1);
  });
});

describe('before a pre-season begins', () => {
  const nextSeason = createSeason({
    preseasonStart: '2027-07-05',
    seasonStart: '2027-09-04',
    seasonEnd: '2028-04-22',
  });
  const sessions = [createSession({ date: '2026-03-02' }), createSession({ date: '2026-10-05' })];

  test('the totals are still those of the last season', () => {
    const seasons = [nextSeason, createSeason()];

    const { totals } = buildProgress(createInput({ seasons, sessions, today: '2027-06-01' }));

    expect(totals.sessionCount).toBe(1);
  });

  test("a new player's totals cover everything", () => {
    const { totals } = buildProgress(createInput({ seasons: [nextSeason], sessions }));

    expect(totals.sessionCount).toBe(2);
  });
});

test('compares no lift with a season start that is still to come', () => {
  const trainings = [
    createTraining({ date: '2026-07-06', sets: [{ kg: 110, reps: 1, rpe: 8 }] }),
    createTraining({ date: '2026-07-13', sets: [{ kg: 100, reps: 1, rpe: 8 }] }),
  ];

  const { lifts } = buildProgress(createInput({ ...toRecords(trainings), today: '2026-07-20' }));

  expect(lifts[0]?.seasonChange).toBeNull();
});

test("lists this season's weeks oldest first", () => {
  const seasons = [createSeason({ preseasonStart: '2026-10-05', seasonStart: '2026-11-21' })];
  const weekSummaries = [
    createWeekSummary(TODAY),
    createWeekSummary('2026-03-02'),
    createWeekSummary('2026-10-05'),
  ];

  expect(
    buildProgress(createInput({ seasons, weekSummaries })).weeks.map(({ weekStart }) => weekStart),
  ).toEqual(['2026-10-05', '2026-10-12']);
});

test('compares a lift with the start of the season', () => {
  const trainings = [
    createTraining({ date: '2026-08-31', sets: [{ kg: 100, reps: 1, rpe: 8 }] }),
    createTraining({ date: '2026-10-05', sets: [{ kg: 110, reps: 1, rpe: 8 }] }),
  ];
  const input = createInput({
    sessions: trainings.map(({ session }) => session),
    sets: trainings.flatMap(({ sets }) => sets),
  });

  expect(buildProgress(input).lifts).toMatchObject([
    { exerciseId: 'backSquat', current: { kg: 110 }, seasonChange: { changePercent: 10 } },
  ]);
});

test('lists the latest three sessions newest first', () => {
  const sessions = ['2026-10-01', '2026-10-08', '2026-09-28', '2026-10-05'].map((date) =>
    createSession({ date }),
  );

  expect(
    buildProgress(createInput({ sessions })).recentSessions.map(({ session }) => session.date),
  ).toEqual(['2026-10-08', '2026-10-05', '2026-10-01']);
});

describe('readiness trends', () => {
  test('leave out the score of a check-in made while the normal was building', () => {
    const checkIns = [createCheckIn({ score: null })];

    expect(buildProgress(createInput({ checkIns })).readiness.score.points).toEqual([]);
  });

  test('plot the median jump of the days that have one', () => {
    const checkIns = [...createCheckInHistory(2), createCheckIn({ jumpsCm: [30, 36, 35] })];

    expect(buildProgress(createInput({ checkIns })).readiness.jump.points).toMatchObject([
      { date: TODAY, value: 35 },
    ]);
  });

  test('shade half a deviation on each side of the normal', () => {
    const checkIns = createCheckInHistory(7, { jumpsCm: [40] });

    expect(buildProgress(createInput({ checkIns })).readiness.jump.band).toEqual({
      low: 39,
      high: 41,
    });
  });

  test('have no band before seven check-ins', () => {
    expect(
      buildProgress(createInput({ checkIns: createCheckInHistory(6) })).readiness.sleep.band,
    ).toBeNull();
  });
});

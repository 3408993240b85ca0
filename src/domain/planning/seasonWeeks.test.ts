import { createPlanInput } from '@test/factories/planning';
import { createSeason } from '@test/factories/records';

import { planSeason } from './planSeason';
import { planWeek } from './planWeek';
import { findSeason, getSeasonWeek } from './seasonWeeks';

describe('getSeasonWeek', () => {
  test.each([
    ['2026-06-29', 'offSeason'],
    ['2026-07-06', 'earlyPreseason'],
    ['2026-08-03', 'laterPreseason'],
    ['2026-08-17', 'finalPreseason'],
    ['2026-08-31', 'firstHalf'],
    ['2027-01-11', 'thirdQuarter'],
    ['2027-04-19', 'lastQuarter'],
    ['2027-04-26', 'offSeason'],
  ])('the week of %s is in the phase %s', (weekStart, expectedPhase) => {
    expect(getSeasonWeek(createSeason(), weekStart).phase).toBe(expectedPhase);
  });

  test('numbers the weeks from the one that holds the first day of the season', () => {
    expect(getSeasonWeek(createSeason(), '2026-10-12')).toMatchObject({
      weekNumber: 7,
      weekCount: 34,
    });
  });

  test('follows the dates of a southern-hemisphere season', () => {
    const season = createSeason({
      preseasonStart: '2027-01-18',
      seasonStart: '2027-03-27',
      seasonEnd: '2027-08-14',
    });

    expect(getSeasonWeek(season, '2027-08-02').phase).toBe('lastQuarter');
  });

  test('a short pre-season never reaches the heavy last fortnight', () => {
    const season = createSeason({ preseasonStart: '2026-08-10' });

    expect(getSeasonWeek(season, '2026-08-24').phase).toBe('laterPreseason');
  });
});

test('off-season weeks count from the last season once the next has dates', () => {
  const nextSeason = createSeason({
    preseasonStart: '2027-07-05',
    seasonStart: '2027-09-04',
    seasonEnd: '2028-04-22',
  });
  const input = createPlanInput({ today: '2027-05-17', seasons: [createSeason(), nextSeason] });

  expect(planWeek(input, '2027-05-17').weekNumber).toBe(4);
});

describe('findSeason', () => {
  const seasons = [
    createSeason({
      id: 'second',
      preseasonStart: '2027-07-05',
      seasonStart: '2027-09-04',
      seasonEnd: '2028-04-22',
    }),
    createSeason({ id: 'first' }),
  ];

  test.each([
    ['before every season', '2026-01-01', 'first'],
    ['during a season', '2026-10-12', 'first'],
    ['between seasons', '2027-06-01', 'second'],
    ['after every season', '2029-01-01', 'second'],
  ])('chooses the season %s', (_description, date, expectedId) => {
    expect(findSeason(seasons, date)?.id).toBe(expectedId);
  });
});

describe('planSeason', () => {
  const season = createSeason();

  test('covers pre-season and the season', () => {
    const weeks = planSeason(createPlanInput({ seasons: [season] }), season);

    expect([weeks.length, weeks[0]?.weekStart, weeks.at(-1)?.weekStart]).toEqual([
      42,
      '2026-07-06',
      '2027-04-19',
    ]);
  });

  test('marks the weeks of a break', () => {
    const weeks = planSeason(createPlanInput({ seasons: [season] }), season);

    expect(weeks.filter(({ kind }) => kind === 'break').map(({ weekStart }) => weekStart)).toEqual([
      '2026-12-21',
      '2026-12-28',
    ]);
  });
});

import {
  createClubNights,
  createMatches,
  createPlanInput,
  createWeeklyMatches,
  getSession,
  listTemplates,
} from '@test/factories/planning';
import { createProfile, createSeason, TODAY } from '@test/factories/records';

import { planWeek } from './planWeek';

const VETERAN = {
  dateOfBirth: '1988-03-01',
  profile: createProfile({ over35: true, sessionMinutes: 45 }),
};

function createClubNightOverrides(...weekdays: number[]) {
  return { seasons: [createSeason({ trainingNights: createClubNights(...weekdays) })] };
}

describe('example weeks', () => {
  test('a loosehead with Saturday games lifts on Monday and primes on Thursday', () => {
    const week = planWeek(createPlanInput(), TODAY);

    expect(listTemplates(week)).toEqual([
      'strengthA',
      '-',
      '-',
      'powerPrimer',
      '-',
      '-',
      'recovery',
    ]);
  });

  test('a veteran with Friday games lifts on Monday and primes on Wednesday', () => {
    const input = createPlanInput({
      ...VETERAN,
      ...createClubNightOverrides(2),
      matches: createWeeklyMatches(4),
    });

    expect(listTemplates(planWeek(input, TODAY))).toEqual([
      'strengthA',
      '-',
      'powerPrimer',
      '-',
      '-',
      'recovery',
      'recovery',
    ]);
  });

  test('a veteran with Friday and Sunday games has one light session on Wednesday', () => {
    const input = createPlanInput({
      ...VETERAN,
      ...createClubNightOverrides(2),
      matches: createWeeklyMatches(4, 6),
    });

    expect(listTemplates(planWeek(input, TODAY))).toEqual([
      'recovery',
      'recovery',
      'lightCombined',
      '-',
      '-',
      'recovery',
      '-',
    ]);
  });

  test('a 14-year-old with two games each weekend has one light session and two rest days', () => {
    const input = createPlanInput({
      dateOfBirth: '2012-06-01',
      ...createClubNightOverrides(2, 3),
      matches: createWeeklyMatches(5, 6),
    });

    expect(listTemplates(planWeek(input, TODAY))).toEqual([
      '-',
      'lightCombined',
      '-',
      '-',
      '-',
      '-',
      '-',
    ]);
  });

  test('a back-rower with Sunday games lifts on Tuesday and primes on Friday', () => {
    const input = createPlanInput({
      ...createClubNightOverrides(2, 4),
      matches: createWeeklyMatches(6),
    });

    expect(listTemplates(planWeek(input, TODAY))).toEqual([
      'recovery',
      'strengthA',
      '-',
      '-',
      'powerPrimer',
      '-',
      '-',
    ]);
  });

  test('a student with Wednesday and Saturday games has one light session on Monday morning', () => {
    const input = createPlanInput({
      ...createClubNightOverrides(0),
      matches: createWeeklyMatches(2, 5),
    });

    const week = planWeek(input, TODAY);

    expect(listTemplates(week)).toEqual([
      'lightCombined',
      '-',
      '-',
      'recovery',
      '-',
      '-',
      'recovery',
    ]);
    expect(getSession(week, 'strength').isMorning).toBe(true);
  });

  test('a later pre-season week has two strength sessions, speed and conditioning', () => {
    const input = createPlanInput({ today: '2026-08-03', matches: [] });

    expect(listTemplates(planWeek(input, '2026-08-03'))).toEqual([
      'strengthA',
      '-',
      '-',
      'speed',
      'strengthB',
      'conditioning',
      '-',
    ]);
  });

  test('an off-season week has two strength sessions and conditioning', () => {
    const input = createPlanInput({ today: '2027-05-17' });

    expect(listTemplates(planWeek(input, '2027-05-17'))).toEqual([
      'strengthA',
      '-',
      'conditioning',
      '-',
      'strengthB',
      '-',
      '-',
    ]);
  });

  test('a bye week has two strength sessions, speed and conditioning', () => {
    const input = createPlanInput({ matches: createMatches('2026-10-10', '2026-10-24') });

    expect(listTemplates(planWeek(input, TODAY))).toEqual([
      'strengthA',
      '-',
      '-',
      'speed',
      'strengthB',
      'conditioning',
      '-',
    ]);
  });

  test('Christmas has two maintenance sessions at home', () => {
    const week = planWeek(createPlanInput({ today: '2026-12-21' }), '2026-12-21');

    expect(listTemplates(week)).toEqual(['maintenance', '-', '-', 'maintenance', '-', '-', '-']);
    expect(week.sessions.map(({ equipment }) => equipment)).toEqual(['home', 'home']);
  });
});

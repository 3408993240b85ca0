import {
  advanceTo,
  createMatches,
  createPlanInput,
  createWeekSummary,
  getSession,
  listTemplates,
} from '@test/factories/planning';
import {
  createCheckIn,
  createDecision,
  createProfile,
  createSession,
  TODAY,
} from '@test/factories/records';

import { planWeek } from './planWeek';
import type { PlanInput } from './types';

const TUESDAY = '2026-10-13';
const WEDNESDAY = '2026-10-14';
const THURSDAY = '2026-10-15';

describe('in a bye week whose strength session moved from Tuesday to Wednesday', () => {
  const bye = createPlanInput({ matches: [], decisions: [createDecision({ movedTo: TUESDAY })] });
  const decisions = [createDecision({ movedTo: WEDNESDAY })];

  test('no other session takes a red Tuesday', () => {
    const checkIn = createCheckIn({ date: TUESDAY, colour: 'red' });

    const week = planWeek({ ...advanceTo(bye, TUESDAY), decisions, checkIn }, TODAY);

    expect(listTemplates(week)[1]).toBe('-');
  });

  test('speed, which cannot follow Nordic curls, takes a day that is still to come', () => {
    const seasons = bye.seasons.map((season) => ({ ...season, trainingNights: [] }));
    const before: PlanInput = { ...bye, seasons, decisions: [createDecision({ movedTo: TODAY })] };
    const input = { ...advanceTo(before, WEDNESDAY), decisions };

    const week = planWeek(input, TODAY);

    expect(getSession(week, 'speed')).toMatchObject({ date: '2026-10-18', status: 'planned' });
  });
});

test('a red day keeps the session that was planned on it', () => {
  const input = createPlanInput({ checkIn: createCheckIn({ colour: 'red' }) });

  const week = planWeek({ ...input, weekSummaries: [createWeekSummary(input)] }, TODAY);

  expect(getSession(week, 'strength').date).toBe(TODAY);
});

test.each([
  [TODAY, 'planning.gameDay'],
  [TUESDAY, 'planning.dayBeforeGame'],
])('a game added on %s describes the session done on Monday with %s', (matchDate, expectedCode) => {
  const input = createPlanInput({ sessions: [createSession()], matches: createMatches(matchDate) });

  expect(getSession(planWeek(input, TODAY), 'strength').placement.code).toBe(expectedCode);
});

test('the sprints of a 35+ player go to power when strength was done without them', () => {
  const input = createPlanInput({
    today: THURSDAY,
    profile: createProfile({ over35: true }),
    sessions: [createSession({ date: TUESDAY, planKey: `${TODAY}:strength:0` })],
  });

  const { slots } = getSession(planWeek(input, TODAY), 'power');

  expect(slots.map(({ protectedCategory }) => protectedCategory)).toContain('speed');
});

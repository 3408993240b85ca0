import {
  advanceTo,
  createMatches,
  createPlanInput,
  createWeekSummary,
  getSession,
  listCodes,
} from '@test/factories/planning';
import { createDecision, TODAY } from '@test/factories/records';

import { planWeek } from './planWeek';

const SATURDAY_GAME = createPlanInput({ matches: createMatches('2026-10-17') });
const SUNDAY_GAME = createPlanInput({ matches: createMatches('2026-10-18') });

test('a first summary reports no change', () => {
  expect(createWeekSummary(SATURDAY_GAME).changes).toEqual([]);
});

test('a moved game is reported with the session that it moved', () => {
  const { changes } = createWeekSummary(SUNDAY_GAME, createWeekSummary(SATURDAY_GAME));

  expect(changes.map(({ code, values }) => [code, values])).toEqual([
    ['planning.gameMoved', { previousDate: '2026-10-17', date: '2026-10-18' }],
    ['planning.sessionMoved', { type: 'power', previousDate: '2026-10-15', date: '2026-10-16' }],
  ]);
});

test('a missed game is reported with the sessions that it adds and drops', () => {
  const { changes } = createWeekSummary(
    createPlanInput({ matches: [] }),
    createWeekSummary(SATURDAY_GAME),
  );

  expect(listCodes(changes)).toEqual([
    'planning.gameRemoved',
    'planning.sessionAdded',
    'planning.sessionAdded',
    'planning.sessionAdded',
    'planning.sessionDropped',
  ]);
});

test('a move by hand is not reported', () => {
  const input = { ...SATURDAY_GAME, decisions: [createDecision({ movedTo: '2026-10-14' })] };

  expect(createWeekSummary(input, createWeekSummary(SATURDAY_GAME)).changes).toEqual([]);
});

test('changes stay until they are dismissed', () => {
  const previous = createWeekSummary(SUNDAY_GAME, createWeekSummary(SATURDAY_GAME));

  expect(createWeekSummary(SUNDAY_GAME, previous).changes).toHaveLength(2);
});

test('a change of fixtures leaves past days as they were planned', () => {
  const input = { ...advanceTo(SATURDAY_GAME, '2026-10-16'), matches: createMatches('2026-10-18') };

  expect(getSession(planWeek(input, TODAY), 'power').date).toBe('2026-10-15');
});

test('a past week that was never planned is empty', () => {
  expect(planWeek(SATURDAY_GAME, '2026-10-05').sessions).toEqual([]);
});

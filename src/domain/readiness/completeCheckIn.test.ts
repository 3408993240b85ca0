import { createAnswers, createCheckInHistory } from '@test/factories/readiness';
import { createCheckIn, TODAY } from '@test/factories/records';

import { completeCheckIn } from './completeCheckIn';

const input = { answers: createAnswers(), date: TODAY, now: new Date('2026-10-12T06:30:00Z') };

test('uses the date as the id', () => {
  expect(completeCheckIn({ ...input, history: [] }).id).toBe('2026-10-12');
});

test('leaves an earlier check-in of the same day out of the baseline', () => {
  const history = [...createCheckInHistory(6), createCheckIn()];

  expect(completeCheckIn({ ...input, history }).score).toBeNull();
});

test('compares with only the latest 28 check-ins, in whatever order they are stored', () => {
  const olderCheckIns = createCheckInHistory(40, { sleep: 5 }).slice(0, 12);
  const history = [...createCheckInHistory(28), ...olderCheckIns];

  expect(completeCheckIn({ ...input, history }).score).toBe(0);
});

test('clears the override when the check-in is redone', () => {
  const history = [createCheckIn({ overridden: true })];

  expect(completeCheckIn({ ...input, history }).overridden).toBe(false);
});

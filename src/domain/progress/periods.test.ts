import { getPeriod } from './periods';

test('three weeks is 21 days that end today', () => {
  expect(getPeriod('threeWeeks', '2025-01-01', '2026-10-21')).toEqual({
    start: '2026-10-01',
    end: '2026-10-21',
  });
});

test('a period starts no earlier than the oldest point', () => {
  expect(getPeriod('year', '2026-10-12', '2026-10-21').start).toBe('2026-10-12');
});

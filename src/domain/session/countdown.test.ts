import { calculateRemainingSeconds } from './countdown';

test.each([
  ['leaves 30 s of a 120 s rest after 90 s', 90_000, 30],
  ['shows 1 s until the deadline', 119_999, 1],
  ['stays at 0 after the deadline', 600_000, 0],
])('%s', (_title, nowMs, expectedSeconds) => {
  expect(calculateRemainingSeconds(120_000, new Date(nowMs))).toBe(expectedSeconds);
});

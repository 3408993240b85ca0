import { shiftKickoff } from './shiftKickoff';

test.each([
  ['13:00', 135, '15:15'],
  ['10:00', -45, '09:15'],
  ['00:30', -60, '23:30'],
])('%s shifted by %i minutes is %s', (kickoffTime, shiftMinutes, expected) => {
  expect(shiftKickoff(kickoffTime, shiftMinutes)).toBe(expected);
});

import { toDayNumber } from '@/domain/calendar';

import { createLinearScale, findNearestIndex, listDateTicks, listValueTicks } from './chartScales';

test('maps a value onto an inverted range', () => {
  expect(createLinearScale([100, 140], [200, 0])(110)).toBe(150);
});

test('centres the only value of a zero-length domain', () => {
  expect(createLinearScale([5, 5], [0, 300])(5)).toBe(150);
});

test.each([
  { values: [112, 131], expectedTicks: [110, 120, 130, 140] },
  { values: [40, 215], expectedTicks: [0, 100, 200, 300] },
  { values: [33.2, 36.4], expectedTicks: [32, 34, 36, 38] },
  { values: [-2.6, 0.5], expectedTicks: [-4, -2, 0, 2] },
  { values: [120], expectedTicks: [119, 120, 121] },
])('encloses $values in round ticks', ({ values, expectedTicks }) => {
  expect(listValueTicks(values)).toEqual(expectedTicks);
});

test('labels the start, middle and end of a period', () => {
  expect(listDateTicks([toDayNumber('2026-10-01'), toDayNumber('2026-10-21')])).toEqual([
    '2026-10-01',
    '2026-10-11',
    '2026-10-21',
  ]);
});

test('labels a one-day period once', () => {
  expect(listDateTicks([toDayNumber('2026-10-01'), toDayNumber('2026-10-01')])).toEqual([
    '2026-10-01',
  ]);
});

test('finds the position nearest to a touch', () => {
  expect(findNearestIndex([10, 50, 200], 120)).toBe(1);
});

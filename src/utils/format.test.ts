import { formatDuration, formatKg, formatRelativeDay, formatRelativeTime } from './format';
import { formatDate, formatDateRange, formatWeekday } from './formatDate';

it('writes the day before the month', () => {
  expect(formatDate('2026-10-17', 'shortDate')).toBe('Sat 17 Oct');
});

it('names weekday 0 Monday', () => {
  expect(formatWeekday(0)).toBe('Monday');
});

it.each([
  ['2026-10-12', '2026-10-18', '12–18 Oct'],
  ['2026-10-26', '2026-11-01', '26 Oct – 1 Nov'],
  ['2026-10-26', '2026-10-26', '26 Oct'],
])('formats the range %s to %s as %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

it('removes floating-point noise from a weight', () => {
  expect(formatKg(82.50000001)).toBe('82.5 kg');
});

it.each([
  [98, '1:38'],
  [3725, '1:02:05'],
  [-4, '0:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  ['2026-10-12', 'today'],
  ['2026-10-13', 'tomorrow'],
  ['2026-10-17', 'in 5 days'],
  ['2026-10-11', 'yesterday'],
  ['2026-10-09', '3 days ago'],
])('describes %s as "%s" on 12 October', (date, expected) => {
  expect(formatRelativeDay(date, '2026-10-12')).toBe(expected);
});

it.each([
  ['2026-10-12T12:05:00', 'just now'],
  ['2026-10-12T11:58:00', '2 minutes ago'],
  ['2026-10-12T11:00:00', '1 hour ago'],
  ['2026-10-10T09:00:00', 'on 10 Oct'],
])('describes %s as "%s" at noon on 12 October', (instant, expected) => {
  expect(formatRelativeTime(new Date(instant), new Date('2026-10-12T12:00:00'))).toBe(expected);
});

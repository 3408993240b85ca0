import { addDays, calculateAge, getWeekStart, toCalendarDate, WEEKDAYS } from './calendar';

test('dates 00:55 BST on 15 September as 15 September', () => {
  expect(toCalendarDate(new Date('2026-09-14T23:55:00Z'))).toBe('2026-09-15');
});

test.each([
  [
    '2026-10-25',
    [
      '2026-10-19',
      '2026-10-20',
      '2026-10-21',
      '2026-10-22',
      '2026-10-23',
      '2026-10-24',
      '2026-10-25',
    ],
  ],
  [
    '2027-03-28',
    [
      '2027-03-22',
      '2027-03-23',
      '2027-03-24',
      '2027-03-25',
      '2027-03-26',
      '2027-03-27',
      '2027-03-28',
    ],
  ],
])('gives the week of the clock change on %s seven consecutive dates', (date, expectedDates) => {
  const weekStart = getWeekStart(date);

  expect(WEEKDAYS.map((weekday) => addDays(weekStart, weekday))).toEqual(expectedDates);
});

test.each([
  ['2026-10-11', 15],
  ['2026-10-12', 16],
])('counts a birthday on 12 October 2010 on %s as age %i', (today, expectedAge) => {
  expect(calculateAge('2010-10-12', today)).toBe(expectedAge);
});

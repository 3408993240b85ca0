import type { CalendarDate, DateRange, TimeOfDay } from '@/types/records';

// Day arithmetic runs in UTC, where every day has 24 hours, so a clock change cannot skip or repeat a date.
const MILLISECONDS_PER_DAY = 86_400_000;

/** Monday to Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SATURDAY = 5;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns the days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekday(date));
}

export function getSaturdayOnOrAfter(date: CalendarDate): CalendarDate {
  return addDays(date, (SATURDAY - getWeekday(date) + 7) % 7);
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Both ends of `range` are inclusive. */
export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns the calendar day of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return `${instant.getFullYear()}-${padToTwoDigits(instant.getMonth() + 1)}-${padToTwoDigits(instant.getDate())}`;
}

/** Returns the time of day of `instant` in the phone's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return `${padToTwoDigits(instant.getHours())}:${padToTwoDigits(instant.getMinutes())}`;
}

/** Returns the instant of `time` on `date` in the phone's time zone. */
export function toLocalInstant(date: CalendarDate, time: TimeOfDay = '00:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns completed years on `today`. A 29 February birthday counts from 1 March in other years. */
export function calculateAge(dateOfBirth: CalendarDate, today: CalendarDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) < dateOfBirth.slice(5) ? yearCount - 1 : yearCount;
}

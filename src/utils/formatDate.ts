import { format } from 'date-fns/format';

import { addDays, getMonth, toLocalInstant } from '@/domain/calendar';
import type { CalendarDate } from '@/types/records';

/** Each name is also an i18next formatter: `{{date, shortDate}}`. */
export const DATE_PATTERNS = {
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayInitial: 'EEEEE',
  dayOfMonth: 'd',
  dayMonth: 'd MMM',
  shortDate: 'EEE d MMM',
  longDate: 'EEEE d MMMM',
  fullDate: 'd MMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

const REFERENCE_MONDAY = '2024-01-01';

export function formatDate(date: CalendarDate, style: DateStyle): string {
  return format(toLocalInstant(date, '12:00'), DATE_PATTERNS[style]);
}

/** `weekday` is 0 for Monday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday' | 'weekdayInitial' = 'weekday',
): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday), style);
}

/** Returns `12–18 Oct`, or `26 Oct – 1 Nov` across months. */
export function formatDateRange(start: CalendarDate, end: CalendarDate): string {
  if (start === end) return formatDate(start, 'dayMonth');
  return getMonth(start) === getMonth(end)
    ? `${formatDate(start, 'dayOfMonth')}–${formatDate(end, 'dayMonth')}`
    : `${formatDate(start, 'dayMonth')} – ${formatDate(end, 'dayMonth')}`;
}

import { countDaysBetween, toCalendarDate } from '@/domain/calendar';
import { i18n } from '@/locales/i18n';
import type { CalendarDate } from '@/types/records';

import { formatDate } from './formatDate';

/** Returns at most two decimals and no trailing zero. */
export function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

export function formatKg(kg: number): string {
  return i18n.t('units.kg', { amount: formatNumber(kg) });
}

export function formatMinutes(minutes: number): string {
  return i18n.t('units.minutes', { amount: formatNumber(Math.round(minutes)) });
}

/** Returns `1:38`, or `1:02:05` from an hour up. A negative duration is `0:00`. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.round(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `today`, `tomorrow`, `yesterday`, `in 5 days` or `3 days ago`. */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return i18n.t('relative.today');
  return i18n.t(dayCount > 0 ? 'relative.futureDays' : 'relative.pastDays', {
    count: Math.abs(dayCount),
  });
}

/** Returns `just now`, `2 minutes ago`, `3 hours ago`, or `on 12 Oct` after a day. */
export function formatRelativeTime(instant: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - instant.getTime()) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('relative.now');
  if (hourCount < 1) return i18n.t('relative.pastMinutes', { count: minuteCount });
  if (hourCount < 24) return i18n.t('relative.pastHours', { count: hourCount });
  return i18n.t('relative.onDate', { day: formatDate(toCalendarDate(instant), 'dayMonth') });
}

export function formatPrice(price: number, currencyCode: string): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency: currencyCode }).format(
    price,
  );
}

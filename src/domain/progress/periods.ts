import { addDays, getLaterDate } from '@/domain/calendar';
import type { CalendarDate, DateRange } from '@/types/records';

export type PeriodName = 'threeWeeks' | 'threeMonths' | 'year' | 'all';

const PERIOD_DAY_COUNTS = { threeWeeks: 21, threeMonths: 91, year: 365 };

/** Returns the period that ends on `today`. It starts no earlier than `firstDate`, the oldest point. */
export function getPeriod(
  name: PeriodName,
  firstDate: CalendarDate,
  today: CalendarDate,
): DateRange {
  const start = name === 'all' ? firstDate : addDays(today, 1 - PERIOD_DAY_COUNTS[name]);
  return { start: getLaterDate(start, firstDate), end: today };
}

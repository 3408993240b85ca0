import { toCalendarDate } from '@/domain/calendar';
import type { CalendarDate } from '@/types/records';

import { useClockValue } from './useClockValue';

/** Returns the phone's calendar day, which follows midnight while the app is open. */
export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate, 15_000);
}

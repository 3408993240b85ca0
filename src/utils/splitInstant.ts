import { toCalendarDate, toTimeOfDay } from '@/domain/calendar';
import type { CalendarDate, Instant, TimeOfDay } from '@/types/records';

/** Returns the local day and time of `instant`, as values for a translated sentence. */
export function splitInstant(instant: Instant): { date: CalendarDate; time: TimeOfDay } {
  const localInstant = new Date(instant);
  return { date: toCalendarDate(localInstant), time: toTimeOfDay(localInstant) };
}

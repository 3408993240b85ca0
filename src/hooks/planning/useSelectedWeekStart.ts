import { useLocalSearchParams, useRouter } from 'expo-router';

import { getWeekStart } from '@/domain/calendar';
import { isPlannableWeekStart } from '@/domain/planning/planWeek';
import type { CalendarDate } from '@/types/records';

import { useToday } from '@/hooks/time/useToday';

/** Returns the Monday that the route's `start` parameter selects, this week's by default, and its setter. */
export function useSelectedWeekStart(): [CalendarDate, (weekStart: CalendarDate) => void] {
  const { start } = useLocalSearchParams<{ start?: string }>();
  const router = useRouter();
  const today = useToday();
  const currentWeekStart = getWeekStart(today);

  // This week is stored as no parameter, so that the tab moves on with the calendar.
  const selectWeek = (weekStart: CalendarDate) =>
    router.setParams({ start: weekStart === currentWeekStart ? undefined : weekStart });
  return [start && isPlannableWeekStart(start, today) ? start : currentWeekStart, selectWeek];
}

import type { WeekPlan } from '@/domain/planning/types';
import type { CalendarDate } from '@/types/records';

import { usePlanner } from './usePlanner';

export function useWeekPlan(weekStart: CalendarDate): WeekPlan | null {
  return usePlanner()?.getWeekPlan(weekStart) ?? null;
}

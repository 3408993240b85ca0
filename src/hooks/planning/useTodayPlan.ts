import type { TodayPlan } from '@/domain/planning/todayPlan';

import { usePlanner } from './usePlanner';

export function useTodayPlan(): TodayPlan | null {
  return usePlanner()?.getTodayPlan() ?? null;
}

import { useMemo } from 'react';

import { getWeekStart } from '@/domain/calendar';
import { getTodayPlan, type TodayPlan } from '@/domain/planning/todayPlan';

import { usePlanner } from './usePlanner';

export function useTodayPlan(): TodayPlan | null {
  const planner = usePlanner();
  return useMemo(() => {
    if (!planner) return null;
    const { today, matches } = planner.input;
    return getTodayPlan(planner.getWeekPlan(getWeekStart(today)), matches, today);
  }, [planner]);
}

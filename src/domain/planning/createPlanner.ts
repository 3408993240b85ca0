import type { CalendarDate } from '@/types/records';

import { planWeek } from './planWeek';
import type { PlanInput, WeekPlan } from './types';

export interface Planner {
  input: PlanInput;
  getWeekPlan(weekStart: CalendarDate): WeekPlan;
}

/** Returns a planner that derives each week of `input` at most once. */
export function createPlanner(input: PlanInput): Planner {
  const plans = new Map<CalendarDate, WeekPlan>();
  return {
    input,
    getWeekPlan(weekStart) {
      const plan = plans.get(weekStart) ?? planWeek(input, weekStart);
      plans.set(weekStart, plan);
      return plan;
    },
  };
}

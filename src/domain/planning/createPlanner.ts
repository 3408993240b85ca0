import { getWeekStart } from '@/domain/calendar';
import type { CalendarDate } from '@/types/records';

import { planWeek } from './planWeek';
import { getTodayPlan, type TodayPlan } from './todayPlan';
import type { PlanInput, WeekPlan } from './types';

export interface Planner {
  input: PlanInput;
  getWeekPlan(weekStart: CalendarDate): WeekPlan;
  getTodayPlan(): TodayPlan;
}

/** Returns a planner that derives each week of `input` at most once. */
export function createPlanner(input: PlanInput): Planner {
  const plans = new Map<CalendarDate, WeekPlan>();
  let todayPlan: TodayPlan | undefined;

  function getWeekPlan(weekStart: CalendarDate): WeekPlan {
    const plan = plans.get(weekStart) ?? planWeek(input, weekStart);
    plans.set(weekStart, plan);
    return plan;
  }

  return {
    input,
    getWeekPlan,
    getTodayPlan() {
      const { today, matches } = input;
      todayPlan ??= getTodayPlan(getWeekPlan(getWeekStart(today)), matches, today);
      return todayPlan;
    },
  };
}

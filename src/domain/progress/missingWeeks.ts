import { addDays, getWeekStart } from '@/domain/calendar';
import { scheduleWeeks } from '@/domain/planning/scheduleWeeks';
import type { ScheduleInput } from '@/domain/planning/types';
import { summariseWeek } from '@/domain/planning/weekSummaries';
import type { CalendarDate, WeekSummary } from '@/types/records';

export type MissingWeeksInput = Omit<ScheduleInput, 'decisions' | 'checkIn' | 'sessions'>;

/** Returns the week of `weekStart` as it would have been planned on its Monday. */
function inferWeekSummary(input: MissingWeeksInput, weekStart: CalendarDate): WeekSummary[] {
  const mondayInput = { ...input, today: weekStart, decisions: [], sessions: [], checkIn: null };
  return scheduleWeeks(mondayInput, weekStart, weekStart).map((week) =>
    summariseWeek(week, undefined),
  );
}

/**
 * Returns a summary for each past week from `firstWeekStart` that has none stored, because the
 * player did not open the app. The earliest stored summary marks the week in which they joined.
 */
export function inferMissingSummaries(
  input: MissingWeeksInput,
  firstWeekStart: CalendarDate,
): WeekSummary[] {
  const storedWeekStarts = input.weekSummaries.map(({ weekStart }) => weekStart).sort();
  const [joinWeekStart] = storedWeekStarts;
  if (joinWeekStart === undefined || input.seasons.length === 0) return [];

  const start = joinWeekStart > firstWeekStart ? joinWeekStart : firstWeekStart;
  const currentWeekStart = getWeekStart(input.today);
  const summaries: WeekSummary[] = [];
  for (let weekStart = start; weekStart < currentWeekStart; weekStart = addDays(weekStart, 7)) {
    if (!storedWeekStarts.includes(weekStart))
      summaries.push(...inferWeekSummary(input, weekStart));
  }
  return summaries;
}

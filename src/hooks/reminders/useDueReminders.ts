import { addDays, getWeekStart } from '@/domain/calendar';
import { listDueReminders, type Reminder } from '@/domain/reminders/listDueReminders';
import { useServices } from '@/services/ServicesContext';

import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useRecords } from '@/hooks/store/useRecords';
import { useReminderPreferences } from './useReminderPreferences';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';
import { useTodayCheckIn } from '@/hooks/checkIn/useTodayCheckIn';
import { useWeekPlan } from '@/hooks/planning/useWeekPlan';

/** Returns the reminders still to come. Sessions and matches are those of this week and next. */
export function useDueReminders(): Reminder[] {
  const { clock } = useServices();
  const today = useToday();
  const thisWeek = useWeekPlan(getWeekStart(today));
  const nextWeek = useWeekPlan(addDays(getWeekStart(today), 7));
  const headInjuryEvents = useRecords('headInjuryEvents');

  return listDueReminders({
    preferences: useReminderPreferences().preferences,
    days: [...(thisWeek?.days ?? []), ...(nextWeek?.days ?? [])],
    lock: useSafetyStatus().lock,
    access: usePlanAccess(),
    hasCheckedInToday: useTodayCheckIn() !== null,
    hasCheckedSymptomsToday: headInjuryEvents.some(({ date }) => date === today),
    now: clock.now(),
  });
}

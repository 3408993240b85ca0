import { useEffect, useRef } from 'react';

import { addDays, getWeekStart, toCalendarDate } from '@/domain/calendar';
import { scheduleWeeks } from '@/domain/planning/scheduleWeeks';
import { getSummarySignature, summariseWeek } from '@/domain/planning/weekSummaries';
import type { CalendarDate } from '@/types/records';

import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { usePlanner } from './usePlanner';
import { useRecordActions } from '@/hooks/store/useRecords';
import { useSync } from '@/hooks/sync/useSync';
import { useToday } from '@/hooks/time/useToday';

/** Returns true once this phone holds today's data from the server, or has tried and cannot get it. */
function useIsSyncSettled(): boolean {
  const { status, lastSyncedAt } = useSync();
  const today = useToday();
  if (status !== 'idle') return status !== 'syncing';
  return lastSyncedAt !== null && toCalendarDate(lastSyncedAt) >= today;
}

/**
 * Keeps the summaries of this week and the next up to date. A phone writes only when its own
 * schedule changes, never in answer to another phone's summary, so two phones cannot loop.
 */
export function useWeekSummaryWriter(): void {
  const input = usePlanner()?.input;
  const isSyncSettled = useIsSyncSettled();
  const isPlanOpen = usePlanAccess() === 'open';
  const { saveRecord } = useRecordActions();
  const lastSignatures = useRef(new Map<CalendarDate, string>());

  useEffect(() => {
    if (!input || !isSyncSettled || !isPlanOpen) return;
    const weekStart = getWeekStart(input.today);
    for (const week of scheduleWeeks(input, weekStart, addDays(weekStart, 7))) {
      const storedSummary = input.weekSummaries.find(({ id }) => id === week.weekStart);
      const summary = summariseWeek(week, storedSummary);
      const signature = getSummarySignature(summary);
      if (lastSignatures.current.get(week.weekStart) === signature) continue;

      lastSignatures.current.set(week.weekStart, signature);
      if (!storedSummary || getSummarySignature(storedSummary) !== signature) {
        saveRecord('weekSummaries', summary);
      }
    }
  }, [input, isSyncSettled, isPlanOpen, saveRecord]);
}

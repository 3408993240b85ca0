import type { WeekOverview } from '@/domain/planning/planSeason';
import type { CalendarDate } from '@/types/records';

export const VOLUME_CLASS_NAMES = {
  past: 'bg-text-muted/40',
  current: 'bg-accent-text',
  future: 'bg-accent-text/45',
  break: 'bg-club',
};

export function getVolumeClassName(week: WeekOverview, currentWeekStart: CalendarDate): string {
  if (week.weekStart === currentWeekStart) return VOLUME_CLASS_NAMES.current;
  if (week.kind === 'break') return VOLUME_CLASS_NAMES.break;
  return week.weekStart < currentWeekStart ? VOLUME_CLASS_NAMES.past : VOLUME_CLASS_NAMES.future;
}

import type { CheckIn } from '@/types/records';

import { useRecord } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

export function useTodayCheckIn(): CheckIn | null {
  return useRecord('checkIns', useToday()) ?? null;
}

import type { CheckIn } from '@/types/records';

import { useRecord } from './useRecords';
import { useToday } from './useToday';

export function useTodayCheckIn(): CheckIn | null {
  return useRecord('checkIns', useToday()) ?? null;
}

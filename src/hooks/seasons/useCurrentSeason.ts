import { findSeason } from '@/domain/planning/seasonWeeks';
import type { Season } from '@/types/records';

import { useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

/** Returns the season under way, else the next one, else the last one. */
export function useCurrentSeason(): Season | null {
  return findSeason(useRecords('seasons'), useToday());
}

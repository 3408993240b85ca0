import { findSeason } from '@/domain/planning/seasonWeeks';
import type { Season } from '@/types/records';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns the season under way, else the next one, else the last one. */
export function useCurrentSeason(): Season | null {
  return findSeason(useRecords('seasons'), useToday());
}

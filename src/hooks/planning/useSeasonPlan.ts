import { useMemo } from 'react';

import { planSeason, type WeekOverview } from '@/domain/planning/planSeason';
import type { Season } from '@/types/records';

import { useFullPlanInput } from './useFullPlanInput';

/** Returns every week of `season`. Null while the older months load. */
export function useSeasonPlan(season: Season): WeekOverview[] | null {
  const input = useFullPlanInput();
  return useMemo(
    () => input && planSeason({ ...input, seasons: [season] }, season),
    [input, season],
  );
}

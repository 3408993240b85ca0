import { createNextSeason } from '@/domain/seasons/seasonDefaults';
import { hasSeasonBegun, sortSeasons } from '@/domain/seasons/seasonList';

import { useCurrentSeason } from './useCurrentSeason';
import { useRecords } from '@/hooks/store/useRecords';
import type { SeasonDraft } from './useSeasonForm';
import { useToday } from '@/hooks/time/useToday';

/** Returns the season whose id is `key`, the next season for `next` (drafting it if absent), or else the current one. */
export function useSeasonToEdit(key: string | undefined): SeasonDraft | undefined {
  const seasons = useRecords('seasons');
  const currentSeason = useCurrentSeason();
  const today = useToday();
  const [latestSeason] = sortSeasons(seasons);

  if (key === 'next' && latestSeason) {
    return hasSeasonBegun(latestSeason, today)
      ? createNextSeason(latestSeason, today)
      : latestSeason;
  }
  return seasons.find((season) => season.id === key) ?? currentSeason ?? undefined;
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatSeasonYears, hasSeasonBegun, sortSeasons } from '@/domain/seasons/seasonList';
import { useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';

/** Links to every season but `shownId`, and to a draft of the next one while there is none. */
export function OtherSeasons({ shownId }: { shownId: string }): ReactElement | null {
  const { t } = useTranslation('teams');
  const router = useRouter();
  const today = useToday();
  const seasons = sortSeasons(useRecords('seasons'));
  const otherSeasons = seasons.filter((season) => season.id !== shownId);
  const canAddNext = seasons.every((season) => hasSeasonBegun(season, today));
  if (!canAddNext && otherSeasons.length === 0) return null;

  function openSeason(season: string): void {
    router.push({ pathname: '/settings/season', params: { season } });
  }

  return (
    <>
      <SectionLabel>{t('season.otherSeasons')}</SectionLabel>
      <ListGroup>
        {canAddNext && (
          <ListRow
            icon="add"
            tone="accent"
            title={t('season.setNext')}
            subtitle={t('season.setNextHint')}
            onPress={() => openSeason('next')}
          />
        )}
        {otherSeasons.map((season) => (
          <ListRow
            key={season.id}
            icon="calendar"
            title={t('season.name', { years: formatSeasonYears(season) })}
            subtitle={t('season.range', { start: season.seasonStart, end: season.seasonEnd })}
            onPress={() => openSeason(season.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { sortSeasons } from '@/domain/seasons/seasonList';
import { useCurrentSeason } from '@/hooks/seasons/useCurrentSeason';
import { useRecords } from '@/hooks/store/useRecords';

import { SeasonWeeks } from './SeasonWeeks';

export function SeasonScreen(): ReactElement | null {
  const { t } = useTranslation('season');
  const router = useRouter();
  const seasons = sortSeasons(useRecords('seasons')).reverse();
  const currentSeasonId = useCurrentSeason()?.id;
  const [seasonId, setSeasonId] = useState<string>();
  const index = seasons.findIndex(({ id }) => id === (seasonId ?? currentSeasonId));
  const [previousSeason, season, nextSeason] = [
    seasons[index - 1],
    seasons[index],
    seasons[index + 1],
  ];
  if (!season) return null;

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        fallbackHref="/week"
        label={t('dates', { start: season.seasonStart, end: season.seasonEnd })}
        title={t('title')}
        actions={
          seasons.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('previous')}
                disabled={!previousSeason}
                onPress={() => setSeasonId(previousSeason?.id)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('next')}
                disabled={!nextSeason}
                onPress={() => setSeasonId(nextSeason?.id)}
              />
            </>
          )
        }
      />
      <SeasonWeeks key={season.id} season={season} />
      {season.id === currentSeasonId && (
        <Button
          label={t('editDates')}
          variant="secondary"
          size="small"
          onPress={() => router.push('/settings/season')}
        />
      )}
    </Screen>
  );
}

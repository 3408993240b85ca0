import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SeasonTotalTiles } from '@/components/progress/SeasonTotalTiles';
import { Button } from '@/components/ui/Button';
import { useProgress } from '@/hooks/progress/useProgress';

import { DayCard } from './DayCard';

/** Sums up the season that has ended, and asks for the next one's dates. */
export function SeasonOverCard(): ReactElement {
  const { t } = useTranslation('today');
  const router = useRouter();
  const progress = useProgress();

  return (
    <DayCard
      icon="trophy"
      tone="accent"
      label={t('seasonOver.label')}
      title={t('seasonOver.title')}
      message={t('seasonOver.message')}
    >
      {progress && <SeasonTotalTiles totals={progress.totals} />}
      <Button
        label={t('seasonOver.action')}
        variant="secondary"
        onPress={() => router.push({ pathname: '/settings/season', params: { season: 'next' } })}
      />
    </DayCard>
  );
}

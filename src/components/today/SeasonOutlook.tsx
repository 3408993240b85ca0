import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { findSeasonPause } from '@/domain/planning/seasonWeeks';
import type { TodayPlan } from '@/domain/planning/todayPlan';
import { useCurrentSeason } from '@/hooks/seasons/useCurrentSeason';
import { formatRelativeDay } from '@/utils/format';

import { NextGameCard } from './NextGameCard';
import { SeasonOverCard } from './SeasonOverCard';

/** What lies ahead: the next game, and the start, break or end of the season. */
export function SeasonOutlook({ plan: { day, nextMatch } }: { plan: TodayPlan }): ReactElement {
  const { t } = useTranslation('today');
  const router = useRouter();
  const season = useCurrentSeason();
  const pause = season && findSeasonPause(season, day.date);

  return (
    <>
      {nextMatch && <NextGameCard match={nextMatch} />}
      {pause?.kind === 'over' && <SeasonOverCard />}
      {pause && pause.kind !== 'over' && (
        <ListGroup>
          <ListRow
            icon={pause.kind === 'break' ? 'home' : 'flag'}
            tone="accent"
            title={t(`period.${pause.kind}`, {
              date: pause.date,
              relativeDay: formatRelativeDay(pause.date, day.date),
            })}
            subtitle={t('period.hint')}
            onPress={() => router.push('/season')}
          />
        </ListGroup>
      )}
    </>
  );
}

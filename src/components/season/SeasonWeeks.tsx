import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getWeekStart } from '@/domain/calendar';
import { groupByPhase } from '@/domain/planning/planSeason';
import { useSeasonPlan } from '@/hooks/planning/useSeasonPlan';
import { useToday } from '@/hooks/time/useToday';
import type { Season } from '@/types/records';

import { SeasonWeekRow } from './SeasonWeekRow';
import { VolumeChart } from './VolumeChart';

/** The chart of a whole season, then its weeks by phase. The list opens at this week. */
export function SeasonWeeks({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation('season');
  const currentWeekStart = getWeekStart(useToday());
  const weeks = useSeasonPlan(season);
  const [showsEarlierWeeks, setShowsEarlierWeeks] = useState(false);
  if (!weeks) return <Skeleton height={160} count={3} />;

  const currentIndex = weeks.findIndex(({ weekStart }) => weekStart === currentWeekStart);
  const hiddenCount = showsEarlierWeeks ? 0 : Math.max(0, currentIndex);
  const scale = {
    currentWeekStart,
    peakMinutes: Math.max(1, ...weeks.map(({ minutes }) => minutes)),
  };

  return (
    <>
      <VolumeChart weeks={weeks} currentWeekStart={currentWeekStart} />
      {hiddenCount > 0 && (
        <TextButton
          label={t('showEarlier', { count: hiddenCount })}
          icon="chevron-up"
          size="small"
          className="-my-2"
          onPress={() => setShowsEarlierWeeks(true)}
        />
      )}
      {groupByPhase(weeks.slice(hiddenCount)).map((block) => (
        <View key={block.weeks[0]?.weekStart} className="mt-1 gap-2">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
            <Text variant="subheading" role="heading">
              {t(`phases.${block.phase}.title`)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`phases.${block.phase}.aim`)}
            </Text>
          </View>
          <ListGroup>
            {block.weeks.map((week) => (
              <SeasonWeekRow key={week.weekStart} week={week} {...scale} />
            ))}
          </ListGroup>
        </View>
      ))}
    </>
  );
}

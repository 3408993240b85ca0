import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { WeekOverview } from '@/domain/planning/planSeason';
import type { CalendarDate } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { joinClassNames } from '@/utils/joinClassNames';

import { getVolumeClassName, VOLUME_CLASS_NAMES } from './volumeStyles';

const CHART_HEIGHT = 104;
const MATCH_MINUTES = 80;
const MATCH_CLASS_NAME = 'bg-text/70';
const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_COUNT = 4;

interface VolumeChartProps {
  weeks: WeekOverview[];
  currentWeekStart: CalendarDate;
}

function LegendItem({ label, className }: { label: string; className: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={joinClassNames('h-2 w-2', className)} />
      <Text variant="micro" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** One bar a week, with its games stacked on its sessions. */
export function VolumeChart({ weeks, currentWeekStart }: VolumeChartProps): ReactElement {
  const { t } = useTranslation('season');
  const totalMinutes = weeks.map((week) => week.minutes + week.matches.length * MATCH_MINUTES);
  const heightPerMinute = CHART_HEIGHT / Math.max(MATCH_MINUTES, ...totalMinutes);
  const axisWeeks = Array.from(
    { length: AXIS_LABEL_COUNT },
    (_, index) => weeks[Math.round((index * (weeks.length - 1)) / (AXIS_LABEL_COUNT - 1))],
  );

  return (
    <Card
      accessible
      role="img"
      aria-label={t('chart.label', { count: weeks.length })}
      className="gap-2"
    >
      <Text variant="label">{t('chart.title')}</Text>
      <View className="flex-row gap-0.5">
        {weeks.map((week) => (
          <View key={week.weekStart} className="flex-1 justify-end gap-px">
            {week.matches.map(({ id }) => (
              <View
                key={id}
                className={joinClassNames('rounded-[2px]', MATCH_CLASS_NAME)}
                style={{ height: MATCH_MINUTES * heightPerMinute }}
              />
            ))}
            <View
              className={joinClassNames(
                'rounded-[2px]',
                getVolumeClassName(week, currentWeekStart),
              )}
              style={{ height: Math.max(MIN_BAR_HEIGHT, week.minutes * heightPerMinute) }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        {axisWeeks.map((week, index) => (
          <Text key={index} variant="figureSmall" tone="muted">
            {week && formatDate(week.weekStart, 'shortMonth')}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem label={t('chart.sessions')} className={VOLUME_CLASS_NAMES.future} />
        <LegendItem label={t('chart.thisWeek')} className={VOLUME_CLASS_NAMES.current} />
        <LegendItem label={t('chart.break')} className={VOLUME_CLASS_NAMES.break} />
        <LegendItem label={t('chart.game')} className={MATCH_CLASS_NAME} />
      </View>
    </Card>
  );
}

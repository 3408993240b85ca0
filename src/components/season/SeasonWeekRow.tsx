import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DateBadge } from '@/components/ui/DateBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TrailingRow } from '@/components/ui/TrailingRow';
import type { WeekOverview } from '@/domain/planning/planSeason';
import type { CalendarDate } from '@/types/records';
import { formatMinutes } from '@/utils/format';
import { joinClassNames } from '@/utils/joinClassNames';
import { formatMatchTitle } from '@/utils/teamText';

import { getVolumeClassName } from './volumeStyles';

interface SeasonWeekRowProps {
  week: WeekOverview;
  peakMinutes: number;
  currentWeekStart: CalendarDate;
}

export function SeasonWeekRow({
  week,
  peakMinutes,
  currentWeekStart,
}: SeasonWeekRowProps): ReactElement {
  const { t } = useTranslation('season');
  const router = useRouter();
  const { weekStart, matches, sessionCount, doneCount, minutes } = week;
  const isCurrent = weekStart === currentWeekStart;
  // A date beside an opponent's name is read as the date of that game.
  const shownDate = matches[0]?.date ?? weekStart;

  const title =
    matches.map(formatMatchTitle).join(', ') || t(week.kind === 'break' ? 'break' : 'noGame');

  function describeSessions(): string {
    if (sessionCount === 0) return t('noSessions');
    return weekStart > currentWeekStart
      ? t('sessions', { count: sessionCount })
      : t('done', { doneCount, sessionCount });
  }

  const volume = minutes > 0 && (
    <View className="items-end gap-1">
      <Text variant="figureSmall" tone="muted">
        {formatMinutes(minutes)}
      </Text>
      <View className="h-1.5 w-16 rounded-full bg-surface-raised">
        <View
          className={joinClassNames(
            'h-1.5 rounded-full',
            getVolumeClassName(week, currentWeekStart),
          )}
          style={{ width: `${(100 * minutes) / peakMinutes}%` }}
        />
      </View>
    </View>
  );

  return (
    <Pressable
      role="button"
      aria-label={[
        t('weekOf', { date: weekStart }),
        title,
        describeSessions(),
        formatMinutes(minutes),
      ].join('. ')}
      onPress={() => router.dismissTo({ pathname: '/week', params: { start: weekStart } })}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <DateBadge
        date={shownDate}
        labelStyle="shortMonth"
        labelTone={isCurrent ? 'accent' : 'muted'}
        dayTone={isCurrent ? 'accent' : 'default'}
      />
      <TrailingRow trailing={volume} className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Text
            variant="bodyStrong"
            tone={matches.length > 0 ? 'default' : 'muted'}
            className="shrink"
          >
            {title}
          </Text>
          {matches.some(({ importance }) => importance === 'big') && (
            <Icon name="star" size={14} tone="accent" />
          )}
        </View>
        <Text variant="caption" tone={isCurrent ? 'accent' : 'muted'}>
          {isCurrent ? `${t('chart.thisWeek')} · ${describeSessions()}` : describeSessions()}
        </Text>
      </TrailingRow>
    </Pressable>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotClearedChip } from '@/components/safety/NotClearedChip';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TrailingRow } from '@/components/ui/TrailingRow';
import type { Match } from '@/domain/planning/types';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';
import { formatRelativeDay } from '@/utils/format';
import { formatDate } from '@/utils/formatDate';

export function NextGameCard({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation(['today', 'week']);
  const router = useRouter();
  const today = useToday();
  const isNotCleared = useSafetyStatus().lock?.kind === 'headInjury';
  const venue = t(match.home ? 'nextGame.home' : 'nextGame.away');

  return (
    <Card className="gap-1.5" onPress={() => router.navigate('/fixtures')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">
          {t('nextGame.label', { relativeDay: formatRelativeDay(match.date, today) })}
        </Text>
        {isNotCleared && <NotClearedChip />}
        {!isNotCleared && match.importance === 'big' && (
          <Chip label={t('week:match.big')} tone="accent" icon="star" />
        )}
      </View>
      <TrailingRow
        trailing={
          <View className="items-end gap-1">
            <Text variant="figureMedium">{match.kickoffTime ?? t('nextGame.kickoffUnknown')}</Text>
            <Text variant="caption" tone="muted">
              {formatDate(match.date, 'shortDate')}
            </Text>
          </View>
        }
      >
        <Text variant="heading">{match.opponent}</Text>
        <Text variant="caption" tone="muted">
          {`${match.teamName ?? t('nextGame.extra')} · ${venue}`}
        </Text>
      </TrailingRow>
    </Card>
  );
}

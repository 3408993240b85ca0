import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotClearedChip } from '@/components/safety/NotClearedChip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TrailingRow } from '@/components/ui/TrailingRow';
import type { Match } from '@/domain/planning/types';
import { getWarmUpStartTime } from '@/domain/planning/matches';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { formatMatchTitle } from '@/utils/teamText';

const MIN_ICON_WINDOW_WIDTH = 260;

interface MatchSummaryProps {
  match: Match;
  isNotCleared: boolean;
}

/** The opponent and kick-off, for a card of the `match` variant. */
export function MatchSummary({ match, isNotCleared }: MatchSummaryProps): ReactElement {
  const { t } = useTranslation('week');
  const isNarrow = useIsNarrow(MIN_ICON_WINDOW_WIDTH);
  const warmUpTime = getWarmUpStartTime(match);
  const timing = warmUpTime
    ? t('match.warmUpStarts', { time: warmUpTime })
    : t('match.kickoffUnknown');

  return (
    <View className="flex-row items-center gap-3">
      {!isNarrow && <Icon name="american-football" size={22} tone="inverse" />}
      <TrailingRow
        className="flex-1"
        trailing={
          match.kickoffTime && (
            <Text variant="figure" tone="inverse">
              {match.kickoffTime}
            </Text>
          )
        }
      >
        <Text variant="subheading" tone="inverse" maxFontSizeMultiplier={1.5}>
          {formatMatchTitle(match)}
        </Text>
        {isNotCleared ? (
          <View className="max-w-full self-start">
            <NotClearedChip />
          </View>
        ) : (
          <Text variant="caption" tone="inverse">
            {match.importance === 'big' ? `${t('match.big')} · ${timing}` : timing}
          </Text>
        )}
      </TrailingRow>
    </View>
  );
}

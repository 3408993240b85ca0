import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DateBadge } from '@/components/ui/DateBadge';
import { Text } from '@/components/ui/Text';
import type { DayPlan } from '@/domain/planning/types';
import { formatDate } from '@/utils/formatDate';
import { joinClassNames } from '@/utils/joinClassNames';

import { ClubNightCard } from './ClubNightCard';
import { MatchSummary } from './MatchSummary';

interface DayRowProps {
  day: DayPlan;
  isToday: boolean;
  isNotCleared: boolean;
  /** True for the row whose session is being dragged, which must draw above the others. */
  isRaised?: boolean;
  onHeightChange?: (height: number) => void;
  /** The day's session cards. */
  children: ReactNode;
  /** Shown below the day's cards, in place of "Rest". */
  footer?: ReactNode;
  /** Covers the day's cards without changing the row's height. */
  overlay?: ReactNode;
}

export function DayRow({
  day,
  isToday,
  isNotCleared,
  isRaised = false,
  onHeightChange,
  children,
  footer,
  overlay,
}: DayRowProps): ReactElement {
  const { t } = useTranslation('week');
  const isEmpty = day.sessions.length === 0 && day.matches.length === 0 && !day.clubNight;

  return (
    <View
      role="group"
      aria-label={formatDate(day.date, 'longDate')}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      className={joinClassNames('flex-row items-center gap-2.5 py-1', isRaised ? 'z-10' : 'z-0')}
    >
      <DateBadge
        date={day.date}
        labelStyle="shortWeekday"
        labelTone={isToday ? 'accent' : 'muted'}
        dayTone={day.isPast ? 'muted' : 'default'}
      />
      <View className="min-h-12 flex-1 justify-center gap-1">
        {children}
        {day.matches.map((match) => (
          <Card key={match.id} variant="match" padding="none" accessible className="px-3.5 py-3">
            <MatchSummary match={match} isNotCleared={isNotCleared} />
          </Card>
        ))}
        {day.clubNight && <ClubNightCard night={day.clubNight} isNotCleared={isNotCleared} />}
        {isEmpty && !footer && (
          <Text variant="caption" tone="muted" className="px-4">
            {t(day.isUnavailable ? 'unavailable' : 'rest')}
          </Text>
        )}
        {footer}
        {overlay}
      </View>
    </View>
  );
}

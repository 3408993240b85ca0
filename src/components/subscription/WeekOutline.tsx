import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SESSION_ICONS } from '@/components/week/sessionIcons';
import type { Tone } from '@/constants/theme';
import { addDays, getWeekStart } from '@/domain/calendar';
import type { DayPlan } from '@/domain/planning/types';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useToday } from '@/hooks/time/useToday';
import { useWeekPlan } from '@/hooks/planning/useWeekPlan';
import { formatMinutes } from '@/utils/format';
import { formatDate, formatDateRange } from '@/utils/formatDate';
import { getSessionTitle } from '@/utils/sessionText';
import { formatMatchTitle } from '@/utils/teamText';

/** Below this width the times are left out, so that the names keep whole words. */
const DETAIL_WIDTH = 260;

interface OutlineEntry {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string | null;
}

function DayOutline({ day }: { day: DayPlan }): ReactElement[] {
  const { t } = useTranslation('week');
  const isNarrow = useIsNarrow(DETAIL_WIDTH);
  const entries: OutlineEntry[] = [
    ...day.sessions.map<OutlineEntry>(({ type, template, minutes }) => ({
      icon: SESSION_ICONS[type],
      tone: 'accent',
      title: getSessionTitle(template),
      detail: formatMinutes(minutes),
    })),
    ...day.matches.map<OutlineEntry>((match) => ({
      icon: 'american-football',
      tone: 'default',
      title: formatMatchTitle(match),
      detail: match.kickoffTime,
    })),
  ];
  if (day.clubNight)
    entries.push({
      icon: 'lock-closed',
      tone: 'club',
      title: t('clubTraining'),
      detail: day.clubNight.time,
    });

  return entries.map(({ icon, tone, title, detail }, index) => (
    <View key={index} className="flex-row items-center gap-2">
      <Text variant="label" className={isNarrow ? 'min-w-14' : 'min-w-9'}>
        {index === 0 && formatDate(day.date, 'shortWeekday')}
      </Text>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="bodyStrong" tone={tone} className="flex-1">
        {title}
      </Text>
      {!isNarrow && (
        <Text variant="figureSmall" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  ));
}

/** The player's next week by day, without the exercises that a subscription opens. */
export function WeekOutline(): ReactElement | null {
  const { t } = useTranslation('subscription');
  const weekStart = addDays(getWeekStart(useToday()), 7);
  const week = useWeekPlan(weekStart);
  if (!week || week.sessions.length === 0) return null;

  return (
    <Card padding="compact" className="gap-1.5">
      <Text variant="label" role="heading">
        {t('paywall.nextWeek', { range: formatDateRange(weekStart, addDays(weekStart, 6)) })}
      </Text>
      {week.days.map((day) => (
        <DayOutline key={day.date} day={day} />
      ))}
    </Card>
  );
}

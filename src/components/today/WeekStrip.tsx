import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isSessionActive } from '@/domain/planning/scheduleWeeks';
import type { DayPlan, PlannedSession, WeekPlan } from '@/domain/planning/types';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useToday } from '@/hooks/time/useToday';
import { formatDate } from '@/utils/formatDate';
import { getSessionTitle } from '@/utils/sessionText';

import { DayMarker } from './DayMarker';

/** The week at a glance, as one button that opens it. It shows no session while the plan is closed. */
export function WeekStrip({ week }: { week: WeekPlan }): ReactElement {
  const { t } = useTranslation(['today', 'week']);
  const router = useRouter();
  const today = useToday();
  const isPlanOpen = usePlanAccess() === 'open';

  const findSession = (day: DayPlan): PlannedSession | undefined =>
    isPlanOpen ? day.sessions.find(isSessionActive) : undefined;

  function describeDay(day: DayPlan): string {
    const session = findSession(day);
    const events = [
      session && getSessionTitle(session.template),
      day.matches.length > 0 && t('strip.game'),
      day.clubNight && t('week:clubTraining'),
    ].filter(Boolean);
    return t('strip.day', { date: day.date, events: events.join(', ') || t('week:rest') });
  }

  return (
    <Card
      padding="none"
      className="flex-row px-2 py-2.5"
      aria-label={t('strip.label', { days: week.days.map(describeDay).join(' ') })}
      onPress={() => router.navigate('/week')}
    >
      {week.days.map((day) => (
        <View key={day.date} className="flex-1 items-center gap-1">
          <Text variant="label" tone={day.date === today ? 'accent' : 'muted'}>
            {formatDate(day.date, 'weekdayInitial')}
          </Text>
          <DayMarker day={day} session={findSession(day)} isToday={day.date === today} />
        </View>
      ))}
    </Card>
  );
}

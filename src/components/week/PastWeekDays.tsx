import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { planWeek } from '@/domain/planning/planWeek';
import { useFullPlanInput } from '@/hooks/planning/useFullPlanInput';
import type { CalendarDate } from '@/types/records';

import { DayRow } from './DayRow';
import { getSessionHref } from './getSessionHref';
import { SessionCard } from './SessionCard';

/** The seven days of an earlier week, as they were planned. Only a started session opens. */
export function PastWeekDays({ weekStart }: { weekStart: CalendarDate }): ReactElement {
  const router = useRouter();
  const input = useFullPlanInput();
  const week = useMemo(() => input && planWeek(input, weekStart), [input, weekStart]);
  if (!week) return <Skeleton height={52} count={7} />;

  return (
    <View className="-my-1">
      {week.days.map((day) => (
        <DayRow key={day.date} day={day} isToday={false} isNotCleared={false}>
          {day.sessions.map((session) => (
            <SessionCard
              key={session.key}
              session={session}
              isHighlighted={false}
              onPress={session.sessionId ? () => router.push(getSessionHref(session)) : undefined}
            />
          ))}
        </DayRow>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SESSION_ICONS } from '@/components/week/sessionIcons';
import { findCatchUpDay } from '@/domain/planning/moves';
import type { PlannedSession, WeekPlan } from '@/domain/planning/types';
import { useToday } from '@/hooks/time/useToday';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';
import { getSessionTitle } from '@/utils/sessionText';

import { DayCard } from './DayCard';

interface MissedSessionCardProps {
  week: WeekPlan;
  session: PlannedSession;
}

export function MissedSessionCard({ week, session }: MissedSessionCardProps): ReactElement {
  const { t } = useTranslation(['today', 'week']);
  const today = useToday();
  const { moveSession, skipSession } = useUndoablePlanActions();
  const catchUpDay = findCatchUpDay(week, session);
  const catchUpDate = catchUpDay?.date;
  const offerKey = catchUpDay?.clubNight ? 'missed.catchUpOnClubNight' : 'missed.catchUp';

  return (
    <DayCard
      icon={SESSION_ICONS[session.type]}
      tone="warning"
      label={t('missed.label', { date: session.date })}
      title={getSessionTitle(session.template)}
      message={t(catchUpDate ? offerKey : 'missed.noDay')}
    >
      <View className="flex-row flex-wrap gap-2">
        {catchUpDate && (
          <Button
            label={
              catchUpDate === today
                ? t('missed.moveToToday')
                : t('missed.moveTo', { date: catchUpDate })
            }
            size="small"
            className="grow"
            onPress={() => moveSession(session, catchUpDate)}
          />
        )}
        <Button
          label={t('week:skip.action')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => skipSession(session)}
        />
      </View>
    </DayCard>
  );
}

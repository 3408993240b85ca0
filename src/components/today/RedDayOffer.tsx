import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { findFreeTomorrow, findPostponedSession } from '@/domain/planning/moves';
import { createPlanningReason } from '@/domain/planning/reasons';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import { useRedDay } from '@/hooks/planning/useRedDay';
import { useTodayPlan } from '@/hooks/planning/useTodayPlan';

/** After a red check-in, offers tomorrow, where that is legal, and the recovery version. */
export function RedDayOffer(): ReactElement | null {
  const { t } = useTranslation(['today', 'ui']);
  const plan = useTodayPlan();
  const isPlanOpen = usePlanAccess() === 'open';
  const { isRed, restoreSession } = useRedDay();
  const { moveSession, setRecovery } = usePlanActions();
  if (!plan || !isRed || !isPlanOpen) return null;

  const { week, day, session } = plan;
  const postponedSession = findPostponedSession(week, day);
  if (postponedSession) {
    return (
      <ReasonLine
        reason={createPlanningReason('planning.movedToTomorrow', { type: postponedSession.type })}
        action={{ label: t('ui:reason.override'), onPress: () => restoreSession(postponedSession) }}
      />
    );
  }
  if (session?.status !== 'planned' || session.type === 'recovery') return null;

  const tomorrow = findFreeTomorrow(week, session);
  return (
    <View className="gap-2">
      {tomorrow && (
        <Button
          label={t('red.tomorrow')}
          icon="arrow-redo"
          onPress={() => moveSession(session, tomorrow.date)}
        />
      )}
      <Button
        label={t('red.recovery')}
        icon="leaf"
        variant={tomorrow ? 'secondary' : 'primary'}
        onPress={() => setRecovery(session, true)}
      />
    </View>
  );
}

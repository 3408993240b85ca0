import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { PlanGate } from '@/components/subscription/PlanGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getKeyWeekStart } from '@/domain/planning/decisions';
import { isPlannableWeekStart } from '@/domain/planning/planWeek';
import { usePlanner } from '@/hooks/planning/usePlanner';

import { SessionPreview } from './SessionPreview';
import { SessionPreviewHeader } from './SessionPreviewHeader';

/** Finds the session of `sessionKey`, which may come from a stale link. A lock comes before the paywall. */
export function SessionPreviewScreen({ sessionKey }: { sessionKey: string }): ReactElement | null {
  const { t } = useTranslation('week');
  const router = useRouter();
  const planner = usePlanner();
  if (!planner) return null;

  const { today, safety } = planner.input;
  const weekStart = getKeyWeekStart(sessionKey);
  const week = isPlannableWeekStart(weekStart, today) ? planner.getWeekPlan(weekStart) : null;
  const session = week?.sessions.find(({ key }) => key === sessionKey);

  if (!week || !session) {
    return (
      <Screen>
        <SessionPreviewHeader session={undefined} />
        <EmptyState
          icon="calendar"
          title={t('preview.missing.title')}
          message={t('preview.missing.message')}
          action={{ label: t('preview.missing.action'), onPress: () => router.dismissTo('/week') }}
        />
      </Screen>
    );
  }
  if (safety.lock && session.status === 'locked') {
    return (
      <Screen>
        <SessionPreviewHeader session={session} />
        <TrainingLockCard lock={safety.lock} />
      </Screen>
    );
  }
  return (
    <PlanGate>
      <SessionPreview week={week} session={session} />
    </PlanGate>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StartSessionButton } from '@/components/today/StartSessionButton';
import { Button } from '@/components/ui/Button';
import { findMoveRefusal } from '@/domain/planning/moves';
import type { PlannedSession, WeekPlan } from '@/domain/planning/types';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';

import { getSessionHref } from './getSessionHref';

interface SessionPreviewFooterProps {
  week: WeekPlan;
  session: PlannedSession;
}

/** The one next step for `session`, if it has one today. */
export function SessionPreviewFooter({
  week,
  session,
}: SessionPreviewFooterProps): ReactElement | null {
  const { t } = useTranslation('week');
  const router = useRouter();
  const today = useToday();
  const { lock } = useSafetyStatus();
  const { moveSession } = useUndoablePlanActions();
  const { unskipSession } = usePlanActions();

  if (session.sessionId !== null) {
    return (
      <Button label={t('preview.open')} onPress={() => router.push(getSessionHref(session))} />
    );
  }
  if (session.status === 'skipped') {
    return (
      <Button label={t('skip.undo')} icon="arrow-undo" onPress={() => unskipSession(session)} />
    );
  }
  if (lock) return null;
  if (session.date === today) return <StartSessionButton session={session} />;

  const day = week.days.find(({ date }) => date === today);
  if (!day || !session.isMovable || findMoveRefusal(week, session, day)) return null;
  return (
    <Button
      label={t('preview.moveToToday')}
      icon="today"
      onPress={() => moveSession(session, today)}
    />
  );
}

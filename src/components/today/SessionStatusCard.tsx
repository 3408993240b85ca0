import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getSessionHref } from '@/components/week/getSessionHref';
import { SESSION_ICONS } from '@/components/week/sessionIcons';
import type { PlannedSession } from '@/domain/planning/types';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import { getSessionTitle } from '@/utils/sessionText';

import { DayCard } from './DayCard';
import { TodaySessionCard } from './TodaySessionCard';

/** Today's session by its status. One in progress, or locked, has a card of its own elsewhere. */
export function SessionStatusCard({ session }: { session: PlannedSession }): ReactElement | null {
  const { t } = useTranslation(['today', 'week']);
  const router = useRouter();
  const isPlanOpen = usePlanAccess() === 'open';
  const { unskipSession } = usePlanActions();
  const title = getSessionTitle(session.template);

  if (session.status === 'done') {
    return (
      <DayCard
        icon="checkmark-circle"
        tone="success"
        label={t('done.label')}
        title={title}
        message={t('done.message')}
      >
        <Button
          label={t('done.action')}
          variant="secondary"
          size="small"
          onPress={() => router.push(getSessionHref(session))}
        />
      </DayCard>
    );
  }
  if (!isPlanOpen) return null;
  if (session.status === 'skipped') {
    return (
      <DayCard
        icon={SESSION_ICONS[session.type]}
        tone="muted"
        label={t('skipped.label')}
        title={title}
        message={t('skipped.message')}
      >
        <Button
          label={t('week:skip.undo')}
          variant="secondary"
          size="small"
          onPress={() => unskipSession(session)}
        />
      </DayCard>
    );
  }
  return session.status === 'planned' ? <TodaySessionCard session={session} /> : null;
}

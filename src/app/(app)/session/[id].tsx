import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';
import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { PlayerScreen } from '@/components/session/player/PlayerScreen';
import { SessionNotFound } from '@/components/session/SessionNotFound';
import { StoppedSessionScreen } from '@/components/session/StoppedSessionScreen';
import { Notice } from '@/components/ui/Notice';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { hasUnknownExercise } from '@/domain/session/sessionEdits';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useRecord } from '@/hooks/store/useRecords';
import { useResumeConflict } from '@/hooks/session/useResumeConflict';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';

/** A started session can be finished without a subscription, so there is no paywall here. */
export default function SessionRoute(): ReactElement {
  const { t } = useTranslation('session');
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useRecord('sessions', id);
  const { lock } = useSafetyStatus();
  const conflict = useResumeConflict(session);
  const planAccess = usePlanAccess();

  if (!session) return <SessionNotFound />;
  if (session.finishedAt) return <Redirect href={{ pathname: '/summary/[id]', params: { id } }} />;
  if (lock || conflict) {
    return (
      <StoppedSessionScreen session={session}>
        {lock ? <TrainingLockCard lock={lock} /> : conflict && <ReasonLine reason={conflict} />}
      </StoppedSessionScreen>
    );
  }
  if (hasUnknownExercise(session)) {
    return (
      <StoppedSessionScreen session={session}>
        <Notice message={t('stopped.needsUpdate')} />
      </StoppedSessionScreen>
    );
  }
  if (planAccess === 'awaitingApproval') return <AwaitingApproval navigation="close" />;
  return <PlayerScreen session={session} />;
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useRecords } from '@/hooks/store/useRecords';
import { useSessionExit } from '@/hooks/session/useSessionExit';
import type { Session } from '@/types/records';
import { getSessionTitle } from '@/utils/sessionText';

interface StoppedSessionScreenProps {
  session: Session;
  /** Why the session cannot go on. */
  children: ReactNode;
}

/** Replaces the session player while training is not allowed. The logged sets stay as they are. */
export function StoppedSessionScreen({
  session,
  children,
}: StoppedSessionScreenProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'stopped' });
  const sets = useRecords('sets').filter((set) => set.sessionId === session.id);
  const { finishSession, discardSession } = useSessionExit({ session, sets });

  return (
    <Screen>
      <ScreenHeader
        navigation="close"
        label={t('label')}
        title={getSessionTitle(session.template)}
      />
      {children}
      {sets.length > 0 && <Notice tone="success" message={t('saved', { count: sets.length })} />}
      <TextButton label={t('finish')} onPress={sets.length > 0 ? finishSession : discardSession} />
    </Screen>
  );
}

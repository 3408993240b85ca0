import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { TrainingLock } from '@/domain/safety/types';
import { useRecords } from '@/hooks/useRecords';
import { useSessionExit } from '@/hooks/useSessionExit';
import type { Session } from '@/types/records';
import { getSessionTitle } from '@/utils/sessionText';

interface LockedSessionScreenProps {
  session: Session;
  lock: TrainingLock;
}

/** Replaces the session player during a safety lock. The logged sets stay as they are. */
export function LockedSessionScreen({ session, lock }: LockedSessionScreenProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'locked' });
  const sets = useRecords('sets').filter((set) => set.sessionId === session.id);
  const { finish, discard } = useSessionExit({ session, sets });

  return (
    <Screen>
      <ScreenHeader
        navigation="close"
        label={t('label')}
        title={getSessionTitle(session.template)}
      />
      <TrainingLockCard lock={lock} />
      {sets.length > 0 && <Notice tone="success" message={t('saved', { count: sets.length })} />}
      <TextButton label={t('finish')} onPress={sets.length > 0 ? finish : discard} />
    </Screen>
  );
}

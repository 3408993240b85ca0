import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyAdviceLink } from '@/components/auth/SafetyAdviceLink';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useAuth } from '@/hooks/account/useAuth';
import { useSync } from '@/hooks/sync/useSync';

/** Shown after sign-in until this phone has pulled the player's records once. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { status, syncNow } = useSync();
  const { signOut } = useAuth();
  const hasFailed = status === 'offline' || status === 'failed';

  return (
    <Screen
      footer={
        <>
          {hasFailed && (
            <TextButton
              tone="muted"
              label={t('firstSync.signOut')}
              onPress={() => void signOut()}
            />
          )}
          <SafetyAdviceLink />
        </>
      }
    >
      <ScreenHeader label={t('firstSync.label')} title={t('firstSync.title')} />
      {hasFailed ? (
        <ErrorState
          title={t('firstSync.failedTitle')}
          message={t('firstSync.failedMessage')}
          onRetry={() => void syncNow()}
        />
      ) : (
        <Skeleton height={120} count={3} />
      )}
    </Screen>
  );
}

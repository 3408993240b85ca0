import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyAdviceLink } from '@/components/auth/SafetyAdviceLink';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useAuth } from '@/hooks/account/useAuth';

export function UnreadableStorageScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { restoreSignIn, eraseUnreadableData } = useAuth();
  const erasure = useMutation({ mutationFn: eraseUnreadableData });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <MessageScreen
      isFailure
      label={t('common:appName')}
      title={t('storage.unreadableTitle')}
      message={t('storage.unreadableMessage')}
      footer={
        <>
          <Button label={t('common:actions.retry')} onPress={() => void restoreSignIn()} />
          <TextButton
            tone="muted"
            label={t('storage.reset')}
            onPress={() => setIsConfirming(true)}
          />
          <SafetyAdviceLink />
        </>
      }
    >
      <ConfirmSheet
        visible={isConfirming}
        isDestructive
        title={t('storage.resetTitle')}
        message={t('storage.resetMessage')}
        confirmLabel={t('storage.resetConfirm')}
        isLoading={erasure.isPending}
        error={erasure.isError ? t('storage.resetFailed') : undefined}
        onConfirm={() => erasure.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </MessageScreen>
  );
}

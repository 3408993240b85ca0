import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/hooks/account/useAccount';
import { useDeleteAccount } from '@/hooks/account/useAccountActions';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { email } = useAccount();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('action')}
        icon="trash"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('confirmTitle')}
        message={t('confirmMessage', { email })}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

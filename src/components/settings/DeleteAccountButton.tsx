import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/hooks/useAccount';
import { useDeleteAccount } from '@/hooks/useAccountActions';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { email } = useAccount();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteAccount();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={t('action')} icon="trash" variant="danger" onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('confirmTitle')}
        message={t('confirmMessage', { email })}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

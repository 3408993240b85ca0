import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { useSessionExit } from '@/hooks/session/useSessionExit';
import { showToast } from '@/store/toastStore';

export function DeleteSessionButton({ session, sets }: SessionWithSets): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { discardSession } = useSessionExit({ session, sets });
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    discardSession();
    showToast({ message: t('summary.deleted') });
  }

  return (
    <>
      <TextButton
        label={t('summary.delete')}
        icon="trash-outline"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('summary.deleteTitle')}
        message={t('summary.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

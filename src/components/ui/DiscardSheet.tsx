import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/ui/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({
  guard,
}: {
  guard: Omit<DiscardGuard, 'allowLeaving'>;
}): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <ConfirmSheet
      visible={guard.isConfirming}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DiscardSessionSheetProps {
  visible: boolean;
  setCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardSessionSheet({
  setCount,
  ...props
}: DiscardSessionSheetProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'discard' });
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message', { count: setCount })}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      isDestructive
      {...props}
    />
  );
}

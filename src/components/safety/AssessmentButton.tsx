import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from './ConfirmButton';

export function AssessmentButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <ConfirmButton
      label={t('assessment.action')}
      variant="secondary"
      title={t('assessment.title')}
      message={t('assessment.message')}
      confirmLabel={t('assessment.confirm')}
      onConfirm={onConfirm}
    />
  );
}

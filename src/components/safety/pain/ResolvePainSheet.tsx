import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePainReports } from '@/hooks/safety/usePainReports';
import { showToast } from '@/store/toastStore';
import type { PainReport } from '@/types/records';

interface ResolvePainSheetProps {
  report: PainReport;
  visible: boolean;
  onClose: () => void;
}

export function ResolvePainSheet({
  report,
  visible,
  onClose,
}: ResolvePainSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const { resolveReport } = usePainReports();

  function handleConfirm(): void {
    onClose();
    resolveReport(report);
    showToast({ message: t('pain.resolvedToast') });
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('pain.resolveTitle')}
      message={t(report.redFlags.length > 0 ? 'pain.resolveRedFlagMessage' : 'pain.resolveMessage')}
      confirmLabel={t('pain.resolveConfirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { formatChange } from '@/utils/formatChange';

export function ChangeChip({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation('progress');
  const label = t('percent', { amount: formatChange(percent) });
  if (percent === 0) return <Chip label={label} icon="remove" />;
  return percent > 0 ? (
    <Chip label={label} tone="success" icon="trending-up" />
  ) : (
    <Chip label={label} tone="warning" icon="trending-down" />
  );
}

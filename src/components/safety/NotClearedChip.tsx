import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

/** Marks a game or club night during a head-injury case. */
export function NotClearedChip(): ReactElement {
  const { t } = useTranslation('week');
  return <Chip label={t('notCleared')} tone="danger" icon="close-circle" />;
}

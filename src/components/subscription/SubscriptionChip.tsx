import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { useSubscriptionStatus } from '@/hooks/subscription/useSubscriptionStatus';

const STATUS_STYLES = {
  none: { tone: 'muted', icon: 'lock-closed' },
  trial: { tone: 'accent', icon: 'time' },
  active: { tone: 'success', icon: 'checkmark' },
  expired: { tone: 'warning', icon: 'lock-closed' },
} as const;

export function SubscriptionChip(): ReactElement {
  const { t } = useTranslation('subscription');
  const status = useSubscriptionStatus();
  return <Chip {...STATUS_STYLES[status]} label={t(`status.${status}`)} />;
}

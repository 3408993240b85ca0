import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useExactTiming } from '@/hooks/reminders/useExactTiming';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';

/** Renders nothing unless notifications are allowed and the phone may deliver them late. */
export function ExactTimingNotice(): ReactElement | null {
  const { t } = useTranslation('reminders', { keyPrefix: 'exactTiming' });
  const { permission } = useNotificationPermission();
  const { isTimingExact, requestExactTiming } = useExactTiming();
  if (permission !== 'granted' || isTimingExact) return null;

  return (
    <Notice
      tone="warning"
      icon="alarm"
      title={t('title')}
      message={t('message')}
      action={{ label: t('allow'), onPress: requestExactTiming }}
    />
  );
}

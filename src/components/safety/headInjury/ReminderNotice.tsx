import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Renders nothing while the daily reminder can be delivered. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useTranslation('safety');
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('headInjury.reminder.openSettings'), onPress: () => void openSettings() }
      : { label: t('headInjury.reminder.allow'), onPress: () => void requestPermission() };
  return (
    <Notice
      icon="notifications-off"
      title={t('headInjury.reminder.title')}
      message={t('headInjury.reminder.message')}
      action={action}
    />
  );
}

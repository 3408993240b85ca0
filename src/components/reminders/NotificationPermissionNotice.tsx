import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';

/** Shown beside a reminder that is on. It renders nothing while notifications are allowed. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('permission.openSettings'), onPress: () => void openSettings() }
      : { label: t('permission.allow'), onPress: () => void requestPermission() };
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('permission.title')}
      message={t(`permission.${permission}`)}
      action={action}
    />
  );
}

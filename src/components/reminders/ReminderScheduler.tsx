import { useEffect, useEffectEvent } from 'react';

import { useDueReminders } from '@/hooks/reminders/useDueReminders';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useServices } from '@/services/ServicesContext';

import { toNotification } from './toNotification';

/** Keeps the phone's pending notifications equal to the reminders that are due. It draws nothing. */
export function ReminderScheduler(): null {
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const dueNotifications = useDueReminders().map(toNotification);
  // The plan is rebuilt on every logged set. Comparing by content leaves the phone's list alone then.
  const dueNotificationsJson = JSON.stringify(dueNotifications);

  const scheduleNotifications = useEffectEvent(() => {
    void notifications.replaceScheduled('reminders', dueNotifications);
  });

  useEffect(() => {
    if (permission === 'granted') scheduleNotifications();
  }, [dueNotificationsJson, permission]);

  return null;
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSessionTimer } from './useSessionTimer';

/**
 * Keeps one notification at the end of the running timer, for a phone that is locked. A safety
 * lock withdraws it, since it would call the player to their next set.
 */
export function useSessionTimerNotification(): void {
  const { t } = useTranslation('session');
  const { clock, notifications } = useServices();
  const isLocked = useSafetyStatus().lock !== null;
  const { timer } = useSessionTimer();

  useEffect(() => {
    let isSuperseded = false;

    async function replaceNotification(): Promise<void> {
      if (!timer || isLocked || timer.deadlineMs <= clock.now().getTime()) {
        return notifications.replaceScheduled('restTimer', []);
      }
      // The first rest is the moment at which the system's question makes sense.
      if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
      }
      if (isSuperseded) return;
      await notifications.replaceScheduled('restTimer', [
        {
          id: 'timer',
          title: t(`timer.notificationTitle.${timer.kind}`),
          body: timer.notificationBody,
          at: new Date(timer.deadlineMs),
          url: `/session/${timer.sessionId}`,
        },
      ]);
    }

    // The timer on screen works without its notification, so a failure here is not the player's concern.
    replaceNotification().catch(() => undefined);
    return () => {
      isSuperseded = true;
    };
  }, [timer, isLocked, clock, notifications, t]);
}

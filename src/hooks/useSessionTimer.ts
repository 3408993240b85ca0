import { useTranslation } from 'react-i18next';

import type { ScheduledNotification } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';

import { useLocalValue } from './useLocalValue';

export interface SessionTimer {
  sessionId: string;
  kind: 'rest' | 'hold';
  /** Stored as an instant, so that the timer is right after the phone locks or the app restarts. */
  deadlineMs: number;
  totalSeconds: number;
  /** The slot that follows a rest, or that a hold belongs to. */
  slotId: string;
  notificationBody: string;
}

interface SessionTimerControls {
  timer: SessionTimer | null;
  startTimer(timer: Omit<SessionTimer, 'deadlineMs'>): void;
  extendTimer(seconds: number): void;
  stopTimer(): void;
}

/** Returns the one timer that can run at a time. A notification marks its end on a locked phone. */
export function useSessionTimer(): SessionTimerControls {
  const { t } = useTranslation('session');
  const { clock, notifications } = useServices();
  const [timer, storeTimer] = useLocalValue<SessionTimer>('session/timer');

  function createNotification(runningTimer: SessionTimer): ScheduledNotification {
    return {
      id: 'timer',
      title: t(`timer.notificationTitle.${runningTimer.kind}`),
      body: runningTimer.notificationBody,
      at: new Date(runningTimer.deadlineMs),
      url: `/session/${runningTimer.sessionId}`,
    };
  }

  function setTimer(nextTimer: SessionTimer | null): void {
    storeTimer(nextTimer);
    // The timer on screen needs no notification, so a refusal to schedule one must not stop the session.
    notifications
      .replaceScheduled('restTimer', nextTimer ? [createNotification(nextTimer)] : [])
      .catch(() => undefined);
  }

  return {
    timer,
    startTimer: (newTimer) =>
      setTimer({ ...newTimer, deadlineMs: clock.now().getTime() + newTimer.totalSeconds * 1000 }),
    extendTimer: (seconds) => {
      if (!timer) return;
      setTimer({
        ...timer,
        deadlineMs: timer.deadlineMs + seconds * 1000,
        totalSeconds: timer.totalSeconds + seconds,
      });
    },
    stopTimer: () => setTimer(null),
  };
}

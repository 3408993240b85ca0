import { useServices } from '@/services/ServicesContext';

import { useLocalValue } from '@/hooks/store/useLocalValue';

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

/** Returns the one timer that can run at a time. */
export function useSessionTimer(): SessionTimerControls {
  const { clock } = useServices();
  const [timer, setTimer] = useLocalValue<SessionTimer>('session/timer');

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

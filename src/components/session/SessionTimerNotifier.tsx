import { useSessionTimerNotification } from '@/hooks/session/useSessionTimerNotification';

/** Mounted once for the whole app, because a timer outlives the session screen. */
export function SessionTimerNotifier(): null {
  useSessionTimerNotification();
  return null;
}

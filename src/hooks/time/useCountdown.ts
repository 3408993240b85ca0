import { useEffect, useEffectEvent } from 'react';

import { calculateRemainingSeconds } from '@/domain/session/countdown';
import { useServices } from '@/services/ServicesContext';

import { useClockValue } from './useClockValue';

const POLL_INTERVAL_MS = 250;
const LATE_THRESHOLD_MS = 2000;

interface CountdownCompletion {
  /** True when the deadline passed while the app was suspended, so a cue would be misleading. */
  isLate: boolean;
}

/**
 * Returns the whole seconds left until `deadlineMs`, or 0 when it is null. The caller re-renders
 * once a second, so call it in the component that shows the figure.
 */
export function useCountdown(
  deadlineMs: number | null,
  onComplete?: (completion: CountdownCompletion) => void,
): number {
  const { clock } = useServices();
  const remainingSeconds = useClockValue(
    (now) => (deadlineMs === null ? 0 : calculateRemainingSeconds(deadlineMs, now)),
    POLL_INTERVAL_MS,
  );
  const reportCompletion = useEffectEvent((completedDeadlineMs: number) =>
    onComplete?.({ isLate: clock.now().getTime() - completedDeadlineMs > LATE_THRESHOLD_MS }),
  );

  const isComplete = remainingSeconds === 0;
  useEffect(() => {
    if (deadlineMs !== null && isComplete) reportCompletion(deadlineMs);
  }, [deadlineMs, isComplete]);

  return remainingSeconds;
}

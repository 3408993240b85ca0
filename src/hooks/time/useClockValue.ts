import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/**
 * Returns a value derived from the current time. It is checked at `intervalMs` and on
 * return from the background, and re-renders the caller only when it changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: Date) => Value,
  intervalMs: number,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, intervalMs);
      const subscription = AppState.addEventListener('change', listener);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.now()));
}

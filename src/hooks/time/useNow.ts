import { useServices } from '@/services/ServicesContext';

import { useClockValue } from './useClockValue';

/** Returns the time of this render, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  useClockValue((now) => Math.floor(now.getTime() / intervalMs), intervalMs);
  return clock.now();
}

import { useServices } from '@/services/ServicesContext';

import { useClockValue } from './useClockValue';

/** Returns the time of this render, and re-renders the caller every `intervalMilliseconds`. */
export function useNow(intervalMilliseconds: number): Date {
  const { clock } = useServices();
  useClockValue((now) => Math.floor(now.getTime() / intervalMilliseconds), intervalMilliseconds);
  return clock.now();
}

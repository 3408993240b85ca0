import { useMemo } from 'react';

import { isRampingOn } from '@/domain/planning/ramps';
import type { CalendarDate } from '@/types/records';

import { usePlanner } from './usePlanner';

/** Returns true if a ramp holds the player's loads on `date`. */
export function useIsRamping(date: CalendarDate): boolean {
  const input = usePlanner()?.input;
  return useMemo(() => input !== undefined && isRampingOn(input, date), [input, date]);
}

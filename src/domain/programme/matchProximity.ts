import { PROGRAMME_OVERRIDE_KEYS } from './reasons';
import type { SessionRequest } from './types';

const NEAR_MATCH_DAY_COUNT = 2;

/** Returns true where the session is eased because soreness from it would last until the match. */
export function isEasedForMatch({ daysToNextMatch, overrides }: SessionRequest): boolean {
  return (
    daysToNextMatch !== null &&
    daysToNextMatch <= NEAR_MATCH_DAY_COUNT &&
    !overrides.includes(PROGRAMME_OVERRIDE_KEYS.nearMatch)
  );
}

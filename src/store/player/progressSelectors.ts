import type { ProgressInput } from '@/domain/progress/buildProgress';

import type { PlayerStore } from './openPlayerStore';
import { selectAllRecords, selectMatches, selectRecords } from './playerSelectors';

/** Returns a new object of stable fields, or null until the profile and the older months are loaded. */
export function selectProgressInput(
  store: PlayerStore,
  context: Pick<ProgressInput, 'today' | 'age' | 'dateOfBirth' | 'pauses'>,
): ProgressInput | null {
  const [profile] = selectRecords(store, 'profile');
  const sessions = selectAllRecords(store, 'sessions');
  const sets = selectAllRecords(store, 'sets');
  const checkIns = selectAllRecords(store, 'checkIns');
  const weekSummaries = selectAllRecords(store, 'weekSummaries');
  if (!profile || !sessions || !sets || !checkIns || !weekSummaries) return null;

  return {
    ...context,
    profile,
    sessions,
    sets,
    checkIns,
    weekSummaries,
    seasons: selectRecords(store, 'seasons'),
    oneRms: selectRecords(store, 'oneRms'),
    matches: selectMatches(store),
  };
}

import type { ProgressInput } from '@/domain/progress/buildProgress';
import type { CalendarDate } from '@/types/records';
import { memoizeLastCall } from '@/utils/memoizeLastCall';

import type { PlayerStore } from './openPlayerStore';
import { selectAllRecords, selectMatches, selectRecords } from './playerSelectors';

const listDates = memoizeLastCall((matches: { date: CalendarDate }[]) =>
  matches.map(({ date }) => date),
);

/** Returns a new object of stable fields, or null until the older months are loaded. */
export function selectProgressInput(
  store: PlayerStore,
  context: Pick<ProgressInput, 'today' | 'age' | 'pauses'>,
): ProgressInput | null {
  const sessions = selectAllRecords(store, 'sessions');
  const sets = selectAllRecords(store, 'sets');
  const checkIns = selectAllRecords(store, 'checkIns');
  const weekSummaries = selectAllRecords(store, 'weekSummaries');
  if (!sessions || !sets || !checkIns || !weekSummaries) return null;

  return {
    ...context,
    sessions,
    sets,
    checkIns,
    weekSummaries,
    seasons: selectRecords(store, 'seasons'),
    oneRms: selectRecords(store, 'oneRms'),
    oneRmMode: selectRecords(store, 'profile')[0]?.oneRmMode ?? 'estimated',
    matchDates: listDates(selectMatches(store)),
  };
}

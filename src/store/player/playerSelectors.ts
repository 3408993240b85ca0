import { listFixtureEntries } from '@/domain/fixtures/fixtureList';
import type { TrainingHistory } from '@/domain/history/selectLatestResults';
import {
  applyKickoffOverrides,
  listMatches,
  type KickoffOverrides,
} from '@/domain/planning/matches';
import type { Match } from '@/domain/planning/types';
import type { Availability, Collections, Fixture, Session, SetLog, Team } from '@/types/records';
import { memoizeLastCall } from '@/utils/memoizeLastCall';

import type { CollectionName } from './collections';
import type { PlayerStore, TeamRow } from './openPlayerStore';
import { selectLoadedRecords, selectRecentRecords } from './recordSelectors';

// Each selector returns the same value until the data behind it changes, as `usePlayerSelector` requires.

/** The name of the local value that holds the `KickoffOverrides`. */
export const KICKOFF_OVERRIDES_NAME = 'kickoffOverrides';

export interface TeamWithFixtures {
  team: Team;
  fixtures: Fixture[];
}

/** Calls `listener` after each change that a selector can see. Returns the function that unsubscribes. */
export function subscribeToPlayerStore(store: PlayerStore, listener: () => void): () => void {
  const unsubscribers = [store.records, store.olderResults, store.teams, store.values].map(
    ({ state }) => state.subscribe(listener),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** For a monthly collection, returns the last three months and later. */
export function selectRecords<Name extends CollectionName>(
  store: PlayerStore,
  name: Name,
): Collections[Name][] {
  return selectRecentRecords(store.records.state.getState(), name, store.firstRecentMonth);
}

/** Returns the whole history of `name`, or null until its older months are loaded. */
export function selectAllRecords<Name extends CollectionName>(
  store: PlayerStore,
  name: Name,
): Collections[Name][] | null {
  if (store.records.listUnloadedPartitions(name).length > 0) return null;
  return selectLoadedRecords(store.records.state.getState(), name);
}

function getFullName({ team }: TeamWithFixtures): string {
  return `${team.clubName} ${team.name}`;
}

const listTeams = memoizeLastCall((rows: Record<string, TeamRow>): TeamWithFixtures[] =>
  Object.values(rows).sort((first, second) =>
    getFullName(first).localeCompare(getFullName(second)),
  ),
);

export function selectTeams(store: PlayerStore): TeamWithFixtures[] {
  return listTeams(store.teams.state.getState());
}

const listPlayerMatches = memoizeLastCall(
  (
    teams: TeamWithFixtures[],
    extraFixtures: Fixture[],
    availability: Availability[],
    kickoffOverrides: KickoffOverrides | null,
  ) =>
    applyKickoffOverrides(
      listMatches(listFixtureEntries({ teams, extraFixtures, availability })),
      kickoffOverrides,
    ),
);

export function selectMatches(store: PlayerStore): Match[] {
  return listPlayerMatches(
    selectTeams(store),
    selectRecords(store, 'extraFixtures'),
    selectRecords(store, 'availability'),
    (store.values.state.getState()[KICKOFF_OVERRIDES_NAME] ?? null) as KickoffOverrides | null,
  );
}

const joinSessions = memoizeLastCall((older: Session[], recent: Session[]) => older.concat(recent));
const joinSets = memoizeLastCall((older: SetLog[], recent: SetLog[]) => older.concat(recent));
const createHistory = memoizeLastCall((sessions: Session[], sets: SetLog[]) => ({
  sessions,
  sets,
}));

export function selectTrainingHistory(store: PlayerStore): TrainingHistory {
  const older = store.olderResults.state.getState();
  return createHistory(
    joinSessions(older.sessions, selectRecords(store, 'sessions')),
    joinSets(older.sets, selectRecords(store, 'sets')),
  );
}

import { shallow } from 'zustand/vanilla/shallow';

import type { TrainingHistory } from '@/domain/history/selectLatestResults';
import { createPlanner, type Planner } from '@/domain/planning/createPlanner';
import type { PlanInput } from '@/domain/planning/types';
import { buildLiftHistory } from '@/domain/progression/liftHistory';
import type { SafetyStatus } from '@/domain/safety/types';
import type { CalendarDate, Decision, OneRm, Session, SetLog, WeekSummary } from '@/types/records';
import { memoizeLastCall } from '@/utils/memoizeLastCall';
import { reuseEqualList } from '@/utils/reuseEqualList';

import type { PlayerStore } from './openPlayerStore';
import {
  selectAllRecords,
  selectMatches,
  selectRecords,
  selectTrainingHistory,
} from './playerSelectors';

/** The inputs of the plan that come from the clock and the account. */
interface PlanContext {
  today: CalendarDate;
  dateOfBirth: CalendarDate;
  safety: SafetyStatus;
}

let lastSettledSets: SetLog[] | undefined;
let lastPlanner: Planner | undefined;

/** Leaves out the sets of a session still in progress today, so that logging one replans nothing. */
const listSettledSets = memoizeLastCall(
  ({ sessions, sets }: TrainingHistory, today: CalendarDate) => {
    const runningIds = new Set(
      sessions.filter(({ date, finishedAt }) => date === today && !finishedAt).map(({ id }) => id),
    );
    const settledSets = sets.filter((set) => !runningIds.has(set.sessionId));
    lastSettledSets = reuseEqualList(lastSettledSets, settledSets);
    return lastSettledSets;
  },
);

const getLiftHistory = memoizeLastCall((sessions: Session[], sets: SetLog[], oneRms: OneRm[]) =>
  buildLiftHistory({ sessions, sets, oneRms }),
);

/** Returns the planner of the stored records. Null until there is a profile and a season. */
export function selectPlanner(store: PlayerStore, context: PlanContext): Planner | null {
  const [profile] = selectRecords(store, 'profile');
  const seasons = selectRecords(store, 'seasons');
  if (!profile || seasons.length === 0) return null;

  const history = selectTrainingHistory(store);
  const input: PlanInput = {
    ...context,
    profile,
    seasons,
    matches: selectMatches(store),
    decisions: selectRecords(store, 'decisions'),
    weekSummaries: selectRecords(store, 'weekSummaries'),
    sessions: history.sessions,
    liftHistory: getLiftHistory(
      history.sessions,
      listSettledSets(history, context.today),
      selectRecords(store, 'oneRms'),
    ),
    exerciseSwaps: selectRecords(store, 'exerciseSwaps'),
    checkIn: selectRecords(store, 'checkIns').find(({ id }) => id === context.today) ?? null,
  };
  if (!lastPlanner || !shallow(lastPlanner.input, input)) lastPlanner = createPlanner(input);
  return lastPlanner;
}

const extendInput = memoizeLastCall(
  (input: PlanInput, sessions: Session[], decisions: Decision[], weekSummaries: WeekSummary[]) => ({
    ...input,
    sessions,
    decisions,
    weekSummaries,
  }),
);

/** Returns `input` with every past month, or null until those are loaded. */
export function selectFullPlanInput(store: PlayerStore, input: PlanInput): PlanInput | null {
  const sessions = selectAllRecords(store, 'sessions');
  const decisions = selectAllRecords(store, 'decisions');
  const weekSummaries = selectAllRecords(store, 'weekSummaries');
  if (!sessions || !decisions || !weekSummaries) return null;
  return extendInput(input, sessions, decisions, weekSummaries);
}

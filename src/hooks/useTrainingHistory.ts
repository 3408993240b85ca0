import { useStore } from 'zustand';

import type { TrainingHistory } from '@/domain/history/selectLatestResults';
import type { Session, SetLog } from '@/types/records';
import { memoizeLastCall } from '@/utils/memoizeLastCall';

import { useRecords } from './useRecords';
import { useSignedInPlayer } from './useSignedInPlayer';

const joinHistory = memoizeLastCall(
  (older: TrainingHistory, sessions: Session[], sets: SetLog[]): TrainingHistory => ({
    sessions: older.sessions.concat(sessions),
    sets: older.sets.concat(sets),
  }),
);

/** Returns the recent sessions and sets, plus each lift's latest result from before them. */
export function useTrainingHistory(): TrainingHistory {
  const { store } = useSignedInPlayer();
  return joinHistory(
    useStore(store.olderResults.state),
    useRecords('sessions'),
    useRecords('sets'),
  );
}

import type { TrainingHistory } from '@/domain/history/selectLatestResults';
import { selectTrainingHistory } from '@/store/player/playerSelectors';

import { usePlayerSelector } from './usePlayerSelector';

/** Returns the recent sessions and sets, plus each lift's latest result from before them. */
export function useTrainingHistory(): TrainingHistory {
  return usePlayerSelector(selectTrainingHistory);
}

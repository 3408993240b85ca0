import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { buildProgress, type Progress } from '@/domain/progress/buildProgress';

import { usePlayerAge } from './useAccount';
import { useCurrentSeason } from './useCurrentSeason';
import { useMatches } from './useMatches';
import { useAllRecords, useRecord, useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns null while the older months load. */
export function useProgress(): Progress | null {
  const { records: sessions, isLoading: isLoadingSessions } = useAllRecords('sessions');
  const { records: sets, isLoading: isLoadingSets } = useAllRecords('sets');
  const { records: checkIns, isLoading: isLoadingCheckIns } = useAllRecords('checkIns');
  const { records: weekSummaries, isLoading: isLoadingWeeks } = useAllRecords('weekSummaries');
  const isLoading = isLoadingSessions || isLoadingSets || isLoadingCheckIns || isLoadingWeeks;
  const oneRms = useRecords('oneRms');
  const oneRmMode = useRecord('profile', 'profile')?.oneRmMode ?? 'estimated';
  const season = useCurrentSeason();
  const matches = useMatches();
  const today = useToday();
  const age = usePlayerAge();
  const [progress, setProgress] = useState<Progress | null>(null);

  // The tab stays mounted during a session. Waiting for focus keeps this off the path of logging a set.
  useFocusEffect(
    useCallback(() => {
      if (isLoading || !season) return;
      const records = { sessions, sets, oneRms, checkIns, weekSummaries, season };
      const matchDates = matches.map(({ date }) => date);
      setProgress(buildProgress({ ...records, matchDates, today, age, oneRmMode }));
    }, [
      isLoading,
      sessions,
      sets,
      oneRms,
      checkIns,
      weekSummaries,
      season,
      matches,
      today,
      age,
      oneRmMode,
    ]),
  );

  return progress;
}

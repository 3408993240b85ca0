import { useMemo } from 'react';

import type { PlanInput } from '@/domain/planning/types';
import { buildLiftHistory } from '@/domain/progression/liftHistory';

import { useAccount } from './useAccount';
import { useMatches } from './useMatches';
import { useRecord, useRecords } from './useRecords';
import { useSafetyStatus } from './useSafetyStatus';
import { useToday } from './useToday';
import { useTrainingHistory } from './useTrainingHistory';

/** Gathers the records that the plan is derived from. Null until there is a profile and a season. */
export function usePlanInput(): PlanInput | null {
  const today = useToday();
  const { dateOfBirth } = useAccount();
  const profile = useRecord('profile', 'profile');
  const seasons = useRecords('seasons');
  const matches = useMatches();
  const decisions = useRecords('decisions');
  const weekSummaries = useRecords('weekSummaries');
  const exerciseSwaps = useRecords('exerciseSwaps');
  const checkIn = useRecord('checkIns', today) ?? null;
  const safety = useSafetyStatus();
  const { sessions, sets } = useTrainingHistory();
  const oneRms = useRecords('oneRms');
  const liftHistory = useMemo(
    () => buildLiftHistory({ sessions, sets, oneRms }),
    [sessions, sets, oneRms],
  );

  return useMemo(() => {
    if (dateOfBirth === null || !profile || seasons.length === 0) return null;
    return {
      today,
      dateOfBirth,
      profile,
      seasons,
      matches,
      decisions,
      weekSummaries,
      sessions,
      liftHistory,
      exerciseSwaps,
      checkIn,
      safety,
    };
  }, [
    today,
    dateOfBirth,
    profile,
    seasons,
    matches,
    decisions,
    weekSummaries,
    sessions,
    liftHistory,
    exerciseSwaps,
    checkIn,
    safety,
  ]);
}

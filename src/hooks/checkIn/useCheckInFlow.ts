import { useState } from 'react';

import { completeCheckIn } from '@/domain/readiness/completeCheckIn';
import { findJumpRestriction, type JumpRestriction } from '@/domain/readiness/guidance';
import type { RatingName, Ratings } from '@/domain/readiness/types';
import { useServices } from '@/services/ServicesContext';
import type { CheckIn } from '@/types/records';

import type { JumpOutcome } from './useJumpTest';
import { useRecordActions, useRecords } from '@/hooks/store/useRecords';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';

const MIDDLE_RATINGS: Ratings = { sleep: 3, soreness: 3, energy: 3, mood: 3 };

export interface CheckInFlow {
  step: 'jumps' | 'ratings';
  jumps: JumpOutcome;
  jumpRestriction: JumpRestriction | null;
  ratings: Ratings;
  /** True once there is a jump or a rating to lose. */
  isDirty: boolean;
  openJumps: () => void;
  finishJumps: (outcome: JumpOutcome) => void;
  setRating: (name: RatingName, rating: number) => void;
  saveCheckIn: () => void;
}

/** Holds a check-in until it is saved. A redo starts at the ratings, with the answers of `previous`. */
export function useCheckInFlow(previous: CheckIn | null): CheckInFlow {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const history = useRecords('checkIns');
  const today = useToday();
  const jumpRestriction = findJumpRestriction(useSafetyStatus());

  const { sleep, soreness, energy, mood } = previous ?? MIDDLE_RATINGS;
  const [ratings, setRatings] = useState<Ratings>({ sleep, soreness, energy, mood });
  const [jumps, setJumps] = useState<JumpOutcome>({
    jumpsCm: previous?.jumpsCm ?? [],
    skipReason: 'skipped',
  });
  const [isJumping, setIsJumping] = useState(previous === null);
  const [isDirty, setIsDirty] = useState(false);

  function finishJumps(outcome: JumpOutcome): void {
    const hasNewJumps = outcome.jumpsCm.length > 0;
    // Leaving a second test with no jump keeps the first test's jumps.
    setJumps(hasNewJumps ? outcome : { ...outcome, jumpsCm: jumps.jumpsCm });
    setIsDirty(isDirty || hasNewJumps);
    setIsJumping(false);
  }

  function setRating(name: RatingName, rating: number): void {
    setRatings((current) => ({ ...current, [name]: rating }));
    setIsDirty(true);
  }

  function saveCheckIn(): void {
    const answers = { ...ratings, jumpsCm: jumps.jumpsCm };
    saveRecord('checkIns', completeCheckIn({ answers, history, date: today, now: clock.now() }));
  }

  return {
    step: isJumping && jumpRestriction === null ? 'jumps' : 'ratings',
    jumps,
    jumpRestriction,
    ratings,
    isDirty,
    openJumps: () => setIsJumping(true),
    finishJumps,
    setRating,
    saveCheckIn,
  };
}

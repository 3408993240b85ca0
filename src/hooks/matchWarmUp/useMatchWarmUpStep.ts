import { useEffect, useRef } from 'react';

import { findCurrentStepIndex, type MatchWarmUpStep } from '@/domain/programme/matchWarmUp';

import { useClockValue } from '@/hooks/time/useClockValue';
import { useCue } from '@/hooks/ui/useCue';

const POLL_INTERVAL_MS = 250;

/** Returns the current step's index, and cues each move forward. It re-renders once a step. */
export function useMatchWarmUpStep(steps: MatchWarmUpStep[], kickoff: Date): number {
  const playCue = useCue();
  const stepIndex = useClockValue(
    (now) => findCurrentStepIndex(steps, kickoff, now),
    POLL_INTERVAL_MS,
  );
  const previousStepIndex = useRef(stepIndex);

  useEffect(() => {
    if (stepIndex > previousStepIndex.current) {
      playCue(stepIndex === steps.length ? 'timerEnd' : 'stepChange');
    }
    previousStepIndex.current = stepIndex;
  }, [stepIndex, steps.length, playCue]);

  return stepIndex;
}

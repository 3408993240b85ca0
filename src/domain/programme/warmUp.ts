import type { BodyArea, SessionTemplate } from '@/types/records';

import { loadsAnyArea } from './alternatives';
import { SESSION_WARM_UP } from './content/warmUps';
import type { TimedStep, WarmUpStep } from './types';

interface WarmUpProgress {
  stepIndex: number;
  /** Seconds left in the current step. */
  remainingSeconds: number;
}

/** Returns the injury-prevention warm-up, less the steps that load `avoidedAreas`. Recovery has none. */
export function getSessionWarmUp(
  template: SessionTemplate,
  avoidedAreas: BodyArea[] = [],
): WarmUpStep[] {
  if (template === 'recovery') return [];
  return SESSION_WARM_UP.filter((step) => !loadsAnyArea(step, avoidedAreas));
}

export function sumStepSeconds(steps: TimedStep[]): number {
  return steps.reduce((total, step) => total + step.seconds, 0);
}

/** Returns null once `elapsedSeconds` has passed the last step. */
export function getWarmUpProgress(
  steps: WarmUpStep[],
  elapsedSeconds: number,
): WarmUpProgress | null {
  let endSeconds = 0;
  for (const [stepIndex, step] of steps.entries()) {
    endSeconds += step.seconds;
    if (elapsedSeconds < endSeconds) {
      return { stepIndex, remainingSeconds: endSeconds - elapsedSeconds };
    }
  }
  return null;
}

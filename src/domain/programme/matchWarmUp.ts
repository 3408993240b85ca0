import type { Profile } from '@/types/records';

import { MATCH_WARM_UP } from './content/warmUps';
import type { WarmUpStep } from './types';
import { getWarmUpProgress, sumStepSeconds } from './warmUp';

export const MATCH_WARM_UP_LEAD_MINUTES = sumStepSeconds(MATCH_WARM_UP) / 60;

export interface ScheduledStep extends WarmUpStep {
  startsAt: Date;
}

export type MatchWarmUpStatus =
  /** `endsAt` is when the status next changes. */
  | { kind: 'waiting'; endsAt: Date }
  | { kind: 'running'; endsAt: Date; stepIndex: number }
  | { kind: 'finished' };

type WarmUpProfile = Pick<Profile, 'over35' | 'positionGroup'>;

function selectStepId(stepId: WarmUpStep['id'], profile: WarmUpProfile): WarmUpStep['id'] {
  // Strides are the last resort for the weekly speed work of a 35+ player, so every match has them.
  if (stepId === 'buildUps' && profile.over35) return 'strides';
  const isForward = ['frontRow', 'secondRow', 'backRow'].includes(profile.positionGroup);
  if (stepId === 'unitSkills' && isForward) return 'setPiece';
  return stepId;
}

/** Returns the player's steps, counted back so that the last one ends at `kickoff`. */
export function scheduleMatchWarmUp(kickoff: Date, profile: WarmUpProfile): ScheduledStep[] {
  return MATCH_WARM_UP.map((step, stepIndex) => ({
    ...step,
    id: selectStepId(step.id, profile),
    startsAt: new Date(kickoff.getTime() - sumStepSeconds(MATCH_WARM_UP.slice(stepIndex)) * 1000),
  }));
}

/** The status depends on the clock alone, so a player who opens it late joins at the right step. */
export function getMatchWarmUpStatus(kickoff: Date, now: Date): MatchWarmUpStatus {
  const startMilliseconds = kickoff.getTime() - MATCH_WARM_UP_LEAD_MINUTES * 60_000;
  const elapsedSeconds = (now.getTime() - startMilliseconds) / 1000;
  if (elapsedSeconds < 0) return { kind: 'waiting', endsAt: new Date(startMilliseconds) };

  const progress = getWarmUpProgress(MATCH_WARM_UP, elapsedSeconds);
  if (!progress) return { kind: 'finished' };
  const endsAt = new Date(now.getTime() + Math.round(progress.remainingSeconds * 1000));
  return { kind: 'running', stepIndex: progress.stepIndex, endsAt };
}

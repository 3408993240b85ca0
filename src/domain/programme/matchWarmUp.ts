import { isForward } from '@/domain/account/profile';
import { toLocalInstant } from '@/domain/calendar';
import type { Fixture, Profile } from '@/types/records';

import { MATCH_WARM_UP } from './content/warmUps';
import type { TimedStep, WarmUpStepId } from './types';
import { sumStepSeconds } from './warmUp';

export const MATCH_WARM_UP_LEAD_MINUTES = sumStepSeconds(MATCH_WARM_UP) / 60;

export interface MatchWarmUpStep extends TimedStep {
  /** Seconds from the start of this step to kickoff. */
  leadSeconds: number;
}

type WarmUpProfile = Pick<Profile, 'over35' | 'positionGroup'>;

function selectStepId(stepId: WarmUpStepId, profile: WarmUpProfile): WarmUpStepId {
  // Strides are the last resort for the weekly speed work of a 35+ player, so every match has them.
  if (stepId === 'buildUps' && profile.over35) return 'strides';
  if (stepId === 'unitSkills' && isForward(profile.positionGroup)) return 'setPiece';
  return stepId;
}

/** Returns the player's steps. The last one ends at kickoff. */
export function getMatchWarmUp(profile: WarmUpProfile): MatchWarmUpStep[] {
  return MATCH_WARM_UP.map((step, stepIndex) => ({
    ...step,
    id: selectStepId(step.id, profile),
    leadSeconds: sumStepSeconds(MATCH_WARM_UP.slice(stepIndex)),
  }));
}

export function getStepStart(step: MatchWarmUpStep, kickoff: Date): Date {
  return new Date(kickoff.getTime() - step.leadSeconds * 1000);
}

/**
 * Returns -1 before the warm-up and `steps.length` from kickoff. It depends on the clock alone,
 * so a player who opens the warm-up late joins at the right step.
 */
export function findCurrentStepIndex(steps: MatchWarmUpStep[], kickoff: Date, now: Date): number {
  if (now >= kickoff) return steps.length;
  return steps.filter((step) => getStepStart(step, kickoff) <= now).length - 1;
}

/**
 * Returns the index of the first of one day's `matches` that has not kicked off, else of the last.
 * A match with no kickoff time counts as still to come. Returns -1 for an empty list.
 */
export function findWarmUpMatchIndex(
  matches: Pick<Fixture, 'date' | 'kickoffTime'>[],
  now: Date,
): number {
  const upcomingIndex = matches.findIndex(
    ({ date, kickoffTime }) => kickoffTime === null || toLocalInstant(date, kickoffTime) > now,
  );
  return upcomingIndex === -1 ? matches.length - 1 : upcomingIndex;
}

import type { CalendarDate, Instant } from '@/types/records';

import { addHours, isAfter } from '../instants';
import { FINAL_STAGE, getMinimumDate, getNextStage } from './timelines';
import type { ClosureKind, HeadInjuryCase, Timestamp } from './types';

const MIN_STAGE_HOURS = 24;

export function getStageEnd(injuryCase: HeadInjuryCase): Instant {
  return addHours(injuryCase.stageStartedAt, MIN_STAGE_HOURS);
}

export function hasSymptomsSince(injuryCase: HeadInjuryCase, date: CalendarDate): boolean {
  return injuryCase.lastSymptomDate !== null && injuryCase.lastSymptomDate >= date;
}

export function hasClearCheck(injuryCase: HeadInjuryCase, date: CalendarDate): boolean {
  return injuryCase.lastClearCheckDate === date;
}

/** Returns whether the next stage's 24 hours, minimum day and symptom-free days have passed. */
function isNextStageDue(injuryCase: HeadInjuryCase, timestamp: Timestamp): boolean {
  const nextStage = getNextStage(injuryCase.stage);
  return (
    nextStage !== null &&
    !isAfter(getStageEnd(injuryCase), timestamp.recordedAt) &&
    timestamp.date >= getMinimumDate(nextStage, injuryCase)
  );
}

export function canAdvance(injuryCase: HeadInjuryCase, timestamp: Timestamp): boolean {
  return (
    injuryCase.closure === null &&
    hasClearCheck(injuryCase, timestamp.date) &&
    isNextStageDue(injuryCase, timestamp)
  );
}

/**
 * Returns what prevents a closure of `kind`, or null. A doctor can rule concussion out at any
 * stage; a clearance counts only at the final stage.
 */
export function getClosureBlocker(
  injuryCase: HeadInjuryCase,
  kind: ClosureKind,
  date: CalendarDate,
): 'needsStage' | 'hasSymptoms' | 'needsCheck' | null {
  if (kind === 'doctorCleared' && injuryCase.stage !== FINAL_STAGE) return 'needsStage';
  if (hasSymptomsSince(injuryCase, date)) return 'hasSymptoms';
  return hasClearCheck(injuryCase, date) ? null : 'needsCheck';
}

export function canClose(
  injuryCase: HeadInjuryCase,
  kind: ClosureKind,
  timestamp: Timestamp,
): boolean {
  return (
    injuryCase.closure === null && getClosureBlocker(injuryCase, kind, timestamp.date) === null
  );
}

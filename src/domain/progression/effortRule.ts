import { countDaysBetween } from '@/domain/calendar';
import type { Exercise } from '@/domain/programme/types';

import { assessResult, findSetFailure, findTopLoad } from './assessResult';
import { findLatestResult } from './liftHistory';
import { decreaseLoad, increaseLoad, type LoadScale } from './loadSteps';
import { createProgressionReason } from './reasons';
import type { LiftResult, LoadContext, LoadTarget } from './types';

const INCREASE_KG = { upper: 2.5, lower: 5 };
const FAILURE_FRACTION = 0.05;
const LAYOFF_FRACTION = 0.1;
const LAYOFF_DAYS = 28;

export function isResultStale(result: LiftResult, context: LoadContext): boolean {
  return countDaysBetween(result.date, context.today) >= LAYOFF_DAYS;
}

/**
 * Returns `kg` less 10% after 28 days without `exercise` in any session; otherwise null. Two
 * layoffs in a row cut once, or a lift that comes round every month would shrink to nothing.
 */
export function findLayoffTarget(
  exercise: Exercise,
  kg: number,
  scale: LoadScale,
  context: LoadContext,
): LoadTarget | null {
  const latest = findLatestResult(context.history, exercise.id);
  if (!latest || !isResultStale(latest, context)) return null;

  const isAlreadyCut = latest.slot.reasons.some(({ code }) => code === 'progression.layoff');
  const targetKg = isAlreadyCut ? kg : decreaseLoad(kg, LAYOFF_FRACTION, scale);
  const weekCount = Math.floor(countDaysBetween(latest.date, context.today) / 7);
  const code = isAlreadyCut || targetKg < kg ? 'progression.layoff' : 'progression.lightestLoad';
  return {
    targetKg,
    reason: createProgressionReason(code, exercise.id, { weekCount, kg: targetKg }),
  };
}

/** Returns the heaviest load at which a set of `result` met its target, or null when none did. */
export function findTopSuccessfulLoad({ sets, slot }: LiftResult): number | null {
  const successfulSets = sets.filter((set) => !findSetFailure(set, slot));
  return successfulSets.length > 0 ? findTopLoad(successfulSets) : null;
}

/** Returns the load that follows `result`: up after easy sets, the same after hard ones, down after a failure. */
export function applyEffortRule(
  exercise: Exercise,
  result: LiftResult,
  scale: LoadScale,
): LoadTarget {
  const assessment = assessResult(result);

  if (assessment.outcome === 'failed') {
    const lastKg = assessment.failedSet.kg ?? 0;
    // A player who had to drop further than 5% to finish restarts from the load that worked.
    const targetKg = Math.min(
      decreaseLoad(lastKg, FAILURE_FRACTION, scale),
      findTopSuccessfulLoad(result) ?? Infinity,
    );
    const code =
      targetKg < lastKg
        ? (`progression.${assessment.failure}` as const)
        : 'progression.lightestLoad';
    const values = { lastKg, kg: targetKg, rpeCap: result.slot.rpeCap ?? 0 };
    return { targetKg, reason: createProgressionReason(code, exercise.id, values) };
  }

  const lastKg = findTopLoad(result.sets);
  if (assessment.outcome !== 'easy') {
    const reason = createProgressionReason(`progression.${assessment.outcome}`, exercise.id, {
      lastKg,
    });
    return { targetKg: lastKg, reason };
  }

  const increaseKg =
    exercise.implement === 'backpack' ? scale.stepKg : INCREASE_KG[exercise.region];
  const targetKg = increaseLoad(lastKg, increaseKg, scale);
  // A load such as 22.7 kg leaves floating-point error in the difference.
  const values = { lastKg, increaseKg: Number((targetKg - lastKg).toFixed(2)) };
  return { targetKg, reason: createProgressionReason('progression.easy', exercise.id, values) };
}

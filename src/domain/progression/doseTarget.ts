import type { Exercise } from '@/domain/programme/types';
import type { ExerciseSlot } from '@/types/records';

import { assessResult } from './assessResult';
import { isResultStale } from './effortRule';
import { findLatestResult, getSessionClass } from './liftHistory';
import { createProgressionReason, getLoadOverrideKey } from './reasons';
import type { LiftResult, LoadContext, Target } from './types';

/** A dose is the reps or seconds of one set. */
interface DoseRule {
  measure: 'reps' | 'seconds';
  step: number;
  /** How far the dose may rise above the programme's. */
  maxIncrease: number;
}

const SECONDS_RULE: DoseRule = { measure: 'seconds', step: 5, maxIncrease: 10 };
const REPS_RULE: DoseRule = { measure: 'reps', step: 1, maxIncrease: 5 };
/** Jumps, throws and Nordic curls lose their quality in long sets. */
const QUALITY_REPS_RULE: DoseRule = { measure: 'reps', step: 1, maxIncrease: 2 };

const REASON_CODES = {
  reps: {
    more: 'progression.moreReps',
    same: 'progression.sameReps',
    fewer: 'progression.fewerReps',
  },
  seconds: {
    more: 'progression.moreSeconds',
    same: 'progression.sameSeconds',
    fewer: 'progression.fewerSeconds',
  },
} as const;

function getTargetDose(slot: ExerciseSlot, { measure }: DoseRule): number | null {
  return measure === 'reps' ? slot.targetReps : slot.targetSeconds;
}

/** Returns the dose that follows `result`, within the limits of `rule`. */
export function progressDose(slot: ExerciseSlot, result: LiftResult, rule: DoseRule): Target {
  const planned = getTargetDose(slot, rule);
  const lastTarget = getTargetDose(result.slot, rule);
  if (planned === null || lastTarget === null) return {};

  const lastDose = Math.min(...result.sets.map((set) => set[rule.measure] ?? 0));
  const { outcome } = assessResult(result);
  let dose = lastDose;
  if (outcome === 'easy') dose = lastDose + rule.step;
  if (outcome === 'failed') dose = Math.min(lastDose, lastTarget - rule.step);
  dose = Math.min(Math.max(dose, rule.step), planned + rule.maxIncrease);
  if (dose === planned) return {};

  const codes = REASON_CODES[rule.measure];
  let code: (typeof codes)[keyof typeof codes] = codes.same;
  if (dose > lastDose && outcome === 'easy') code = codes.more;
  if (outcome === 'failed') code = codes.fewer;

  // `planned` lets `clearLoadTargets` restore the programme's dose.
  const reason = createProgressionReason(code, slot.exerciseId, { count: dose, planned });
  return rule.measure === 'reps' ? { targetReps: dose, reason } : { targetSeconds: dose, reason };
}

function selectDoseRule(exercise: Exercise): DoseRule {
  if (exercise.progression === 'seconds') return SECONDS_RULE;
  const isQualityWork = ['power', 'speed', 'hamstring', 'lineout'].includes(exercise.category);
  return isQualityWork ? QUALITY_REPS_RULE : REPS_RULE;
}

/** Returns the reps or seconds of an exercise that does not progress by load. */
export function findDoseTarget(
  slot: ExerciseSlot,
  exercise: Exercise,
  context: LoadContext,
): Target {
  const sessionClass = getSessionClass(context.template);
  // Light sessions, and protected work outside strength sessions, are submaximal on purpose.
  const isSubmaximal =
    sessionClass === 'light' || (sessionClass === 'power' && slot.protectedCategory !== null);
  if (isSubmaximal || context.overrides.includes(getLoadOverrideKey(exercise.id))) return {};

  const result = findLatestResult(
    context.history,
    exercise.id,
    (candidate) => candidate.sessionClass === sessionClass && candidate.slot.block === slot.block,
  );
  if (!result || isResultStale(result, context)) return {};
  return progressDose(slot, result, selectDoseRule(exercise));
}

import { ADULT_AGE } from '@/domain/programme/ageLimits';

import { findTopLoad } from './assessResult';
import { progressDose } from './doseTarget';
import { applyEffortRule, findLayoffTarget } from './effortRule';
import { continueSearch } from './firstLoad';
import { findLatestClassResult, getSessionClass } from './liftHistory';
import { createProgressionReason, getLoadOverrideKey } from './reasons';
import type { Lift, LoadContext, Target } from './types';
import { createOverriddenTarget } from './weightTarget';

const FULL_BACKPACK_RULE = { measure: 'reps', step: 1, maxIncrease: 10 } as const;

function getBackpackLimitKg(age: number): number {
  return age >= ADULT_AGE ? 20 : 10;
}

/** A backpack follows the load last carried in any rep scheme, up to its limit, and then gains reps. */
export function findBackpackTarget({ slot, exercise, scale }: Lift, context: LoadContext): Target {
  const sessionClass = getSessionClass(context.template);
  const result =
    findLatestClassResult(context.history, exercise.id, sessionClass) ??
    findLatestClassResult(context.history, exercise.id, 'strength');
  if (!result) return { reason: createProgressionReason('progression.findLoad', exercise.id) };
  if (context.overrides.includes(getLoadOverrideKey(exercise.id))) {
    return createOverriddenTarget(result);
  }

  const limitKg = getBackpackLimitKg(context.age);
  const lastKg = findTopLoad(result.sets);
  const layoffTarget = findLayoffTarget(exercise, Math.min(lastKg, limitKg), scale, context);
  if (layoffTarget) return layoffTarget;

  if (lastKg >= limitKg && result.sessionClass === 'strength' && sessionClass === 'strength') {
    const doseTarget = progressDose(slot, result, FULL_BACKPACK_RULE);
    if ((doseTarget.targetReps ?? 0) > (slot.targetReps ?? 0)) {
      return { ...doseTarget, targetKg: limitKg };
    }
  }

  const target = applyEffortRule(exercise, result, scale);
  // A search adds load with every set, so from half full it could pass the limit.
  if (lastKg < limitKg / 2) return continueSearch(target, result);
  if (target.targetKg <= limitKg) return target;
  return {
    targetKg: limitKg,
    reason: createProgressionReason('progression.backpackLimit', exercise.id, { kg: limitKg }),
  };
}

import { findTopLoad } from './assessResult';
import {
  applyEffortRule,
  findLayoffTarget,
  findTopSuccessfulLoad,
  isResultStale,
} from './effortRule';
import { continueSearch } from './firstLoad';
import { findLatestClassResult, findLatestResult, getSessionClass } from './liftHistory';
import { roundLoad } from './loadSteps';
import { findCurrentOneRm, getOneRmFraction } from './oneRm';
import { createProgressionReason, getLoadOverrideKey } from './reasons';
import type { Lift, LiftResult, LoadContext, LoadTarget, Target } from './types';

/** RPE 7 leaves three reps. */
const SEED_REPS_IN_RESERVE = 3;

/** A jump squat's percentage is of the back squat, shared between two dumbbells. */
const REFERENCE_LIFTS: Partial<Record<string, { liftId: string; share: number }>> = {
  loadedJumpSquat: { liftId: 'backSquat', share: 0.5 },
};

interface Seed {
  kg: number;
  percent: number;
  oneRmKg: number;
}

function findSeed({ slot, exercise, scale }: Lift, context: LoadContext): Seed | null {
  if (slot.targetReps === null) return null;
  const { liftId, share } = REFERENCE_LIFTS[exercise.id] ?? { liftId: exercise.id, share: 1 };
  const oneRm = findCurrentOneRm(liftId, context);
  if (!oneRm) return null;

  const percent =
    slot.percentOneRm ?? 100 * getOneRmFraction(slot.targetReps + SEED_REPS_IN_RESERVE);
  return {
    kg: roundLoad((oneRm.kg * share * percent) / 100, scale),
    percent: Math.round(percent),
    oneRmKg: Math.round(oneRm.kg),
  };
}

/** Returns the result that `slot` follows on from: the latest in the same class of session and rep scheme. */
export function findSchemeResult(
  { slot }: Pick<Lift, 'slot'>,
  context: LoadContext,
): LiftResult | null {
  const sessionClass = getSessionClass(context.template);
  const result = findLatestResult(
    context.history,
    slot.exerciseId,
    (candidate) =>
      candidate.sessionClass === sessionClass && candidate.slot.targetReps === slot.targetReps,
  );
  // A scheme that returns after a phase of other work counts as new.
  const isSuperseded =
    result !== null &&
    isResultStale(result, context) &&
    result !== findLatestClassResult(context.history, slot.exerciseId, sessionClass);
  return isSuperseded ? null : result;
}

/** Outside strength sessions, an increase stops at the slot's percentage of the one-rep max. */
function findIncreaseLimit(lift: Lift, context: LoadContext): number {
  const sessionClass = getSessionClass(context.template);
  if (sessionClass === 'strength' || lift.slot.percentOneRm === null) return Infinity;
  return findSeed(lift, context)?.kg ?? (sessionClass === 'power' ? 0 : Infinity);
}

function continueScheme(lift: Lift, result: LiftResult, context: LoadContext): LoadTarget {
  const { exercise, scale } = lift;
  const lastKg = findTopLoad(result.sets);
  const target = applyEffortRule(exercise, result, scale);
  const layoffTarget = findLayoffTarget(
    exercise,
    Math.min(lastKg, target.targetKg),
    scale,
    context,
  );
  if (layoffTarget) return layoffTarget;

  if (target.targetKg <= lastKg) return target;
  if (target.targetKg > findIncreaseLimit(lift, context)) {
    const reason = createProgressionReason('progression.keptLight', exercise.id, { lastKg });
    return { targetKg: lastKg, reason };
  }
  return continueSearch(target, result);
}

/**
 * A one-rep max estimated from sets short of failure is low, so its percentage can fall below a
 * load just lifted for more reps. Returns that load in such a case.
 */
function findHeavierSchemeTarget(
  { slot, exercise }: Lift,
  seed: Seed,
  context: LoadContext,
): LoadTarget | null {
  if (getSessionClass(context.template) !== 'strength') return null;
  const latest = findLatestClassResult(context.history, exercise.id, 'strength');
  if (!latest || (latest.slot.targetReps ?? 0) <= (slot.targetReps ?? 0)) return null;

  const lastKg = findTopSuccessfulLoad(latest);
  if (lastKg === null || lastKg <= seed.kg) return null;
  return {
    targetKg: lastKg,
    reason: createProgressionReason('progression.heavierScheme', exercise.id, { lastKg }),
  };
}

function startScheme(lift: Lift, context: LoadContext): Target {
  const { exercise, scale } = lift;
  const sessionClass = getSessionClass(context.template);
  const latest = findLatestClassResult(context.history, exercise.id, sessionClass);
  const seed = findSeed(lift, context);
  if (!seed) {
    if (latest) return continueScheme(lift, latest, context);
    const isFastLift = sessionClass === 'power' && lift.slot.percentOneRm !== null;
    const code = isFastLift ? 'progression.chooseFastLoad' : 'progression.findLoad';
    return { reason: createProgressionReason(code, exercise.id) };
  }

  const code = latest ? 'progression.newScheme' : 'progression.seeded';
  const target = findHeavierSchemeTarget(lift, seed, context) ?? {
    targetKg: seed.kg,
    reason: createProgressionReason(code, exercise.id, { ...seed }),
  };
  return findLayoffTarget(exercise, target.targetKg, scale, context) ?? target;
}

/** Returns the load of an exercise that progresses by reps or seconds: the one that the player last chose. */
export function findFixedLoadTarget(lift: Lift, context: LoadContext): Target {
  const latest = findLatestResult(context.history, lift.exercise.id);
  if (latest) return { targetKg: findTopLoad(latest.sets) };

  const seed = lift.slot.percentOneRm === null ? null : findSeed(lift, context);
  if (!seed) return {};
  const reason = createProgressionReason('progression.seeded', lift.exercise.id, { ...seed });
  return { targetKg: seed.kg, reason };
}

/** Returns the load of a gym lift that progresses by load. */
export function findWeightTarget(lift: Lift, context: LoadContext): Target {
  const { exercise } = lift;
  const schemeResult = findSchemeResult(lift, context);

  if (context.overrides.includes(getLoadOverrideKey(exercise.id))) {
    const sessionClass = getSessionClass(context.template);
    const latest =
      schemeResult ??
      findLatestClassResult(context.history, exercise.id, sessionClass) ??
      findLatestResult(context.history, exercise.id);
    if (latest) return createOverriddenTarget(latest);
  }
  return schemeResult ? continueScheme(lift, schemeResult, context) : startScheme(lift, context);
}

/** An override keeps the load last lifted. */
export function createOverriddenTarget({ slot, sets }: LiftResult): LoadTarget {
  const lastKg = findTopLoad(sets);
  return {
    targetKg: lastKg,
    reason: createProgressionReason('progression.overridden', slot.exerciseId, { lastKg }),
  };
}

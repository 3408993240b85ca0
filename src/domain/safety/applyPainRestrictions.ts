import {
  findAlternatives,
  isHarderThan,
  loadsAnyArea,
  replaceSlotExercise,
} from '@/domain/programme/alternatives';
import { getExercise } from '@/domain/programme/catalogue';
import type { Exercise } from '@/domain/programme/types';
import type { ExerciseSlot, Reason, TrainingLocation } from '@/types/records';

import { createSafetyReason } from './reasons';
import type { PainRestriction } from './types';

type ReasonCode = Parameters<typeof createSafetyReason>[0];

interface Removal {
  restriction: PainRestriction;
  exerciseId: string;
}

interface PainContext {
  equipment: TrainingLocation;
  age: number;
  /** The override keys of the session's decision. */
  overrides: string[];
}

/** The key names the report, so that an override does not carry over to a later, worse one. */
function getOverrideKey(restriction: PainRestriction): string | null {
  return restriction.hasRedFlag ? null : `pain:${restriction.reportId}`;
}

function isOverridden(restriction: PainRestriction, overrides: string[]): boolean {
  return overrides.some((overrideKey) => overrideKey === getOverrideKey(restriction));
}

function isExerciseRestricted(exerciseId: string, restrictions: PainRestriction[]): boolean {
  return restrictions.some(({ area }) => loadsAnyArea(getExercise(exerciseId), [area]));
}

function findStrictestRestriction(
  exerciseId: string,
  restrictions: PainRestriction[],
): PainRestriction | undefined {
  const matches = restrictions.filter((restriction) =>
    isExerciseRestricted(exerciseId, [restriction]),
  );
  return (
    matches.find(({ hasRedFlag }) => hasRedFlag) ??
    matches.find(({ action }) => action === 'remove') ??
    matches[0]
  );
}

function createPainReason(
  code: ReasonCode,
  restriction: PainRestriction,
  values: Reason['values'],
): Reason {
  const { area, score } = restriction;
  return {
    ...createSafetyReason(code, { area, score, ...values }),
    overrideKey: getOverrideKey(restriction),
  };
}

function getRemovalCode({ hasRedFlag, action }: PainRestriction): ReasonCode {
  if (hasRedFlag) return 'safety.redFlagRemoval';
  return action === 'remove' ? 'safety.painRemoval' : 'safety.painNoAlternative';
}

/** Returns one reason per restriction, which names its first exercise and counts the others. */
function createRemovalReasons(restrictions: PainRestriction[], removals: Removal[]): Reason[] {
  return restrictions.flatMap((restriction) => {
    const [first, ...others] = removals.filter((removal) => removal.restriction === restriction);
    if (!first) return [];
    const values = {
      exerciseId: first.exerciseId,
      count: others.length + 1,
      otherCount: others.length,
    };
    return [createPainReason(getRemovalCode(restriction), restriction, values)];
  });
}

/**
 * Swaps or removes every slot that loads a painful area, protected slots included. A swapped slot
 * carries its own reason; the returned `reasons` explain the removals.
 */
export function applyPainRestrictions(
  slots: ExerciseSlot[],
  restrictions: PainRestriction[],
  { equipment, age, overrides }: PainContext,
): { slots: ExerciseSlot[]; reasons: Reason[] } {
  const enforcedRestrictions = restrictions.filter(
    (restriction) => !isOverridden(restriction, overrides),
  );
  const avoidedAreas = restrictions.map(({ area }) => area);
  const remainingSlots: ExerciseSlot[] = [];
  const removals: Removal[] = [];

  function findReplacement(exerciseId: string): Exercise | undefined {
    const usedIds = [...slots, ...remainingSlots].map((slot) => slot.exerciseId);
    return findAlternatives(exerciseId, { equipment, avoidedAreas, age }).find(
      (candidate) =>
        !usedIds.includes(candidate.id) && !isHarderThan(candidate, getExercise(exerciseId)),
    );
  }

  for (const slot of slots) {
    const { exerciseId } = slot;
    const restriction = findStrictestRestriction(exerciseId, enforcedRestrictions);
    if (!restriction) {
      remainingSlots.push(slot);
      continue;
    }
    const replacement = restriction.action === 'swap' ? findReplacement(exerciseId) : undefined;
    if (replacement) {
      const values = { exerciseId, replacementId: replacement.id };
      const reason = createPainReason('safety.painSwap', restriction, values);
      remainingSlots.push({ ...replaceSlotExercise(slot, replacement), reasons: [reason] });
    } else {
      removals.push({ restriction, exerciseId });
    }
  }
  return { slots: remainingSlots, reasons: createRemovalReasons(restrictions, removals) };
}

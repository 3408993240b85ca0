import { createReasonFactory } from '@/domain/coaching/createReasonFactory';
import type { Reason } from '@/types/records';

const OVERRIDE_KEY = 'load';
const HOLD_OVERRIDE_KEY = 'loadHold';

export const progressionReasonDefinitions = {
  'progression.findLoad': { ruleId: 'progression.firstLoad' },
  'progression.keepFinding': { ruleId: 'progression.firstLoad', overrideKey: OVERRIDE_KEY },
  'progression.chooseFastLoad': { ruleId: 'progression.lightSessions' },
  'progression.seeded': { ruleId: 'progression.firstLoad' },
  'progression.newScheme': { ruleId: 'progression.firstLoad', overrideKey: OVERRIDE_KEY },
  'progression.heavierScheme': { ruleId: 'progression.firstLoad' },
  'progression.easy': { ruleId: 'progression.effort', overrideKey: OVERRIDE_KEY },
  'progression.hard': { ruleId: 'progression.effort' },
  'progression.incomplete': { ruleId: 'progression.effort' },
  'progression.cutShort': { ruleId: 'progression.effort' },
  'progression.missedTarget': { ruleId: 'progression.effort', overrideKey: OVERRIDE_KEY },
  'progression.maximalEffort': { ruleId: 'progression.effort', overrideKey: OVERRIDE_KEY },
  'progression.overCap': { ruleId: 'progression.effortCap', overrideKey: OVERRIDE_KEY },
  'progression.lightestLoad': { ruleId: 'progression.loadSteps' },
  'progression.layoff': { ruleId: 'progression.layoff', overrideKey: OVERRIDE_KEY },
  'progression.heldForRamp': { ruleId: 'planning.ramp', overrideKey: HOLD_OVERRIDE_KEY },
  'progression.keptLight': { ruleId: 'progression.lightSessions' },
  'progression.backpackLimit': { ruleId: 'progression.backpack' },
  'progression.moreReps': { ruleId: 'progression.repsAndSeconds', overrideKey: OVERRIDE_KEY },
  'progression.fewerReps': { ruleId: 'progression.repsAndSeconds', overrideKey: OVERRIDE_KEY },
  'progression.sameReps': { ruleId: 'progression.repsAndSeconds', overrideKey: OVERRIDE_KEY },
  'progression.moreSeconds': { ruleId: 'progression.repsAndSeconds', overrideKey: OVERRIDE_KEY },
  'progression.fewerSeconds': { ruleId: 'progression.repsAndSeconds', overrideKey: OVERRIDE_KEY },
  'progression.sameSeconds': { ruleId: 'progression.repsAndSeconds', overrideKey: OVERRIDE_KEY },
  'progression.nextOverridden': { ruleId: 'progression.effort' },
  'progression.overridden': { ruleId: 'progression.effort' },
};

type ProgressionReasonCode = keyof typeof progressionReasonDefinitions;

const createReason = createReasonFactory(progressionReasonDefinitions);

/** The key names the exercise, so that overriding one lift leaves the others alone. */
export function getLoadOverrideKey(exerciseId: string): string {
  return `${OVERRIDE_KEY}:${exerciseId}`;
}

/** Returns the key that lets the load of `exerciseId` rise during a ramp. */
export function getHoldOverrideKey(exerciseId: string): string {
  return `${HOLD_OVERRIDE_KEY}:${exerciseId}`;
}

export function createProgressionReason(
  code: ProgressionReasonCode,
  exerciseId: string,
  values: Reason['values'] = {},
): Reason {
  // i18next reads `context` to select the sentence for an empty backpack.
  const reason = createReason(code, values.lastKg === 0 ? { ...values, context: 'empty' } : values);
  return reason.overrideKey
    ? { ...reason, overrideKey: `${reason.overrideKey}:${exerciseId}` }
    : reason;
}

export function isProgressionReason(reason: Reason): boolean {
  return reason.code in progressionReasonDefinitions;
}

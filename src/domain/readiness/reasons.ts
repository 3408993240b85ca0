import { createReasonFactory } from '@/domain/coaching/createReasonFactory';

/** The override of a readiness reason sets `CheckIn.overridden`; it is not stored in a decision. */
export const READINESS_OVERRIDE_KEY = 'readiness';

export const readinessReasonDefinitions = {
  'readiness.amber': { ruleId: 'readiness.amber', overrideKey: READINESS_OVERRIDE_KEY },
  'readiness.red': { ruleId: 'readiness.red', overrideKey: READINESS_OVERRIDE_KEY },
};

export const createReadinessReason = createReasonFactory(readinessReasonDefinitions);

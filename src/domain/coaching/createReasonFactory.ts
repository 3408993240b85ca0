import type { Reason } from '@/types/records';

interface ReasonDefinition {
  ruleId: string;
  /** Omitted for a reason that the player cannot override. */
  overrideKey?: string;
}

/** Returns the function that builds the reasons in `definitions`, whose keys are reason codes. */
export function createReasonFactory<Code extends string>(
  definitions: Record<Code, ReasonDefinition>,
): (code: Code, values?: Reason['values']) => Reason {
  return (code, values = {}) => {
    const { ruleId, overrideKey = null } = definitions[code];
    return { code, ruleId, values, overrideKey };
  };
}

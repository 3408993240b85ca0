import { createReasonFactory } from '@/domain/coaching/createReasonFactory';

export const safetyReasonDefinitions = {
  'safety.headInjuryLock': { ruleId: 'safety.headInjuryLock' },
  'safety.emergencyPause': { ruleId: 'safety.emergency' },
  'safety.illnessPause': { ruleId: 'safety.illnessPause' },
  'safety.illnessRecovery': { ruleId: 'safety.illnessPause' },
  'safety.headCold': { ruleId: 'safety.headCold' },
  'safety.redFlagRemoval': { ruleId: 'safety.redFlags' },
  'safety.painRemoval': { ruleId: 'safety.painScore', overrideKey: 'pain' },
  'safety.painSwap': { ruleId: 'safety.painScore', overrideKey: 'pain' },
  'safety.painNoAlternative': { ruleId: 'safety.painScore', overrideKey: 'pain' },
};

export const createSafetyReason = createReasonFactory(safetyReasonDefinitions);

import { createReasonFactory } from '@/domain/coaching/createReasonFactory';

export const PROGRAMME_OVERRIDE_KEYS = {
  timeFit: 'timeFit',
  nearMatch: 'nearMatch',
  heavyLift: 'heavyLift',
};

export const programmeReasonDefinitions = {
  'programme.timeFit': {
    ruleId: 'programme.timeFit',
    overrideKey: PROGRAMME_OVERRIDE_KEYS.timeFit,
  },
  'programme.nearMatch': {
    ruleId: 'programme.nearMatch',
    overrideKey: PROGRAMME_OVERRIDE_KEYS.nearMatch,
  },
  'programme.heavyLift': {
    ruleId: 'programme.strengthMaintenance',
    overrideKey: PROGRAMME_OVERRIDE_KEYS.heavyLift,
  },
  'programme.speedBlock': { ruleId: 'programme.weeklySpeed' },
  'programme.takesUpperBody': { ruleId: 'programme.weeklySpeed' },
  'programme.underEighteen': { ruleId: 'programme.underEighteen' },
  'programme.youthDoses': { ruleId: 'programme.youthDoses' },
};

export const createProgrammeReason = createReasonFactory(programmeReasonDefinitions);

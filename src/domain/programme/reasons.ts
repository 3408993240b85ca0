import { createReasonFactory } from '@/domain/coaching/createReasonFactory';

export const programmeReasonDefinitions = {
  'programme.timeFit': { ruleId: 'programme.timeFit', overrideKey: 'timeFit' },
  'programme.nearMatch': { ruleId: 'programme.nearMatch', overrideKey: 'nearMatch' },
  'programme.takesUpperBody': { ruleId: 'programme.weeklySpeed' },
  'programme.underEighteen': { ruleId: 'programme.underEighteen' },
  'programme.youthDoses': { ruleId: 'programme.youthDoses' },
};

export const createProgrammeReason = createReasonFactory(programmeReasonDefinitions);

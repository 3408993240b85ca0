import { planningRules } from '@/domain/planning/coachingRules';
import { programmeRules } from '@/domain/programme/coachingRules';
import { progressionRules } from '@/domain/progression/coachingRules';
import { readinessRules } from '@/domain/readiness/coachingRules';
import { safetyRules } from '@/domain/safety/coachingRules';

import type { CoachingRule } from './types';

export type RuleArea = 'planning' | 'programme' | 'progression' | 'readiness' | 'safety';

export interface RuleSection {
  area: RuleArea;
  rules: CoachingRule[];
}

export const RULE_SECTIONS: RuleSection[] = [
  { area: 'planning', rules: planningRules },
  { area: 'programme', rules: programmeRules },
  { area: 'progression', rules: progressionRules },
  { area: 'readiness', rules: readinessRules },
  { area: 'safety', rules: safetyRules },
];

const RULES_BY_ID = new Map(
  RULE_SECTIONS.flatMap(({ area, rules }) =>
    rules.map((rule) => [rule.id, { ...rule, area }] as const),
  ),
);

export function findRule(id: string): (CoachingRule & { area: RuleArea }) | undefined {
  return RULES_BY_ID.get(id);
}

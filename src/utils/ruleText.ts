import type { ParseKeys } from 'i18next';

import { RULE_SECTIONS, type RuleSection } from '@/domain/coaching/rules';
import { i18n } from '@/locales/i18n';

/** Rule ids are plain strings; the coaching rules' test checks that each has both parts. */
export function getRuleText(ruleId: string, part: 'title' | 'text'): string {
  return i18n.t(`${ruleId}.${part}` as ParseKeys<'rules'>, { ns: 'rules' });
}

/** Returns the rules whose title, text or authors hold every word of `query`, without empty sections. */
export function searchRules(query: string): RuleSection[] {
  const words = query.toLowerCase().split(/\s+/);
  return RULE_SECTIONS.map(({ area, rules }) => ({
    area,
    rules: rules.filter(({ id, sources }) => {
      const authors = sources.map((source) => source.authors);
      const text = [getRuleText(id, 'title'), getRuleText(id, 'text'), ...authors]
        .join(' ')
        .toLowerCase();
      return words.every((word) => text.includes(word));
    }),
  })).filter(({ rules }) => rules.length > 0);
}

import { planningReasonDefinitions } from '@/domain/planning/reasons';
import { EXERCISES } from '@/domain/programme/catalogue';
import { programmeReasonDefinitions } from '@/domain/programme/reasons';
import { progressionReasonDefinitions } from '@/domain/progression/reasons';
import { readinessReasonDefinitions } from '@/domain/readiness/reasons';
import { safetyReasonDefinitions } from '@/domain/safety/reasons';
import { en } from '@/locales/en';

import { findRule, RULE_SECTIONS } from './rules';

const REASON_DEFINITIONS = Object.entries({
  ...planningReasonDefinitions,
  ...programmeReasonDefinitions,
  ...progressionReasonDefinitions,
  ...readinessReasonDefinitions,
  ...safetyReasonDefinitions,
});
const RULES = RULE_SECTIONS.flatMap((section) => section.rules);
const SOURCES = RULES.flatMap((rule) => rule.sources);

/** Returns `<area>.<key>` for every key of a namespace, without plural and context suffixes. */
function listTextIds(namespace: Record<string, object>): string[] {
  const ids = Object.entries(namespace).flatMap(([area, texts]) =>
    Object.keys(texts).map((key) => `${area}.${key.split('_')[0]}`),
  );
  return [...new Set(ids)].sort();
}

test('every reason code has a sentence, and every sentence a code', () => {
  const codes = REASON_DEFINITIONS.map(([code]) => code).sort();

  expect(listTextIds(en.reasons)).toEqual(codes);
});

test('every reason leads to a rule', () => {
  const reasonsWithoutRule = REASON_DEFINITIONS.filter(([, { ruleId }]) => !findRule(ruleId));

  expect(reasonsWithoutRule).toEqual([]);
});

test('every rule has one entry of text, and every entry a rule', () => {
  const ruleIds = RULES.map((rule) => rule.id).sort();

  expect(listTextIds(en.rules)).toEqual(ruleIds);
});

test('every rule has a title and a sentence', () => {
  const entries = Object.values(en.rules).flatMap((texts) => Object.values(texts));

  expect(entries.filter(({ title, text }) => !title || !text)).toEqual([]);
});

test('every exercise cites rules that exist', () => {
  const ruleIds = EXERCISES.flatMap((exercise) => exercise.ruleIds);

  expect(ruleIds.filter((ruleId) => !findRule(ruleId))).toEqual([]);
});

test('a DOI is a bare identifier, so that it can follow doi.org', () => {
  const malformed = SOURCES.filter(({ doi }) => doi !== null && !/^10\.\d{4,9}\/\S+$/.test(doi));

  expect(malformed).toEqual([]);
});

test('finds no rule for a name inherited from Object', () => {
  expect(findRule('constructor')).toBeUndefined();
});

import {
  ADULT_DATE_OF_BIRTH,
  createCaseEvents,
  createHeadInjuryCase,
  createHeadInjuryEvent,
  getCaseInstant,
} from '@test/factories/safety';

import { deriveCases } from './deriveCases';
import { draftAdvance, draftCheck, draftClosure, toTimestamp } from './eventDrafts';

const NOW = getCaseInstant(10);
const TIMESTAMP = toTimestamp(NOW);
const TWO_CASE_EVENTS = [
  ...createCaseEvents(3),
  createHeadInjuryEvent('opened', 9, { caseId: 'second' }),
];

it('records a check in every active case', () => {
  const cases = deriveCases(TWO_CASE_EVENTS, ADULT_DATE_OF_BIRTH, NOW);
  expect(draftCheck(cases, ['headache'], TIMESTAMP)).toMatchObject([
    { caseId: 'case', kind: 'symptoms', symptoms: ['headache'] },
    { caseId: 'second', kind: 'symptoms', symptoms: ['headache'] },
  ]);
});

it('records a check with no symptoms as clear', () => {
  const cases = [createHeadInjuryCase(createCaseEvents(1))];
  expect(draftCheck(cases, [], TIMESTAMP)).toMatchObject([{ kind: 'clearCheck' }]);
});

it('advances only the case at the lowest stage', () => {
  const checks = ['case', 'second'].map((caseId) =>
    createHeadInjuryEvent('clearCheck', 10, { caseId }),
  );
  const cases = deriveCases([...TWO_CASE_EVENTS, ...checks], ADULT_DATE_OF_BIRTH, NOW);
  expect(draftAdvance(cases, TIMESTAMP)).toMatchObject([{ caseId: 'second', stage: 2 }]);
});

it('drafts no advance before the day’s check', () => {
  expect(draftAdvance([createHeadInjuryCase(createCaseEvents(1))], TIMESTAMP)).toEqual([]);
});

it('names the known symptom reports in a closure', () => {
  const injuryCase = createHeadInjuryCase([
    ...createCaseEvents(1),
    createHeadInjuryEvent('symptoms', 1, { id: 'headache' }),
    createHeadInjuryEvent('clearCheck', 10),
  ]);
  expect(draftClosure(injuryCase, 'ruledOut', TIMESTAMP)).toMatchObject([
    { knownSymptomEventIds: ['headache'] },
  ]);
});

it('drafts no clearance before stage 6', () => {
  const injuryCase = createHeadInjuryCase([
    ...createCaseEvents(4),
    createHeadInjuryEvent('clearCheck', 10),
  ]);
  expect(draftClosure(injuryCase, 'doctorCleared', TIMESTAMP)).toEqual([]);
});

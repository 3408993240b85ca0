import * as fc from 'fast-check';

import { countDaysBetween } from '@/domain/calendar';
import type { Country, HeadInjuryEvent } from '@/types/records';
import { createHeadInjuryEvent, getCaseInstant } from '@test/factories/safety';

import { getSafetyStatus } from '../getSafetyStatus';
import { deriveCases, getSymptomEventIds } from './deriveCases';
import {
  draftAdvance,
  draftCheck,
  draftClosure,
  type EventDraft,
  toTimestamp,
} from './eventDrafts';
import type { HeadInjuryCase, Timestamp } from './types';

jest.setTimeout(120_000);

const PARAMETERS = { seed: 80, numRuns: 200 };
const HOUR_MS = 3_600_000;

/** The expected minimum days of stages 4 to 6, written out apart from the timeline data. */
const PLAYERS: { country: Country; dateOfBirth: string; minimumDays: Record<number, number> }[] = [
  { country: 'england', dateOfBirth: '2001-05-20', minimumDays: { 4: 8, 5: 15, 6: 21 } },
  { country: 'ireland', dateOfBirth: '2009-05-20', minimumDays: { 4: 8, 5: 15, 6: 23 } },
  { country: 'newZealand', dateOfBirth: '2009-05-20', minimumDays: { 4: 17, 5: 18, 6: 23 } },
];
const SYMPTOM_FREE_DAYS: Record<number, number> = { 5: 14, 6: 21 };

const actionArbitrary = fc.oneof(
  { weight: 24, arbitrary: fc.constantFrom('clearCheck', 'advance', 'forceAdvance') },
  { weight: 8, arbitrary: fc.constantFrom('sync', 'doctorCleared') },
  { weight: 2, arbitrary: fc.constantFrom('symptoms', 'symptoms', 'ruledOut', 'forceClearance') },
);

const scenarioArbitrary = fc.record({
  player: fc.constantFrom(...PLAYERS),
  secondPhoneSkewHours: fc.integer({ min: -30, max: 30 }),
  steps: fc.array(
    fc.record({
      phoneIndex: fc.constantFrom(0, 1),
      elapsedHours: fc.integer({ min: 0, max: 50 }),
      action: actionArbitrary,
    }),
    { maxLength: 70, size: 'max' },
  ),
});

/** Short histories in which most steps are a symptom report or a closure, so that they often cross. */
const conflictScenarioArbitrary = fc
  .tuple(
    scenarioArbitrary,
    fc.array(fc.constantFrom('symptoms', 'ruledOut', 'ruledOut', 'sync'), { maxLength: 6 }),
  )
  .map(([scenario, actions]) => ({
    ...scenario,
    steps: scenario.steps
      .slice(0, actions.length)
      .map((step, index) => ({ ...step, action: actions[index] })),
  }));

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action = Scenario['steps'][number]['action'];

/** The `force` actions write events that the screens would refuse, as a faulty client might. */
function draftAction(
  action: Action,
  injuryCase: HeadInjuryCase,
  timestamp: Timestamp,
): EventDraft[] {
  const forcedDraft = { ...createHeadInjuryEvent('advanced', 0), ...timestamp };
  switch (action) {
    case 'clearCheck':
    case 'sync':
      return [];
    case 'symptoms':
      return draftCheck([injuryCase], ['headache'], timestamp);
    case 'advance':
      return draftAdvance([injuryCase], timestamp);
    case 'doctorCleared':
    case 'ruledOut':
      return draftClosure(injuryCase, action, timestamp);
    case 'forceAdvance':
      return [{ ...forcedDraft, stage: injuryCase.stage + 1 }];
    case 'forceClearance':
      return [
        {
          ...forcedDraft,
          kind: 'doctorCleared',
          knownSymptomEventIds: getSymptomEventIds(injuryCase),
        },
      ];
  }
}

/** Runs `steps` on two phones that see each other's events only at a sync, then merges them. */
function runScenario({ player, secondPhoneSkewHours, steps }: Scenario) {
  const opening = createHeadInjuryEvent('opened', 0, { country: player.country });
  const records = [{ event: opening, phoneIndexes: [0, 1] }];
  let now = getCaseInstant(0);

  for (const { phoneIndex, elapsedHours, action } of steps) {
    now = new Date(now.getTime() + elapsedHours * HOUR_MS);
    const phoneNow = new Date(now.getTime() + phoneIndex * secondPhoneSkewHours * HOUR_MS);
    const timestamp = toTimestamp(phoneNow);
    const getPhoneCases = () =>
      deriveCases(
        records
          .filter((record) => record.phoneIndexes.includes(phoneIndex))
          .map(({ event }) => event),
        player.dateOfBirth,
        phoneNow,
      );
    const saveDraft = (draft: EventDraft) =>
      records.push({
        event: { ...draft, id: `event-${records.length}` },
        phoneIndexes: [phoneIndex],
      });

    if (action === 'sync') records.forEach((record) => (record.phoneIndexes = [0, 1]));
    if (action !== 'symptoms') draftCheck(getPhoneCases(), [], timestamp).forEach(saveDraft);
    getPhoneCases()
      .flatMap((injuryCase) => draftAction(action, injuryCase, timestamp))
      .forEach(saveDraft);
  }

  const events = records.map(({ event }) => event);
  const [injuryCase] = deriveCases(events, player.dateOfBirth, now);
  if (!injuryCase) throw new Error('The scenario derived no case.');
  const { lock } = getSafetyStatus({
    headInjuryEvents: events,
    painReports: [],
    illnessReports: [],
    dateOfBirth: player.dateOfBirth,
    now,
  });
  return { events, now, injuryCase, isLocked: lock !== null };
}

function filterByKind(
  events: HeadInjuryEvent[],
  ...kinds: HeadInjuryEvent['kind'][]
): HeadInjuryEvent[] {
  return events.filter(({ kind }) => kinds.includes(kind));
}

it('reaches no stage before its minimum day', async () => {
  await fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { injuryCase } = runScenario(scenario);
      return filterByKind(injuryCase.appliedEvents, 'advanced').every(
        ({ stage, date }) =>
          countDaysBetween('2026-10-12', date) >= (scenario.player.minimumDays[stage ?? 0] ?? 1),
      );
    }),
    PARAMETERS,
  );
});

it('reaches no stage within 24 hours of the opening, another advance or symptoms', async () => {
  await fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { events, injuryCase } = runScenario(scenario);
      const advances = filterByKind(injuryCase.appliedEvents, 'advanced');
      const stageStarts = [...filterByKind(events, 'opened', 'symptoms'), ...advances];
      return advances.every((advance) =>
        stageStarts
          .filter((start) => start.recordedAt < advance.recordedAt)
          .every(
            (start) =>
              Date.parse(advance.recordedAt) - Date.parse(start.recordedAt) >= 24 * HOUR_MS,
          ),
      );
    }),
    PARAMETERS,
  );
});

it('holds stages 5 and 6 only after their symptom-free days', async () => {
  await fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { events, injuryCase, now } = runScenario(scenario);
      const requiredDays = SYMPTOM_FREE_DAYS[injuryCase.stage] ?? -Infinity;
      return filterByKind(events, 'opened', 'symptoms').every(
        ({ date }) => countDaysBetween(date, toTimestamp(now).date) >= requiredDays,
      );
    }),
    PARAMETERS,
  );
});

it('unlocks only with a closure that follows and names every symptom report', async () => {
  await fc.assert(
    fc.property(fc.oneof(scenarioArbitrary, conflictScenarioArbitrary), (scenario) => {
      const { events, isLocked, now } = runScenario(scenario);
      const hasInformedClosure = filterByKind(events, 'doctorCleared', 'ruledOut').some(
        (closure) =>
          closure.recordedAt <= now.toISOString() &&
          filterByKind(events, 'symptoms').every(
            (report) =>
              report.recordedAt < closure.recordedAt &&
              closure.knownSymptomEventIds.includes(report.id),
          ),
      );
      return isLocked || hasInformedClosure;
    }),
    { ...PARAMETERS, numRuns: 400 },
  );
});

it('derives the same case from the events in any order', async () => {
  const shuffledScenarioArbitrary = scenarioArbitrary.chain((scenario) => {
    const result = runScenario(scenario);
    const shuffledEvents = fc.shuffledSubarray(result.events, { minLength: result.events.length });
    return fc.tuple(fc.constant({ ...result, player: scenario.player }), shuffledEvents);
  });
  await fc.assert(
    fc.property(shuffledScenarioArbitrary, ([{ injuryCase, player, now }, shuffledEvents]) => {
      expect(deriveCases(shuffledEvents, player.dateOfBirth, now)).toEqual([injuryCase]);
    }),
    { ...PARAMETERS, numRuns: 100 },
  );
});

it('generates scenarios that end in every stage and both closures', async () => {
  const scenarios = await fc.sample(scenarioArbitrary, PARAMETERS);
  const outcomes = scenarios
    .map(runScenario)
    .map(({ injuryCase }) => injuryCase.closure?.kind ?? injuryCase.stage);
  expect(new Set(outcomes)).toEqual(new Set([1, 2, 3, 4, 5, 6, 'doctorCleared', 'ruledOut']));
});

import { test } from '@playwright/test';
import * as fc from 'fast-check';

import { addDays } from '@/domain/calendar';
import { planWeek } from '@/domain/planning/planWeek';
import type { PlanInput, PlannedSession } from '@/domain/planning/types';
import { buildLiftHistory } from '@/domain/progression/liftHistory';
import { suggestSetValues } from '@/domain/session/setEntry';
import { createWeekSummary } from '@test/factories/planning';
import { arbitraryPlanInput, GENERATED_WEEK_COUNT } from '@test/factories/planningArbitraries';
import { createCheckIn, createSession, createSetLog, TODAY } from '@test/factories/records';
import { createPainRestriction } from '@test/factories/safety';

import { createPlayer, putRecords } from './support/backend';

/** What the player logs, from the least that the session player accepts to the most. */
const arbitraryResult = fc.record({
  kg: fc.constantFrom(0, 0.01, 62.5, 500),
  reps: fc.constantFrom(0, 5, 100),
  rpe: fc.integer({ min: 1, max: 10 }),
});
const arbitraryPainRestrictions = fc.subarray(
  ['knee', 'shoulder', 'neck', 'lowerBack'].map((area) => createPainRestriction({ area })),
);

function toSession({ key, date, type, template, equipment, minutes, slots }: PlannedSession) {
  return createSession({ planKey: key, date, type, template, equipment, minutes, slots });
}

function logSets({ id: sessionId, date, template, slots }, { kg, reps, rpe }) {
  return slots.map((slot) => {
    const values = suggestSetValues(slot, template, null);
    return createSetLog({
      ...values,
      sessionId,
      date,
      slotId: slot.id,
      exerciseId: slot.exerciseId,
      kg: values.kg === null ? null : kg,
      reps: values.reps === null ? null : reps,
      rpe,
    });
  });
}

/** Completes each week's sessions on an amber Monday, with one of `results` a week. */
function trainWeeks(input: PlanInput, results) {
  const history = { sessions: [], sets: [], oneRms: [] };
  for (const [weekIndex, result] of results.entries()) {
    const today = addDays(TODAY, weekIndex * 7);
    const checkIn = createCheckIn({ date: today, colour: 'amber', lowSignals: ['sleep'] });
    const weekInput = { ...input, today, checkIn, liftHistory: buildLiftHistory(history) };
    for (const session of planWeek(weekInput, today).sessions.map(toSession)) {
      history.sessions.push(session);
      history.sets.push(...logSets(session, result));
    }
  }
  return history;
}

test('the server stores every session, set and week summary that the rules produce', async () => {
  test.slow();
  const player = await createPlayer();

  const property = fc.asyncProperty(
    arbitraryPlanInput,
    arbitraryPainRestrictions,
    fc.array(arbitraryResult, { minLength: GENERATED_WEEK_COUNT, maxLength: GENERATED_WEEK_COUNT }),
    async (input, painRestrictions, results) => {
      const history = trainWeeks(
        { ...input, safety: { ...input.safety, painRestrictions } },
        results,
      );
      const summary = createWeekSummary(input, createWeekSummary({ ...input, matches: [] }));

      // `putRecords` throws for a record that is not stored.
      await putRecords(player, { ...history, weekSummaries: [summary] });
    },
  );

  await fc.assert(property, { seed: 80, numRuns: 25, endOnFailure: true });
});

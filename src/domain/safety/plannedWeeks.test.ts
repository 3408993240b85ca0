import * as fc from 'fast-check';

import { addDays, getWeekStart } from '@/domain/calendar';
import { planWeek } from '@/domain/planning/planWeek';
import type { PlanInput, PlannedSession } from '@/domain/planning/types';
import { getExercise } from '@/domain/programme/catalogue';
import { arbitraryPlanInput } from '@test/factories/planningArbitraries';
import {
  ADULT_DATE_OF_BIRTH,
  createCaseEvents,
  createPainReport,
  getCaseInstant,
} from '@test/factories/safety';

import { getSafetyStatus, type SafetyInput } from './getSafetyStatus';
import { BODY_AREAS } from './redFlags';

const PARAMETERS = { seed: 80, numRuns: 200 };

/** Returns the sessions from `input.today` to the end of the following week. */
function listUpcomingSessions(input: PlanInput, records: Partial<SafetyInput>): PlannedSession[] {
  const safety = getSafetyStatus({
    headInjuryEvents: [],
    painReports: [],
    illnessReports: [],
    dateOfBirth: ADULT_DATE_OF_BIRTH,
    now: getCaseInstant(0),
    ...records,
  });
  return [0, 7]
    .flatMap(
      (dayOffset) =>
        planWeek({ ...input, safety }, addDays(getWeekStart(input.today), dayOffset)).days,
    )
    .filter(({ date }) => date >= input.today)
    .flatMap(({ sessions }) => sessions);
}

it('plans no exercise for a red-flagged area, for any player and season', async () => {
  await fc.assert(
    fc.property(arbitraryPlanInput, fc.constantFrom(...BODY_AREAS), (input, area) => {
      const painReports = [createPainReport({ area, score: 0, redFlags: ['deformity'] })];
      return listUpcomingSessions(input, { painReports })
        .flatMap(({ slots }) => slots)
        .every(({ exerciseId }) => !getExercise(exerciseId).bodyAreas.includes(area));
    }),
    PARAMETERS,
  );
});

it('leaves no session to start during a head-injury case, for any player and season', async () => {
  await fc.assert(
    fc.property(arbitraryPlanInput, (input) =>
      listUpcomingSessions(input, { headInjuryEvents: createCaseEvents(1) }).every(
        ({ status }) => status === 'locked' || status === 'skipped',
      ),
    ),
    PARAMETERS,
  );
});

import { advanceTo } from '@test/factories/planning';
import {
  arbitraryMoves,
  arbitraryPlanInput,
  GENERATED_WEEK_COUNT,
} from '@test/factories/planningArbitraries';
import { TODAY } from '@test/factories/records';
import * as fc from 'fast-check';

import { addDays, calculateAge, countDaysBetween, getWeekday, isInRange } from '@/domain/calendar';
import { getExercise } from '@/domain/programme/catalogue';
import type { CalendarDate } from '@/types/records';

import { planWeek } from './planWeek';
import type { PlanInput, PlannedSession, WeekPlan } from './types';

const PARAMETERS = { seed: 80, numRuns: 150 };

const inputWithMoves = fc
  .tuple(arbitraryPlanInput, arbitraryMoves)
  .map(([input, decisions]) => ({ ...input, decisions }));

function planWeeks(input: PlanInput): WeekPlan[] {
  return Array.from({ length: GENERATED_WEEK_COUNT }, (_, index) =>
    planWeek(input, addDays(TODAY, index * 7)),
  );
}

function listSessions(input: PlanInput): PlannedSession[] {
  return planWeeks(input).flatMap((week) => week.sessions);
}

/** Returns `date` relative to each match: 1 is the day after. */
function listMatchOffsets(input: PlanInput, date: CalendarDate): number[] {
  return input.matches.map((match) => countDaysBetween(match.date, date));
}

function isRecoveryOnly(input: PlanInput, date: CalendarDate): boolean {
  const lastOffset = input.profile.over35 ? 2 : 1;
  return listMatchOffsets(input, date).some((offset) => offset >= -1 && offset <= lastOffset);
}

async function assertForAll(
  inputs: fc.Arbitrary<PlanInput>,
  check: (input: PlanInput) => void,
): Promise<void> {
  await fc.assert(fc.property(inputs, check), PARAMETERS);
}

describe('for any season, profile, fixtures and moves by hand', () => {
  test('no session falls on a match day', () =>
    assertForAll(inputWithMoves, (input) => {
      expect(
        listSessions(input).filter(({ date }) => listMatchOffsets(input, date).includes(0)),
      ).toEqual([]);
    }));

  test('only recovery falls next to a match', () =>
    assertForAll(inputWithMoves, (input) => {
      expect(
        listSessions(input).filter(
          ({ date, type }) => type !== 'recovery' && isRecoveryOnly(input, date),
        ),
      ).toEqual([]);
    }));

  test('no day has two sessions', () =>
    assertForAll(inputWithMoves, (input) => {
      const dates = listSessions(input).map(({ date }) => date);
      expect([...new Set(dates)]).toEqual(dates);
    }));

  test('strength never follows strength, across weeks too', () =>
    assertForAll(inputWithMoves, (input) => {
      const dates = listSessions(input)
        .filter(({ type }) => type === 'strength')
        .map(({ date }) => date);
      expect(dates.filter((date) => dates.includes(addDays(date, 1)))).toEqual([]);
    }));

  test('every club night from pre-season to the last day is shown', () =>
    assertForAll(inputWithMoves, (input) => {
      for (const { season, days } of planWeeks(input)) {
        const term = { start: season.preseasonStart, end: season.seasonEnd };
        const expectedNights = days.map(({ date }) =>
          season.trainingNights.find(
            ({ weekday }) => weekday === getWeekday(date) && isInRange(date, term),
          ),
        );
        expect(days.map((day) => day.clubNight ?? undefined)).toEqual(expectedNights);
      }
    }));

  test('a session on a club night is in the morning', () =>
    assertForAll(inputWithMoves, (input) => {
      const clubDays = planWeeks(input).flatMap(({ days }) => days.filter((day) => day.clubNight));
      expect(clubDays.flatMap((day) => day.sessions).filter(({ isMorning }) => !isMorning)).toEqual(
        [],
      );
    }));

  test('every session holds all five protected categories', () =>
    assertForAll(inputWithMoves, (input) => {
      for (const { slots } of listSessions(input)) {
        expect(slots.map((slot) => slot.protectedCategory)).toEqual(
          expect.arrayContaining(['neck', 'shoulder', 'scrum', 'hamstring', 'trunk']),
        );
      }
    }));

  test("every session fits the player's minutes", () =>
    assertForAll(inputWithMoves, (input) => {
      expect(
        listSessions(input).filter(({ minutes }) => minutes > input.profile.sessionMinutes),
      ).toEqual([]);
    }));

  test('a home player gets only home exercises', () =>
    assertForAll(inputWithMoves, (input) => {
      const homeInput: PlanInput = { ...input, profile: { ...input.profile, equipment: 'home' } };
      const slots = listSessions(homeInput).flatMap((session) => session.slots);
      expect(
        slots.filter(({ exerciseId }) => !getExercise(exerciseId).locations.includes('home')),
      ).toEqual([]);
    }));

  test('the same input gives the same plan', () =>
    assertForAll(inputWithMoves, (input) => {
      expect(planWeek({ ...input, decisions: [...input.decisions].reverse() }, TODAY)).toEqual(
        planWeek(input, TODAY),
      );
    }));
});

describe('for any season, profile and fixtures', () => {
  test('no session falls on an unavailable weekday', () =>
    assertForAll(arbitraryPlanInput, (input) => {
      for (const { season, sessions } of planWeeks(input)) {
        expect(
          sessions.filter(({ weekday }) => season.unavailableWeekdays.includes(weekday)),
        ).toEqual([]);
      }
    }));

  test('every week with a legal day has a strength session', () =>
    assertForAll(arbitraryPlanInput, (input) => {
      const strengthDates = listSessions(input)
        .filter(({ type }) => type === 'strength')
        .map(({ date }) => date);
      for (const { season, days } of planWeeks(input)) {
        const hasLegalDay = days.some(
          ({ date, weekday }) =>
            !isRecoveryOnly(input, date) &&
            !season.unavailableWeekdays.includes(weekday) &&
            !strengthDates.includes(addDays(date, -1)),
        );
        expect(days.some(({ date }) => strengthDates.includes(date))).toBe(hasLegalDay);
      }
    }));

  test('only the one strength session takes a protected rest day', () =>
    assertForAll(arbitraryPlanInput, (input) => {
      for (const { days, weekStart } of planWeeks(input)) {
        const freeDays = days.filter((day) => day.matches.length === 0 && !day.clubNight);
        const restDayCount = freeDays.filter((day) => day.sessions.length === 0).length;
        const hasOtherSession = freeDays.some((day) =>
          day.sessions.some(({ key }) => !key.endsWith(':strength:0')),
        );
        const minimum = calculateAge(input.dateOfBirth, weekStart) < 18 ? 2 : 1;
        if (hasOtherSession) expect(restDayCount).toBeGreaterThanOrEqual(minimum);
      }
    }));

  test('speed never follows strength', () =>
    assertForAll(arbitraryPlanInput, (input) => {
      const sessions = listSessions(input);
      const daysAfterStrength = sessions
        .filter(({ type }) => type === 'strength')
        .map(({ date }) => addDays(date, 1));
      expect(
        sessions.filter(({ type, date }) => type === 'speed' && daysAfterStrength.includes(date)),
      ).toEqual([]);
    }));

  test('the passing of days alone moves no session', () =>
    assertForAll(arbitraryPlanInput, (input) => {
      const listDates = (week: WeekPlan) => week.sessions.map(({ key, date }) => [key, date]);
      const expectedDates = listDates(planWeek(input, TODAY));
      for (const dayCount of [1, 2, 3, 4, 5, 6, 7]) {
        expect(listDates(planWeek(advanceTo(input, addDays(TODAY, dayCount)), TODAY))).toEqual(
          expectedDates,
        );
      }
    }));
});

import { addDays } from '@/domain/calendar';
import { buildSession } from '@/domain/programme/buildSession';
import type { Phase } from '@/domain/programme/types';
import { suggestSetValues } from '@/domain/session/setEntry';
import type { ExerciseSlot, OneRm, SetLog, TrainingLocation } from '@/types/records';
import { createSessionRequest } from '@test/factories/programme';
import { createSetLog } from '@test/factories/records';
import {
  createLoadContext,
  createOneRm,
  createTraining,
  type Training,
} from '@test/factories/training';

import { applyLoadTargets } from './applyLoadTargets';
import { needsSearchSet } from './firstLoad';

const PRESEASON_START = '2026-07-06';
/** The player trains once a week, except in the break. */
const WEEK_PHASES = (
  [
    ['earlyPreseason', 4],
    ['laterPreseason', 3],
    ['finalPreseason', 2],
    ['firstHalf', 15],
    ['break', 3],
    ['thirdQuarter', 8],
    ['lastQuarter', 7],
  ] satisfies [Phase, number][]
).flatMap(([phase, weekCount]) => Array<Phase>(weekCount).fill(phase));

interface Lifter {
  equipment: TrainingLocation;
  oneRms: OneRm[];
  /** Returns how many reps the lifter could do with `kg` in week `weekIndex`. */
  calculateMaxReps(kg: number, weekIndex: number): number;
}

/** A squatter whose true maximum grows by `seasonGain` over the season. */
function createSquatter(maxKg: number, seasonGain: number, oneRms: OneRm[]): Lifter {
  return {
    equipment: 'gym',
    oneRms,
    calculateMaxReps: (kg, weekIndex) =>
      30 * ((maxKg * (1 + (seasonGain * weekIndex) / WEEK_PHASES.length)) / kg - 1),
  };
}

/** Each set costs half a rep of the next, and the effort reported is the true one. */
function performSets(slot: ExerciseSlot, lifter: Lifter, weekIndex: number): SetLog[] {
  const sets: SetLog[] = [];
  let targetSets = slot.targetSets;
  for (let index = 0; index < targetSets; index += 1) {
    const { kg, reps: targetReps } = suggestSetValues(slot, 'strengthA', sets.at(-1) ?? null);
    const maxReps = Math.floor(lifter.calculateMaxReps(kg ?? 0, weekIndex) - index / 2);
    const reps = Math.max(0, Math.min(targetReps ?? 0, maxReps));
    const set = createSetLog({
      setNumber: index + 1,
      kg,
      reps,
      rpe: Math.max(5, 10 - (maxReps - reps)),
    });
    if (needsSearchSet({ ...slot, targetSets }, set)) targetSets += 1;
    sets.push(set);
  }
  return sets;
}

/** Returns the last set of the main lift in each week trained, with whether the week met its reps. */
function simulateSeason(lifter: Lifter) {
  const trainings: Training[] = [];
  return WEEK_PHASES.flatMap((phase, weekIndex) => {
    if (phase === 'break') return [];
    const date = addDays(PRESEASON_START, weekIndex * 7);
    const { slots } = buildSession(createSessionRequest({ phase, equipment: lifter.equipment }));
    const context = createLoadContext(trainings, { today: date, oneRms: lifter.oneRms });
    const [slot] = applyLoadTargets(slots.slice(0, 1), context);
    if (!slot) throw new Error(`The session of ${date} has no slot.`);

    const sets = performSets(slot, lifter, weekIndex).map(({ kg, reps, rpe }) => ({
      kg: kg ?? 0,
      reps: reps ?? 0,
      rpe: rpe ?? 0,
    }));
    trainings.push(createTraining({ date, slot, sets }));
    return sets
      .slice(-1)
      .map((set) => ({ ...set, hasMissedReps: set.reps < (slot.targetReps ?? 0) }));
  });
}

const createEntry = (kg: number) => [createOneRm({ kg, recordedAt: '2026-07-01T12:00:00Z' })];

describe.each([
  { maxKg: 40, seasonGain: 0.5, oneRms: createEntry(40), minKg: 25 },
  { maxKg: 180, seasonGain: 0.05, oneRms: createEntry(180), minKg: 120 },
])('a $maxKg kg squatter', ({ maxKg, seasonGain, oneRms, minKg }) => {
  const weeks = simulateSeason(createSquatter(maxKg, seasonGain, oneRms));

  test('never misses a rep', () => {
    expect(weeks.filter((week) => week.hasMissedReps)).toEqual([]);
  });

  test('always has a load that plates can make', () => {
    expect(weeks.filter(({ kg }) => kg % 2.5 !== 0)).toEqual([]);
  });

  test(`never lifts less than ${minKg} kg`, () => {
    expect(Math.min(...weeks.map(({ kg }) => kg))).toBeGreaterThanOrEqual(minKg);
  });

  test('works at RPE 7 to 9 in at least three weeks of four', () => {
    const productiveWeeks = weeks.filter(({ rpe }) => rpe >= 7 && rpe <= 9);

    expect(productiveWeeks.length / weeks.length).toBeGreaterThanOrEqual(0.75);
  });

  test('ends the season on triples at 80 to 90% of their true maximum', () => {
    const fraction = (weeks.at(-1)?.kg ?? 0) / (maxKg * (1 + seasonGain));

    expect(fraction).toBeGreaterThanOrEqual(0.8);
    expect(fraction).toBeLessThanOrEqual(0.9);
  });
});

describe('a backpack', () => {
  const weeks = simulateSeason({
    equipment: 'home',
    oneRms: [],
    calculateMaxReps: (kg, weekIndex) => 25 + weekIndex / 5 - kg / 2,
  });

  test('fills to 20 kg and no further', () => {
    expect(Math.max(...weeks.map(({ kg }) => kg))).toBe(20);
  });

  test('never misses a rep', () => {
    expect(weeks.filter((week) => week.hasMissedReps)).toEqual([]);
  });

  test("ends the season with more than the programme's 12 reps", () => {
    expect(weeks.at(-1)?.reps).toBeGreaterThan(12);
  });
});

test('a 180 kg squatter with no one-rep max reaches working loads by the fourth session', () => {
  const weeks = simulateSeason(createSquatter(180, 0.05, []));

  expect(weeks[3]?.kg).toBeGreaterThanOrEqual(120);
});

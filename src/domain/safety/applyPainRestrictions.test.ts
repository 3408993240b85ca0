import * as fc from 'fast-check';

import { EXERCISES, getExercise } from '@/domain/programme/catalogue';
import { createSlot } from '@test/factories/records';
import { createPainReport, createPainRestriction } from '@test/factories/safety';

import { applyPainRestrictions } from './applyPainRestrictions';
import { getPainRestrictions } from './pain';
import { BODY_AREAS } from './redFlags';

const CONTEXT = { equipment: 'gym' as const, age: 25, overrides: [] };
const SQUAT = createSlot();
const BENCH = createSlot({ id: 'push', exerciseId: 'benchPress' });
const NECK = createSlot({
  id: 'neck',
  exerciseId: 'bandNeckIsometric',
  block: 'protected',
  protectedCategory: 'neck',
});

it('leaves slots that load no painful area', () => {
  expect(applyPainRestrictions([BENCH], [createPainRestriction()], CONTEXT)).toEqual({
    slots: [BENCH],
    reasons: [],
  });
});

it('swaps an exercise for one that spares the area, with a reason and no load', () => {
  const { slots } = applyPainRestrictions(
    [SQUAT],
    [createPainRestriction({ area: 'shoulder' })],
    CONTEXT,
  );
  expect(slots).toMatchObject([
    {
      id: 'main',
      exerciseId: 'tempoSquat',
      targetKg: null,
      reasons: [{ code: 'safety.painSwap', overrideKey: 'pain:pain' }],
    },
  ]);
});

it('removes an exercise whose every alternative loads the area', () => {
  const result = applyPainRestrictions([NECK], [createPainRestriction({ area: 'neck' })], CONTEXT);
  expect(result).toMatchObject({ slots: [], reasons: [{ code: 'safety.painNoAlternative' }] });
});

it('removes an exercise for severe pain, with an override', () => {
  const result = applyPainRestrictions(
    [SQUAT],
    [createPainRestriction({ score: 8, action: 'remove' })],
    CONTEXT,
  );
  expect(result).toMatchObject({
    slots: [],
    reasons: [{ code: 'safety.painRemoval', overrideKey: 'pain:pain' }],
  });
});

it('removes protected work for a red flag, with no override', () => {
  const restriction = createPainRestriction({ area: 'neck', action: 'remove', hasRedFlag: true });
  expect(applyPainRestrictions([NECK], [restriction], CONTEXT)).toMatchObject({
    slots: [],
    reasons: [{ code: 'safety.redFlagRemoval', overrideKey: null }],
  });
});

it('explains several removals by one restriction in one reason', () => {
  const restriction = createPainRestriction({ area: 'shoulder', action: 'remove' });
  expect(applyPainRestrictions([SQUAT, BENCH], [restriction], CONTEXT).reasons).toMatchObject([
    { values: { exerciseId: 'backSquat', count: 2, otherCount: 1 } },
  ]);
});

it('restores an exercise when its restriction is overridden', () => {
  const { slots } = applyPainRestrictions([SQUAT], [createPainRestriction()], {
    ...CONTEXT,
    overrides: ['pain:pain'],
  });
  expect(slots).toEqual([SQUAT]);
});

it('does not carry an override over to a later report', () => {
  const restriction = createPainRestriction({ reportId: 'later', action: 'remove' });
  const { slots } = applyPainRestrictions([SQUAT], [restriction], {
    ...CONTEXT,
    overrides: ['pain:pain'],
  });
  expect(slots).toEqual([]);
});

it('gives the red flag as the reason when two restrictions match', () => {
  const restrictions = [
    createPainRestriction(),
    createPainRestriction({ reportId: 'flagged', action: 'remove', hasRedFlag: true }),
  ];
  expect(applyPainRestrictions([SQUAT], restrictions, CONTEXT).reasons).toMatchObject([
    { code: 'safety.redFlagRemoval' },
  ]);
});

describe('over any slots, reports and overrides', () => {
  const PARAMETERS = { seed: 80, numRuns: 500 };
  const REPORT_IDS = ['first', 'second', 'third'];

  const reportArbitrary = fc.record({
    area: fc.constantFrom(...BODY_AREAS),
    score: fc.integer({ min: 0, max: 10 }),
    redFlags: fc.constantFrom<string[]>([], [], ['deformity'], ['coldLimb']),
  });

  const scenarioArbitrary = fc
    .record({
      exercises: fc.subarray(EXERCISES),
      answers: fc.array(reportArbitrary, { minLength: 1, maxLength: REPORT_IDS.length }),
      equipment: fc.constantFrom('gym', 'home'),
      age: fc.constantFrom(14, 25),
      overrides: fc.subarray(REPORT_IDS.map((id) => `pain:${id}`)),
    })
    .map(({ exercises, answers, ...context }) => {
      const reports = answers.map((fields, index) =>
        createPainReport({ ...fields, id: REPORT_IDS[index] }),
      );
      const restrictions = getPainRestrictions(reports);
      const originalSlots = exercises.map(({ id }) => createSlot({ id, exerciseId: id }));
      return {
        reports,
        restrictions,
        context,
        ...applyPainRestrictions(originalSlots, restrictions, context),
      };
    });

  it('prescribes no exercise for a red-flagged area', async () => {
    await fc.assert(
      fc.property(scenarioArbitrary, ({ reports, slots }) => {
        const flaggedAreas = reports
          .filter(({ redFlags }) => redFlags.length > 0)
          .map(({ area }) => area);
        const loadedAreas = slots.flatMap(({ exerciseId }) => getExercise(exerciseId).bodyAreas);
        expect(loadedAreas.filter((area) => flaggedAreas.includes(area))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('prescribes no exercise twice', async () => {
    await fc.assert(
      fc.property(
        scenarioArbitrary,
        ({ slots }) => new Set(slots.map(({ exerciseId }) => exerciseId)).size === slots.length,
      ),
      PARAMETERS,
    );
  });

  it('swaps a timed hold only for another', async () => {
    await fc.assert(
      fc.property(scenarioArbitrary, ({ slots }) =>
        slots
          .filter(({ id }) => getExercise(id).measure === 'seconds')
          .every(({ exerciseId }) => getExercise(exerciseId).measure === 'seconds'),
      ),
      PARAMETERS,
    );
  });

  it('changes nothing when applied again', async () => {
    await fc.assert(
      fc.property(scenarioArbitrary, ({ slots, restrictions, context }) => {
        expect(applyPainRestrictions(slots, restrictions, context)).toEqual({ slots, reasons: [] });
      }),
      PARAMETERS,
    );
  });
});

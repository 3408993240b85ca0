import * as fc from 'fast-check';

import {
  createLoadContext,
  createLoadedSlot,
  createOneRm,
  createTraining,
  repeatSet,
} from '@test/factories/training';

describe('the effort rule', () => {
  test('raises the squat target by 5 kg after three sets at RPE 7', () => {
    const slot = createLoadedSlot(createLoadContext([createTraining()]));

    expect(slot.targetKg).toBe(105);
    expect(slot.reasons).toEqual([
      {
        code: 'progression.easy',
        ruleId: 'progression.effort',
        values: { lastKg: 100, increaseKg: 5 },
        overrideKey: 'load:backSquat',
      },
    ]);
  });

  test('raises an upper-body lift by 2.5 kg', () => {
    const bench = { exerciseId: 'benchPress', targetKg: 80 };

    expect(
      createLoadedSlot(createLoadContext([createTraining({ slot: bench })]), bench).targetKg,
    ).toBe(82.5);
  });

  test.each([
    ['holds at RPE 8', repeatSet(3, { rpe: 8 }), 100],
    ['holds when only the worst set is RPE 9', [{ rpe: 6 }, { rpe: 9 }, { rpe: 7 }], 100],
    ['cuts 5% at RPE 10', [{}, {}, { rpe: 10 }], 95],
    ['cuts 5% for missed reps', [{}, {}, { reps: 4 }], 95],
    ['counts 100 kg × 0 as missed reps', [{}, {}, { reps: 0 }], 95],
    ['rounds 102.5 kg less 5% to 97.5 kg', repeatSet(3, { kg: 102.5, rpe: 10 }), 97.5],
    ['follows the 90 kg lifted, not the 100 kg target', repeatSet(3, { kg: 90 }), 95],
    ['follows the top set of a session that worked up', [{ kg: 40 }, { kg: 60 }, { kg: 80 }], 85],
    [
      'restarts from the load that worked after a failure',
      [{ reps: 1 }, { kg: 80 }, { kg: 80 }],
      80,
    ],
    ['holds when a set was skipped', [{}, {}, { skipped: true, rpe: null }], 100],
    ['limits an increase to 10% of the load', repeatSet(3, { kg: 40 }), 42.5],
    ['increases by one step where 10% is less', repeatSet(3, { kg: 20 }), 22.5],
    ['decreases by one step where 5% is less', repeatSet(3, { kg: 22.5, rpe: 10 }), 20],
    ['never goes below the empty bar', repeatSet(3, { kg: 20, rpe: 10 }), 20],
    ['leaves a 15 kg training bar at 15 kg', repeatSet(3, { kg: 15, rpe: 10 }), 15],
    ['rounds a load between steps before increasing it', repeatSet(3, { kg: 65.5 }), 70],
  ])('%s', (_title, sets, expectedKg) => {
    expect(createLoadedSlot(createLoadContext([createTraining({ sets })])).targetKg).toBe(
      expectedKg,
    );
  });

  test('cuts 5% after a set above the RPE cap', () => {
    const training = createTraining({ slot: { rpeCap: 8 }, sets: [{}, {}, { rpe: 9 }] });

    expect(createLoadedSlot(createLoadContext([training]))).toMatchObject({
      targetKg: 95,
      reasons: [{ code: 'progression.overCap' }],
    });
  });

  test('moves a dumbbell over 10 kg in 2 kg steps', () => {
    const curl = { exerciseId: 'dumbbellCurl', targetKg: 12 };

    expect(
      createLoadedSlot(createLoadContext([createTraining({ slot: curl })]), curl).targetKg,
    ).toBe(14);
  });

  test('names the increase from a 22.7 kg dumbbell without floating-point error', () => {
    const curl = { exerciseId: 'dumbbellCurl', targetKg: 22.7 };

    const slot = createLoadedSlot(createLoadContext([createTraining({ slot: curl })]), curl);

    expect(slot.reasons[0]?.values.increaseKg).toBe(1.3);
  });

  test('keeps the last load when the change is overridden', () => {
    const context = createLoadContext([createTraining()], { overrides: ['load:backSquat'] });

    expect(createLoadedSlot(context).targetKg).toBe(100);
  });

  test('ignores the override of another lift', () => {
    const context = createLoadContext([createTraining()], { overrides: ['load:benchPress'] });

    expect(createLoadedSlot(context).targetKg).toBe(105);
  });

  test('always gives a loadable target within 10% or one step of a loadable result', async () => {
    const result = fc.record({
      stepCount: fc.integer({ min: 8, max: 160 }),
      rpe: fc.integer({ min: 1, max: 10 }),
      reps: fc.integer({ min: 0, max: 8 }),
    });
    const property = fc.property(result, ({ stepCount, rpe, reps }) => {
      const kg = stepCount * 2.5;
      const training = createTraining({ sets: repeatSet(3, { kg, rpe, reps }) });

      const targetKg = createLoadedSlot(createLoadContext([training])).targetKg ?? NaN;

      expect(targetKg % 2.5).toBe(0);
      expect(targetKg).toBeGreaterThanOrEqual(20);
      expect(Math.abs(targetKg - kg)).toBeLessThanOrEqual(Math.max(2.5, kg * 0.1));
    });
    await fc.assert(property, { seed: 80 });
  });
});

describe('a layoff', () => {
  test('cuts 10% after 28 days without the lift', () => {
    const slot = createLoadedSlot(createLoadContext([createTraining({ date: '2026-09-14' })]));

    expect(slot).toMatchObject({ targetKg: 90, reasons: [{ code: 'progression.layoff' }] });
  });

  test('cuts from the strength load when the last session was a power one', () => {
    const context = createLoadContext([
      createTraining({ date: '2026-08-31' }),
      createTraining({ date: '2026-09-03', template: 'power', slot: { targetKg: 50 } }),
    ]);

    expect(createLoadedSlot(context).targetKg).toBe(90);
  });

  test('does not cut again a load that was already cut for a layoff', () => {
    const earlier = createTraining({ date: '2026-08-03' });
    const slot = createLoadedSlot(createLoadContext([earlier], { today: '2026-09-07' }));
    const comeback = createTraining({ date: '2026-09-07', slot });

    expect(createLoadedSlot(createLoadContext([earlier, comeback])).targetKg).toBe(90);
  });

  test('does not apply to a lift that a light session has kept up', () => {
    const context = createLoadContext([
      createTraining({ date: '2026-08-31', sets: repeatSet(3, { rpe: 8 }) }),
      createTraining({ template: 'lightCombined', slot: { targetKg: 80, targetReps: 3 } }),
    ]);

    expect(createLoadedSlot(context).targetKg).toBe(100);
  });

  test('does not apply after 27 days', () => {
    expect(
      createLoadedSlot(createLoadContext([createTraining({ date: '2026-09-15' })])).targetKg,
    ).toBe(105);
  });

  test('also cuts the first load of a new rep scheme', () => {
    const context = createLoadContext([createTraining({ date: '2026-08-03' })]);

    expect(createLoadedSlot(context, { targetReps: 8, percentOneRm: 68 }).targetKg).toBe(72.5);
  });
});

describe('light and power sessions', () => {
  const fastSquat = { targetReps: 3, percentOneRm: 50, targetKg: 57.5 };

  test.each(['lightCombined', 'power'] as const)(
    '%s does not change a strength load',
    (template) => {
      const later = createTraining({
        date: '2026-10-08',
        template,
        sets: repeatSet(3, { kg: 60, rpe: 10 }),
      });

      expect(createLoadedSlot(createLoadContext([createTraining(), later])).targetKg).toBe(105);
    },
  );

  test('an easy fast lift stays at its percentage of the 1RM', () => {
    const power = createTraining({ date: '2026-10-08', template: 'power', slot: fastSquat });
    const context = createLoadContext([createTraining(), power], { template: 'power' });

    expect(createLoadedSlot(context, fastSquat).targetKg).toBe(57.5);
  });

  test('a run of light sessions still progresses an accessory', () => {
    const row = { exerciseId: 'barbellRow', percentOneRm: null, targetKg: 60 };
    const light = createTraining({ template: 'lightCombined', slot: row });

    expect(
      createLoadedSlot(createLoadContext([light], { template: 'lightCombined' }), row).targetKg,
    ).toBe(62.5);
  });

  test('recovery work has no load', () => {
    const context = createLoadContext([createTraining()], { template: 'recovery' });

    expect(createLoadedSlot(context).targetKg).toBeNull();
  });
});

describe('during a ramp', () => {
  const isRamping = true;

  test('a load still falls after a failure', () => {
    const training = createTraining({ sets: repeatSet(3, { rpe: 10 }) });

    expect(createLoadedSlot(createLoadContext([training], { isRamping })).targetKg).toBe(95);
  });

  test('a new rep scheme starts no higher than the load last lifted', () => {
    const context = createLoadContext([createTraining()], {
      isRamping,
      oneRms: [createOneRm({ kg: 180, recordedAt: '2026-10-10T12:00:00Z' })],
    });

    expect(createLoadedSlot(context, { targetReps: 3 }).targetKg).toBe(100);
  });

  test('a backpack is held', () => {
    const backpackSquat = { exerciseId: 'backpackSquat', targetKg: 12 };
    const context = createLoadContext([createTraining({ slot: backpackSquat })], { isRamping });

    expect(createLoadedSlot(context, backpackSquat).targetKg).toBe(12);
  });
});

describe('a dumbbell', () => {
  test.each([
    { lastKg: 4, rpe: 7, expectedKg: 5 },
    { lastKg: 9, rpe: 7, expectedKg: 10 },
    { lastKg: 10, rpe: 7, expectedKg: 12 },
    { lastKg: 12, rpe: 10, expectedKg: 10 },
    { lastKg: 10, rpe: 10, expectedKg: 9 },
    { lastKg: 5, rpe: 10, expectedKg: 4 },
  ])('goes from $lastKg kg at RPE $rpe to $expectedKg kg', ({ lastKg, rpe, expectedKg }) => {
    const curl = { exerciseId: 'dumbbellCurl', targetKg: lastKg };
    const training = createTraining({ slot: curl, sets: repeatSet(3, { rpe }) });

    expect(createLoadedSlot(createLoadContext([training]), curl).targetKg).toBe(expectedKg);
  });
});

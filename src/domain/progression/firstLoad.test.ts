import {
  createLoadContext,
  createLoadedSlot,
  createOneRm,
  createTraining,
  repeatSet,
} from '@test/factories/training';

describe('a first load', () => {
  test('is the percentage of the entered 1RM', () => {
    expect(createLoadedSlot(createLoadContext([], { oneRms: [createOneRm()] })).targetKg).toBe(120);
  });

  test('leaves three reps in reserve where the slot has no percentage', () => {
    const context = createLoadContext([], { oneRms: [createOneRm()] });

    expect(createLoadedSlot(context, { targetReps: 8, percentOneRm: null }).targetKg).toBe(110);
  });

  test('is left to the player, with guidance, where there is no 1RM', () => {
    expect(createLoadedSlot(createLoadContext())).toMatchObject({
      targetKg: null,
      reasons: [{ code: 'progression.findLoad' }],
    });
  });

  test('is still being found after a first session with no set at RPE 7', () => {
    const training = createTraining({
      slot: createLoadedSlot(createLoadContext()),
      sets: repeatSet(3, { kg: 60, rpe: 5 }),
    });

    expect(createLoadedSlot(createLoadContext([training]))).toMatchObject({
      targetKg: 65,
      reasons: [{ code: 'progression.keepFinding' }],
    });
  });

  test('goes up although a set added by the search was not done', () => {
    const slot = { ...createLoadedSlot(createLoadContext()), targetSets: 4 };
    const training = createTraining({ slot, sets: repeatSet(3, { kg: 100, rpe: 6 }) });

    expect(createLoadedSlot(createLoadContext([training])).targetKg).toBe(105);
  });

  test('of a fast lift is not worked up to RPE 7', () => {
    const slot = createLoadedSlot(createLoadContext([], { template: 'power' }), {
      percentOneRm: 50,
    });

    expect(slot.reasons).toMatchObject([{ code: 'progression.chooseFastLoad' }]);
  });

  test('gives way to the load last lifted', () => {
    const context = createLoadContext([createTraining()], { oneRms: [createOneRm({ kg: 200 })] });

    expect(createLoadedSlot(context).targetKg).toBe(105);
  });

  test('is seeded again in a new rep scheme', () => {
    const slot = createLoadedSlot(createLoadContext([createTraining()]), {
      targetReps: 8,
      percentOneRm: 68,
    });

    expect(slot).toMatchObject({ targetKg: 80, reasons: [{ code: 'progression.newScheme' }] });
  });

  test('for fewer reps is not below the load last lifted for more', () => {
    const slot = createLoadedSlot(createLoadContext([createTraining()]), {
      targetReps: 4,
      percentOneRm: 82,
    });

    expect(slot.targetKg).toBe(100);
  });

  test('is seeded again when a rep scheme returns after a phase of other work', () => {
    const context = createLoadContext([
      createTraining({ date: '2026-04-06', slot: { targetKg: 60 } }),
      createTraining({ slot: { targetKg: 120, targetReps: 3 } }),
    ]);

    expect(createLoadedSlot(context).targetKg).toBe(105);
  });

  test('of a jump squat is a percentage of the back squat, shared between two dumbbells', () => {
    const context = createLoadContext([], { oneRms: [createOneRm()], template: 'power' });

    const slot = createLoadedSlot(context, {
      exerciseId: 'loadedJumpSquat',
      targetReps: 3,
      percentOneRm: 25,
    });

    expect(slot.targetKg).toBe(18);
  });
});

import { createSlot } from '@test/factories/records';
import {
  createLoadContext,
  createLoadedSlot,
  createTraining,
  repeatSet,
} from '@test/factories/training';

import { clearLoadTargets } from './applyLoadTargets';

describe('reps and seconds', () => {
  const unloaded = { block: 'protected', targetKg: null, percentOneRm: null } as const;
  const nordic = {
    ...unloaded,
    exerciseId: 'nordicCurl',
    protectedCategory: 'hamstring',
    targetReps: 4,
  } as const;
  const neckHold = {
    ...unloaded,
    exerciseId: 'benchNeckHold',
    protectedCategory: 'neck',
    targetReps: null,
    targetSeconds: 20,
  } as const;

  test('an easy Nordic curl gains a rep and no load', () => {
    const slot = createLoadedSlot(createLoadContext([createTraining({ slot: nordic })]), nordic);

    expect(slot).toMatchObject({ targetReps: 5, targetKg: null });
  });

  test('a Nordic curl stops two reps above the programme', () => {
    const training = createTraining({ slot: { ...nordic, targetReps: 6 } });

    expect(createLoadedSlot(createLoadContext([training]), nordic).targetReps).toBe(6);
  });

  test('missed reps lower the target to what was done', () => {
    const training = createTraining({ slot: nordic, sets: [{}, {}, { reps: 2 }] });

    expect(createLoadedSlot(createLoadContext([training]), nordic).targetReps).toBe(2);
  });

  test('an easy neck hold gains five seconds', () => {
    const context = createLoadContext([createTraining({ slot: neckHold })]);

    expect(createLoadedSlot(context, neckHold).targetSeconds).toBe(25);
  });

  test('protected work in a power session stays submaximal', () => {
    const training = createTraining({ template: 'power', slot: neckHold });
    const context = createLoadContext([training], { template: 'power' });

    expect(createLoadedSlot(context, neckHold).targetSeconds).toBe(20);
  });

  test("an override restores the programme's dose", () => {
    const context = createLoadContext([createTraining({ slot: nordic })], {
      overrides: ['load:nordicCurl'],
    });

    expect(createLoadedSlot(context, nordic).targetReps).toBe(4);
  });

  test("clearing the targets restores the programme's slot", () => {
    const slot = createLoadedSlot(
      createLoadContext([createTraining({ slot: neckHold })]),
      neckHold,
    );

    expect(clearLoadTargets(slot)).toEqual(createSlot(neckHold));
  });
});

describe('a backpack', () => {
  const squat = { exerciseId: 'backpackSquat', targetReps: 12, percentOneRm: null };

  test.each([
    ['goes up 1 kg at a time', 25, 12, { targetKg: 13, targetReps: 12 }],
    ['gains reps at 20 kg', 25, 20, { targetKg: 20, targetReps: 13 }],
    ['gains reps at 10 kg under 18', 17, 10, { targetKg: 10, targetReps: 13 }],
    ['returns to 20 kg from more', 25, 30, { targetKg: 20, targetReps: 13 }],
  ])('%s', (_title, age, targetKg, expected) => {
    const training = createTraining({ slot: { ...squat, targetKg } });

    expect(createLoadedSlot(createLoadContext([training], { age }), squat)).toMatchObject(expected);
  });

  test.each([
    ['is still being found after a first session that ended light', 4, 'progression.keepFinding'],
    ['goes up by the kilogram once it is half full', 10, 'progression.easy'],
  ])('%s', (_title, kg, expectedCode) => {
    const slot = createLoadedSlot(createLoadContext(), squat);
    const training = createTraining({ slot, sets: repeatSet(3, { kg, rpe: 5 }) });

    expect(createLoadedSlot(createLoadContext([training]), squat).reasons[0]?.code).toBe(
      expectedCode,
    );
  });

  test('that was empty selects the sentence that says so', () => {
    const training = createTraining({ slot: { ...squat, targetKg: 0 } });

    expect(createLoadedSlot(createLoadContext([training]), squat).reasons[0]?.values.context).toBe(
      'empty',
    );
  });

  test('loses its extra reps before any load', () => {
    const training = createTraining({
      slot: { ...squat, targetKg: 20, targetReps: 16 },
      sets: repeatSet(3, { rpe: 10 }),
    });

    expect(createLoadedSlot(createLoadContext([training]), squat)).toMatchObject({
      targetKg: 20,
      targetReps: 15,
    });
  });
});

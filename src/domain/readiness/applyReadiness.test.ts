import { createCheckIn, createSlot } from '@test/factories/records';

import { applyReadiness } from './applyReadiness';

const amberCheckIn = createCheckIn({ colour: 'amber', lowSignals: ['sleep', 'mood'] });

test('amber cuts one set at the same load', () => {
  const { slots } = applyReadiness([createSlot({ targetSets: 3, targetKg: 100 })], amberCheckIn);

  expect(slots).toMatchObject([{ targetSets: 2, targetKg: 100 }]);
});

test('amber leaves a protected slot whole', () => {
  const { slots } = applyReadiness(
    [createSlot(), createSlot({ protectedCategory: 'neck' })],
    amberCheckIn,
  );

  expect(slots.map(({ targetSets }) => targetSets)).toEqual([2, 3]);
});

test('amber keeps the only set of a slot', () => {
  const { slots } = applyReadiness([createSlot(), createSlot({ targetSets: 1 })], amberCheckIn);

  expect(slots.map(({ targetSets }) => targetSets)).toEqual([2, 1]);
});

test('amber gives an overridable reason that names the lowest signal', () => {
  expect(applyReadiness([createSlot()], amberCheckIn).reasons).toMatchObject([
    { code: 'readiness.amber', values: { context: 'sleep' }, overrideKey: 'readiness' },
  ]);
});

test('amber gives no reason when it has nothing to cut', () => {
  expect(applyReadiness([createSlot({ targetSets: 1 })], amberCheckIn).reasons).toEqual([]);
});

test('red adds its reason and leaves the sets alone', () => {
  expect(applyReadiness([createSlot()], createCheckIn({ colour: 'red' }))).toMatchObject({
    slots: [{ targetSets: 3 }],
    reasons: [{ code: 'readiness.red' }],
  });
});

test.each([
  ['no check-in', null],
  ['a green check-in', createCheckIn()],
  ['an overridden check-in', { ...amberCheckIn, overridden: true }],
])('%s changes nothing', (_, checkIn) => {
  const slots = [createSlot()];

  expect(applyReadiness(slots, checkIn)).toEqual({ slots, reasons: [] });
});

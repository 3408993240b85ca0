import { createSlot } from '@test/factories/records';

import { applyExerciseSwaps, createExerciseSwap } from './applyExerciseSwaps';

const swaps = [{ id: 'backSquat', replacementId: 'frontSquat' }];

test('replaces a swapped exercise', () => {
  expect(applyExerciseSwaps([createSlot()], swaps, 'gym')).toMatchObject([
    { id: 'main', exerciseId: 'frontSquat' },
  ]);
});

test('does not put an exercise in a session twice', () => {
  const slots = [createSlot(), createSlot({ id: 'second', exerciseId: 'frontSquat' })];

  expect(applyExerciseSwaps(slots, swaps, 'gym')).toEqual(slots);
});

test('does not bring gym equipment into a home session', () => {
  const slots = [createSlot({ exerciseId: 'tempoSquat' })];
  const homeSwaps = [{ id: 'tempoSquat', replacementId: 'frontSquat' }];

  expect(applyExerciseSwaps(slots, homeSwaps, 'home')).toEqual(slots);
});

test('ignores a replacement that is not in the catalogue', () => {
  const unknownSwaps = [{ id: 'backSquat', replacementId: 'unknownLift' }];

  expect(applyExerciseSwaps([createSlot()], unknownSwaps, 'gym')).toEqual([createSlot()]);
});

test('a second swap replaces the original exercise, not its replacement', () => {
  expect(createExerciseSwap(swaps, 'frontSquat', 'gobletSquat')).toEqual({
    id: 'backSquat',
    replacementId: 'gobletSquat',
  });
});

import { createSetLog, createSlot } from '@test/factories/records';

import {
  formatBodyAreas,
  formatSetResult,
  formatSlotSummary,
  formatSlotTarget,
  getExerciseName,
} from './exerciseText';

const UNLOADED = { targetKg: null, targetReps: null };

test.each([
  [{}, '3 × 5'],
  [{ ...UNLOADED, exerciseId: 'sidePlank', targetSeconds: 30 }, '3 × 30 s each side'],
  [{ ...UNLOADED, exerciseId: 'flyingSprint', targetMetres: 20 }, '3 × 20 m'],
  [{ ...UNLOADED, exerciseId: 'bikeIntervals', targetSeconds: 480 }, '3 × 8 min'],
  [{ ...UNLOADED, exerciseId: 'easyBike', targetSets: 1, targetSeconds: 900 }, '15 min'],
])('formats the target of %j as %s', (slot, expected) => {
  expect(formatSlotTarget(createSlot(slot))).toBe(expected);
});

test('a summary adds the load', () => {
  expect(formatSlotSummary(createSlot({ targetKg: 82.5 }))).toBe('3 × 5 · 82.5 kg');
});

test.each([
  [{}, '100 kg × 5'],
  [{ reps: 0 }, '100 kg × 0'],
  [{ kg: 0 }, '5 reps'],
  [{ kg: null, reps: null, seconds: 20 }, '20 s'],
  [{ kg: 24, reps: null, metres: 30 }, '24 kg × 30 m'],
])('formats the result of %j as %s', (set, expected) => {
  expect(formatSetResult(createSetLog(set))).toBe(expected);
});

test('gives a general name to an exercise from a newer version', () => {
  expect(getExerciseName('tyreFlip')).toBe('Exercise');
});

test('capitalises only the first of several body areas', () => {
  expect(formatBodyAreas(['knee', 'lowerBack'])).toBe('Knee, lower back');
});

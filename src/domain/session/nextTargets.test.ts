import { createLoadContext, createTraining } from '@test/factories/training';

import { findNextTargets } from './nextTargets';

test('gives each lift its next load and the reason', () => {
  const training = createTraining();

  expect(findNextTargets(training.session, createLoadContext([training]))).toMatchObject([
    { exerciseId: 'backSquat', targetKg: 105, reasons: [{ code: 'progression.easy' }] },
  ]);
});

test('leaves out a lift that has been trained since', () => {
  const earlier = createTraining({ date: '2026-09-28' });

  expect(findNextTargets(earlier.session, createLoadContext([earlier, createTraining()]))).toEqual(
    [],
  );
});

test('leaves out work that does not progress by load', () => {
  const training = createTraining({ slot: { exerciseId: 'nordicCurl', targetKg: null } });

  expect(findNextTargets(training.session, createLoadContext([training]))).toEqual([]);
});

import { applyLoadTargets } from '@/domain/progression/applyLoadTargets';
import type { LoadContext } from '@/domain/progression/types';
import { createSlot } from '@test/factories/records';
import { createLoadContext, createTraining } from '@test/factories/training';

import { findNextTargets, overrideNextTarget } from './nextTargets';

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

describe('an override in the summary', () => {
  function planNextLoad(overrideKey: string, options: Partial<LoadContext> = {}) {
    const { session, sets } = createTraining();
    const training = { session: overrideNextTarget(session, 'main', overrideKey), sets };
    return applyLoadTargets([createSlot()], createLoadContext([training], options))[0]?.targetKg;
  }

  test("keeps the next session's load", () => {
    expect(planNextLoad('load:backSquat')).toBe(100);
  });

  test('releases a load that a ramp holds', () => {
    expect(planNextLoad('loadHold:backSquat', { isRamping: true })).toBe(105);
  });

  test('does not prevent the cut after 28 days', () => {
    expect(planNextLoad('load:backSquat', { today: '2026-11-02' })).toBe(90);
  });
});

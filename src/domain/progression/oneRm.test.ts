import { createLoadContext, createOneRm, createTraining } from '@test/factories/training';

import { estimateOneRm, findCurrentOneRm } from './oneRm';

describe('estimateOneRm', () => {
  test.each([
    ['90 kg × 5 gives 105 kg', { kg: 90, reps: 5 }, 105],
    ['90 kg × 10 gives 120 kg', { kg: 90, reps: 10 }, 120],
    ['a single equals its load', { kg: 140, reps: 1 }, 140],
    ['11 reps give none', { kg: 90, reps: 11 }, null],
    ['0 kg × 5 gives none', { kg: 0, reps: 5 }, null],
    ['a timed hold gives none', { kg: null, reps: null }, null],
    ['100 kg × 0 gives none', { kg: 100, reps: 0 }, null],
  ])('%s', (_title, set, expectedKg) => {
    expect(estimateOneRm(set)).toBe(expectedKg);
  });
});

describe('findCurrentOneRm', () => {
  const createSquats = (date: string, targetKg: number) =>
    createTraining({ date, slot: { targetKg } });

  test('is the highest estimate of the last 12 weeks', () => {
    const context = createLoadContext([
      createSquats('2026-07-13', 150),
      createSquats('2026-07-20', 120),
      createSquats('2026-10-05', 90),
    ]);

    expect(findCurrentOneRm('backSquat', context)).toEqual({
      kg: 140,
      date: '2026-07-20',
      source: 'logged',
    });
  });

  test('is the last known estimate after 12 weeks without one', () => {
    const context = createLoadContext([
      createSquats('2026-03-02', 150),
      createSquats('2026-04-06', 90),
    ]);

    expect(findCurrentOneRm('backSquat', context)?.kg).toBe(105);
  });

  test('ignores light sessions', () => {
    const context = createLoadContext([createTraining({ template: 'lightCombined' })]);

    expect(findCurrentOneRm('backSquat', context)).toBeNull();
  });

  test('lets an entered estimate replace higher estimates before it', () => {
    const oneRms = [createOneRm({ kg: 100 })];
    const context = createLoadContext([createSquats('2026-09-28', 120)], { oneRms });

    expect(findCurrentOneRm('backSquat', context)?.kg).toBe(100);
  });

  test('lets later sets raise an entered estimate', () => {
    const oneRms = [createOneRm({ kg: 100 })];
    const context = createLoadContext([createSquats('2026-10-05', 120)], { oneRms });

    expect(findCurrentOneRm('backSquat', context)?.kg).toBe(140);
  });

  test('keeps a tested figure whatever is logged later', () => {
    const context = createLoadContext([createSquats('2026-10-05', 120)], {
      oneRms: [createOneRm({ kg: 100, source: 'tested' })],
      oneRmMode: 'tested',
    });

    expect(findCurrentOneRm('backSquat', context)?.kg).toBe(100);
  });

  test('has no tested mode under 18', () => {
    const context = createLoadContext([createSquats('2026-10-05', 120)], {
      oneRms: [createOneRm({ kg: 100, source: 'tested' })],
      oneRmMode: 'tested',
      age: 17,
    });

    expect(findCurrentOneRm('backSquat', context)?.kg).toBe(140);
  });
});

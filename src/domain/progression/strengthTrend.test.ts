import { createLoadContext, createOneRm, createTraining } from '@test/factories/training';

import { buildOneRmSeries, compareWithSeasonStart } from './strengthTrend';
import type { LoadContext } from './types';

const createSquats = (date: string, targetKg: number) =>
  createTraining({ date, slot: { targetKg } });

function compareSquats(context: LoadContext) {
  const [series] = buildOneRmSeries(context.history);
  return series && compareWithSeasonStart(series, '2026-09-05', context);
}

test('has no series without history', () => {
  expect(buildOneRmSeries(createLoadContext().history)).toEqual([]);
});

test('merges entered figures and estimates in date order', () => {
  const { history } = createLoadContext(
    [createSquats('2026-10-05', 120), createSquats('2026-09-28', 90)],
    { oneRms: [createOneRm({ kg: 130, source: 'tested' })] },
  );

  expect(buildOneRmSeries(history)).toEqual([
    {
      exerciseId: 'backSquat',
      points: [
        { date: '2026-09-28', kg: 105, source: 'logged' },
        { date: '2026-10-01', kg: 130, source: 'tested' },
        { date: '2026-10-05', kg: 140, source: 'logged' },
      ],
    },
  ]);
});

test('compares the current figure with the best of pre-season', () => {
  const context = createLoadContext([
    createSquats('2026-08-17', 90),
    createSquats('2026-08-31', 60),
    createSquats('2026-10-05', 120),
  ]);

  expect(compareSquats(context)).toEqual({ startKg: 105, currentKg: 140, changePercent: 33 });
});

test('compares a mid-season joiner with their first figure', () => {
  const context = createLoadContext([
    createSquats('2026-09-28', 90),
    createSquats('2026-10-05', 120),
  ]);

  expect(compareSquats(context)?.startKg).toBe(105);
});

test('makes no comparison from a single figure', () => {
  expect(compareSquats(createLoadContext([createTraining()]))).toBeNull();
});

import { createSlot } from '@test/factories/records';

import { buildRampSets } from './rampSets';

test('builds up to 100 kg in four sets of falling reps', () => {
  expect(buildRampSets(createSlot())).toEqual([
    { kg: 20, reps: 8 },
    { kg: 50, reps: 5 },
    { kg: 70, reps: 3 },
    { kg: 85, reps: 2 },
  ]);
});

test('needs fewer sets for a light load', () => {
  expect(buildRampSets(createSlot({ targetKg: 30 })).map(({ kg }) => kg)).toEqual([20, 25]);
});

test.each([
  ['the empty bar', { targetKg: 20 }],
  ['an unknown load', { targetKg: null }],
  ['an accessory', { block: 'accessory' as const }],
  ['a backpack', { exerciseId: 'backpackSquat', targetKg: 20 }],
])('has none for %s', (_title, overrides) => {
  expect(buildRampSets(createSlot(overrides))).toEqual([]);
});

import { createProgressionReason } from '@/domain/progression/reasons';
import { createSetLog, createSlot } from '@test/factories/records';

import {
  listEntryFields,
  NO_SET_VALUES,
  parseEntryValue,
  parseSetEntry,
  stepEntryValue,
  suggestSetValues,
  toSetEntry,
  type EntryField,
} from './setEntry';

const KG_FIELD: EntryField = { name: 'kg', step: 2.5, max: 500, isInteger: false };
const REPS_FIELD: EntryField = { name: 'reps', step: 1, max: 100, isInteger: true };

describe('listEntryFields', () => {
  test('gives a barbell lift a load and reps', () => {
    expect(listEntryFields(createSlot(), 'strengthA')).toEqual([KG_FIELD, REPS_FIELD]);
  });

  test.each([
    ['nordicCurl', ['reps']],
    ['benchNeckHold', ['seconds']],
    ['flyingSprint', ['metres']],
    ['farmerCarry', ['kg', 'metres']],
  ])('gives %s the fields %j', (exerciseId, expectedNames) => {
    const fields = listEntryFields(createSlot({ exerciseId }), 'strengthA');

    expect(fields.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('a set of 900 seconds', () => {
  const walk = createSlot({ exerciseId: 'briskWalk', targetSeconds: 900 });
  const fields = listEntryFields(walk, 'recovery');
  const entry = toSetEntry({ ...NO_SET_VALUES, seconds: 900 });

  test('opens at 15 in a minutes field', () => {
    expect(fields.map(({ name }) => [name, entry[name]])).toEqual([['minutes', '15']]);
  });

  test('stores 12.5 minutes as 750 seconds', () => {
    expect(parseSetEntry({ ...entry, minutes: '12.5' }, fields).seconds).toBe(750);
  });
});

describe('parseEntryValue', () => {
  test.each([
    ['65,5', 65.5],
    ['102.5', 102.5],
    ['0', 0],
    ['-5', null],
    ['1050', null],
    ['1,050', null],
    ['heavy', null],
    ['', null],
  ])('reads the weight %j as %p', (text, expectedKg) => {
    expect(parseEntryValue(text, KG_FIELD)).toBe(expectedKg);
  });

  test('refuses part of a rep', () => {
    expect(parseEntryValue('4.5', REPS_FIELD)).toBeNull();
  });
});

describe('stepEntryValue', () => {
  test.each([
    ['100', 1, '102.5'],
    ['100', -1, '97.5'],
    ['65,5', 1, '67.5'],
    ['65,5', -1, '65'],
    ['0', -1, '0'],
    ['500', 1, '500'],
    ['', 1, '2.5'],
  ] as const)('steps %j by %i to %j', (text, direction, expectedText) => {
    expect(stepEntryValue(text, KG_FIELD, direction)).toBe(expectedText);
  });
});

describe('suggestSetValues', () => {
  const firstTimeSquat = createSlot({
    targetKg: null,
    reasons: [createProgressionReason('progression.findLoad', 'backSquat')],
  });

  test('opens the first set at the target, with no effort', () => {
    expect(suggestSetValues(createSlot(), 'strengthA', null)).toEqual({
      kg: 100,
      reps: 5,
      seconds: null,
      metres: null,
    });
  });

  test('carries on at the load of the set before, with the target reps', () => {
    const previousSet = createSetLog({ kg: 90, reps: 3 });

    expect(suggestSetValues(createSlot(), 'strengthA', previousSet)).toMatchObject({
      kg: 90,
      reps: 5,
    });
  });

  test('opens a lift with no target at the empty bar', () => {
    expect(suggestSetValues(firstTimeSquat, 'strengthA', null).kg).toBe(20);
  });

  test.each([
    [5, 70],
    [6, 62.5],
    [7, 60],
  ])('follows 60 kg at RPE %i with %p kg while finding a first load', (rpe, expectedKg) => {
    expect(suggestSetValues(firstTimeSquat, 'strengthA', createSetLog({ kg: 60, rpe })).kg).toBe(
      expectedKg,
    );
  });
});

test.each([
  ['4', 1, '5'],
  ['10', 1, '12'],
  ['12', -1, '10'],
  ['10', -1, '9'],
] as const)('steps a %s kg dumbbell in direction %i to %s kg', (text, direction, expectedText) => {
  const [field] = listEntryFields(createSlot({ exerciseId: 'dumbbellCurl' }), 'strengthA');

  expect(field && stepEntryValue(text, field, direction)).toBe(expectedText);
});

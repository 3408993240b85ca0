import { en } from '@/locales/en';

import { EXERCISES, findExercise, getExercise } from './catalogue';
import type { Exercise } from './types';

function listIds(predicate: (exercise: Exercise) => boolean): string[] {
  return EXERCISES.filter(predicate).map((exercise) => exercise.id);
}

test('holds at least 70 exercises', () => {
  expect(EXERCISES.length).toBeGreaterThanOrEqual(70);
});

test('every exercise has one entry of text, and every entry an exercise', () => {
  expect(listIds(() => true).sort()).toEqual(Object.keys(en.exercises).sort());
});

test('every exercise has three cues', () => {
  expect(listIds(({ id }) => en.exercises[id].cues.length !== 3)).toEqual([]);
});

test('every exercise has an alternative', () => {
  expect(listIds(({ alternativeIds }) => alternativeIds.length === 0)).toEqual([]);
});

test('every alternative and youth replacement is in the catalogue', () => {
  const referencedIds = EXERCISES.flatMap((exercise) => [
    ...exercise.alternativeIds,
    exercise.youthReplacementId ?? exercise.id,
  ]);

  expect(referencedIds.filter((id) => !findExercise(id))).toEqual([]);
});

test.each(['gym', 'home'] as const)(
  'every exercise or its counterpart suits the %s',
  (location) => {
    const unsuitedIds = listIds(
      ({ locations, counterpartId }) =>
        ![...locations, ...getExercise(counterpartId).locations].includes(location),
    );

    expect(unsuitedIds).toEqual([]);
  },
);

test('home exercises need only bodyweight, a band or a backpack', () => {
  const implementNames = EXERCISES.filter(({ locations }) => locations.includes('home')).map(
    ({ implement }) => implement,
  );

  expect(new Set(implementNames)).toEqual(new Set(['bodyweight', 'band', 'backpack']));
});

test('every barbell and dumbbell press, pull or hinge lists the shoulder and wrist', () => {
  const incompleteIds = listIds(
    ({ id, category, implement, bodyAreas }) =>
      ['push', 'pull', 'hinge'].includes(category) &&
      ['barbell', 'trapBar', 'dumbbell'].includes(implement) &&
      id !== 'hipThrust' &&
      !(bodyAreas.includes('shoulder') && bodyAreas.includes('wrist')),
  );

  expect(incompleteIds).toEqual([]);
});

test.each(['hamstring', 'knee', 'calf', 'ankle'] as const)('every sprint lists the %s', (area) => {
  expect(
    listIds(({ category, bodyAreas }) => category === 'speed' && !bodyAreas.includes(area)),
  ).toEqual([]);
});

test.each(['hamstring', 'groin', 'lowerBack'] as const)('every jump lists the %s', (area) => {
  const incompleteIds = listIds(
    ({ category, region, bodyAreas }) =>
      category === 'power' && region === 'lower' && !bodyAreas.includes(area),
  );

  expect(incompleteIds).toEqual([]);
});

test('getExercise names an unknown id in its error', () => {
  expect(() => getExercise('tyreFlip')).toThrow('Exercise id "tyreFlip" is not in the catalogue.');
});

import { createSlot } from '@test/factories/records';

import { findAlternatives, replaceSlotExercise } from './alternatives';
import { getExercise } from './catalogue';

function findAlternativeIds(...parameters: Parameters<typeof findAlternatives>): string[] {
  return findAlternatives(...parameters).map((exercise) => exercise.id);
}

describe('findAlternatives', () => {
  test('lists the closest lift first', () => {
    expect(findAlternativeIds('backSquat', { equipment: 'gym' })[0]).toBe('frontSquat');
  });

  test('offers only home exercises at home', () => {
    expect(findAlternativeIds('barbellRow', { equipment: 'home' })).toEqual([
      'backpackRow',
      'bandRow',
      'bandPulldown',
    ]);
  });

  test('leaves out exercises that load an avoided area', () => {
    const ids = findAlternativeIds('backSquat', { equipment: 'gym', avoidedAreas: ['lowerBack'] });

    expect(ids).toEqual(['wallSit']);
  });

  test('finds no press for a painful shoulder', () => {
    expect(
      findAlternativeIds('benchPress', { equipment: 'gym', avoidedAreas: ['shoulder'] }),
    ).toEqual([]);
  });

  test('offers a 14-year-old no loaded neck work', () => {
    expect(findAlternativeIds('handNeckIsometric', { equipment: 'gym', age: 14 })).toEqual([
      'quadrupedNeckHold',
      'neckMobility',
    ]);
  });
});

describe('replaceSlotExercise', () => {
  test('keeps the sets, reps and percentage between two gym lifts, and clears the load', () => {
    const slot = replaceSlotExercise(createSlot(), getExercise('frontSquat'));

    expect(slot).toMatchObject({
      exerciseId: 'frontSquat',
      targetSets: 3,
      targetReps: 5,
      percentOneRm: 80,
      targetKg: null,
    });
  });

  test('raises the reps when a barbell becomes a backpack', () => {
    const slot = replaceSlotExercise(createSlot(), getExercise('backpackSquat'));

    expect(slot).toMatchObject({ targetReps: 12, percentOneRm: null });
  });

  test('changes reps to seconds for a hold', () => {
    const slot = replaceSlotExercise(createSlot(), getExercise('wallSit'));

    expect(slot).toMatchObject({ targetReps: null, targetSeconds: 40, targetMetres: null });
  });

  test('lowers the reps for a harder exercise', () => {
    const sliders = createSlot({ exerciseId: 'towelSlider', targetReps: 8 });

    expect(replaceSlotExercise(sliders, getExercise('nordicCurl')).targetReps).toBe(5);
  });
});

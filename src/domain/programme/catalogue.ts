import { EXERCISE_FAMILIES } from './exercises/families';
import type { ExerciseDefinition, ExerciseFamily } from './exercises/types';
import type { Exercise } from './types';

function createExercise(definition: ExerciseDefinition, family: ExerciseFamily): Exercise {
  const { supportingAreas, ...fields } = definition;
  const siblingIds = family.exercises.map(({ id }) => id).filter((id) => id !== definition.id);
  const isHomeVersion = !definition.locations.includes('gym');
  return {
    ...fields,
    category: family.category,
    region: family.region,
    ruleIds: isHomeVersion ? [...family.ruleIds, 'programme.homeTraining'] : family.ruleIds,
    bodyAreas: [...new Set([...definition.primaryAreas, ...supportingAreas])],
    isPerSide: definition.isPerSide ?? false,
    counterpartId: definition.counterpartId ?? definition.id,
    youthReplacementId: definition.youthReplacementId ?? null,
    alternativeIds: [...siblingIds, ...family.fallbackIds],
  };
}

export const EXERCISES: Exercise[] = EXERCISE_FAMILIES.flatMap((family) =>
  family.exercises.map((definition) => createExercise(definition, family)),
);

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** For an id from outside the programme, such as a link or a record from a newer app version. */
export function findExercise(id: string): Exercise | undefined {
  return EXERCISES_BY_ID.get(id);
}

export function getExercise(id: string): Exercise {
  const exercise = findExercise(id);
  if (!exercise) {
    throw new Error(`Exercise id "${id}" is not in the catalogue.`);
  }
  return exercise;
}

/** Returns true for an exercise whose load can rise far enough for sets of five or fewer. */
export function isGymLift(exercise: Exercise): boolean {
  return exercise.progression === 'load' && exercise.implement !== 'backpack';
}

import { getExercise, isGymLift } from '@/domain/programme/catalogue';
import { getLoadScale, roundLoad } from '@/domain/progression/loadSteps';
import type { ExerciseSlot } from '@/types/records';

interface RampSet {
  kg: number;
  reps: number;
}

/** A fraction of 0 is the empty bar. */
const RAMP_STEPS = [
  { fraction: 0, reps: 8 },
  { fraction: 0.5, reps: 5 },
  { fraction: 0.7, reps: 3 },
  { fraction: 0.85, reps: 2 },
];

/** Returns the lighter sets that lead up to a main lift. They are not logged and count towards nothing. */
export function buildRampSets({ block, exerciseId, targetKg }: ExerciseSlot): RampSet[] {
  const exercise = getExercise(exerciseId);
  const scale = getLoadScale(exercise.implement);
  if (block !== 'main' || targetKg === null || !scale || !isGymLift(exercise)) return [];

  const steps = exercise.implement === 'dumbbell' ? RAMP_STEPS.slice(1, 3) : RAMP_STEPS;
  const rampSets: RampSet[] = [];
  for (const { fraction, reps } of steps) {
    const kg = roundLoad(targetKg * fraction, scale);
    const previousKg = rampSets.at(-1)?.kg ?? -Infinity;
    // A single step from one set to the next is not worth a set.
    if (kg < targetKg && kg - previousKg > scale.stepKg) rampSets.push({ kg, reps });
  }
  return rampSets;
}

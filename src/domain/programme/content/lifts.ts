import type { ExerciseDose } from './types';

export const ACCESSORIES = {
  romanianDeadlift: { exerciseId: 'romanianDeadlift', sets: 3, target: 6, restSeconds: 100 },
  hipThrust: { exerciseId: 'hipThrust', sets: 3, target: 8, restSeconds: 105 },
  splitSquat: { exerciseId: 'rearElevatedSplitSquat', sets: 3, target: 6, restSeconds: 75 },
  lunge: { exerciseId: 'dumbbellLunge', sets: 3, target: 6, restSeconds: 75 },
  stepUp: { exerciseId: 'dumbbellStepUp', sets: 3, target: 6, restSeconds: 75 },
  carry: { exerciseId: 'farmerCarry', sets: 3, target: 30, restSeconds: 75 },
  copenhagenPlank: { exerciseId: 'copenhagenPlank', sets: 2, target: 20, restSeconds: 60 },
} satisfies Record<string, ExerciseDose>;

/** The light session's leg lift: fast and far from failure. */
export const LIGHT_LIFT: ExerciseDose = {
  exerciseId: 'trapBarDeadlift',
  sets: 2,
  target: 3,
  percentOneRm: 72,
  rpeCap: 7,
  restSeconds: 120,
  home: { exerciseId: 'bandDeadlift', target: 8 },
};

/** Replaces `LIGHT_LIFT` in a run of two-game weeks, since strength fades without heavy loads. */
export const HEAVY_LIFT: ExerciseDose = { ...LIGHT_LIFT, target: 2, percentOneRm: 85 };

export const AEROBIC_INTERVALS = {
  bike: { exerciseId: 'bikeIntervals', sets: 2, target: 420, rpeCap: 7, restSeconds: 150 },
  run: { exerciseId: 'tempoRun', sets: 2, target: 420, rpeCap: 7, restSeconds: 150 },
} satisfies Record<string, ExerciseDose>;

export const LINEOUT_WORK = {
  jumper: { exerciseId: 'jumpAndStick', sets: 2, target: 3, restSeconds: 30 },
  lifter: { exerciseId: 'landmineSquatToPress', sets: 2, target: 5, restSeconds: 30 },
} satisfies Record<string, ExerciseDose>;

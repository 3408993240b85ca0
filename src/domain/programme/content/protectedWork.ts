import type { ExerciseDose, ProtectedDose } from './types';

export type ProtectedWork = Pick<ExerciseDose, 'exerciseId' | 'sets' | 'target'>;

/** The circuit's exercises by category, and the rest after each round. */
interface ProtectedCircuit {
  restSeconds: number;
  neck: ProtectedWork;
  shoulder: ProtectedWork;
  trunk: ProtectedWork;
  /** The exercise comes from the position where this leaves it out. */
  scrum: Omit<ProtectedWork, 'exerciseId'> & { exerciseId?: string };
  /** Added for a 35+ player. */
  calf: ProtectedWork[];
}

export const PROTECTED_CIRCUITS: Record<ProtectedDose, ProtectedCircuit> = {
  full: {
    restSeconds: 60,
    neck: { exerciseId: 'bandNeckIsometric', sets: 2, target: 60 },
    shoulder: { exerciseId: 'cableExternalRotation', sets: 2, target: 12 },
    trunk: { exerciseId: 'pallofPress', sets: 2, target: 30 },
    scrum: { sets: 2, target: 20 },
    calf: [
      { exerciseId: 'standingCalfRaise', sets: 1, target: 12 },
      { exerciseId: 'seatedCalfRaise', sets: 1, target: 12 },
    ],
  },
  // Needs no gym kit, so that it can be done on the pitch after a running session.
  light: {
    restSeconds: 30,
    neck: { exerciseId: 'handNeckIsometric', sets: 1, target: 40 },
    shoulder: { exerciseId: 'bandExternalRotation', sets: 1, target: 10 },
    trunk: { exerciseId: 'sidePlank', sets: 1, target: 20 },
    scrum: { sets: 1, target: 15 },
    calf: [{ exerciseId: 'stairCalfRaise', sets: 1, target: 10 }],
  },
  unloaded: {
    restSeconds: 15,
    neck: { exerciseId: 'neckMobility', sets: 1, target: 20 },
    shoulder: { exerciseId: 'shoulderCircle', sets: 1, target: 20 },
    trunk: { exerciseId: 'deadBug', sets: 1, target: 5 },
    scrum: { exerciseId: 'bearHold', sets: 1, target: 10 },
    calf: [{ exerciseId: 'ankleRock', sets: 1, target: 10 }],
  },
};

export const HAMSTRING_WORK = {
  youthNordic: { exerciseId: 'assistedNordicCurl', sets: 2, target: 3 },
  assistedNordic: { exerciseId: 'assistedNordicCurl', sets: 1, target: 3 },
  isometric: { exerciseId: 'benchIsometricBridge', sets: 1, target: 20 },
  unloaded: { exerciseId: 'floorHeelDig', sets: 1, target: 10 },
} satisfies Record<string, ProtectedWork>;

/** The weekly speed work of a 35+ player. Strides replace sprints in a light session or near a match. */
export const SPEED_BLOCKS = {
  sprints: [
    { exerciseId: 'buildUpRun', sets: 3, target: 40, restSeconds: 40 },
    { exerciseId: 'flyingSprint', sets: 3, target: 20, restSeconds: 100 },
  ],
  strides: [{ exerciseId: 'strideRun', sets: 4, target: 50, restSeconds: 50 }],
} satisfies Record<string, ExerciseDose[]>;

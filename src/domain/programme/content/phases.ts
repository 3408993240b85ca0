import type { Phase } from '../types';
import type { Dose } from './types';

type NordicDose = Pick<Dose, 'sets' | 'target'>;

interface PhaseDoses {
  mainLift: Dose;
  /** Reps of the press in the upper-body superset. */
  pressReps: number;
  accessoryCount: number;
  /** Short sprints in the primer, which is the only power session of most club players. */
  primerStartCount: number;
  /** Nordic curls in the phase's first weeks, one entry a week. Later weeks use `nordic`. */
  nordicBuildUp: NordicDose[];
  nordic: NordicDose;
  /** `aerobic` replaces the position's intervals with steady ones; `halved` shortens them. */
  conditioning: 'aerobic' | 'full' | 'halved';
}

const BUILD_PHASE: PhaseDoses = {
  mainLift: { sets: 3, target: 8, percentOneRm: 67, restSeconds: 120 },
  pressReps: 8,
  accessoryCount: 2,
  primerStartCount: 0,
  nordicBuildUp: [
    { sets: 1, target: 3 },
    { sets: 2, target: 3 },
    { sets: 2, target: 4 },
  ],
  nordic: { sets: 2, target: 5 },
  conditioning: 'aerobic',
};

const FIRST_HALF: PhaseDoses = {
  mainLift: { sets: 3, target: 5, percentOneRm: 80, restSeconds: 150 },
  pressReps: 5,
  accessoryCount: 2,
  primerStartCount: 0,
  nordicBuildUp: [],
  nordic: { sets: 2, target: 4 },
  conditioning: 'full',
};

export const PHASE_DOSES: Record<Phase, PhaseDoses> = {
  offSeason: BUILD_PHASE,
  earlyPreseason: BUILD_PHASE,
  laterPreseason: {
    ...FIRST_HALF,
    mainLift: { sets: 4, target: 5, percentOneRm: 78, restSeconds: 150 },
    accessoryCount: 1,
    nordic: { sets: 2, target: 5 },
  },
  finalPreseason: {
    ...FIRST_HALF,
    mainLift: { sets: 3, target: 3, percentOneRm: 85, restSeconds: 150 },
    conditioning: 'halved',
  },
  firstHalf: FIRST_HALF,
  break: FIRST_HALF,
  thirdQuarter: {
    ...FIRST_HALF,
    mainLift: { sets: 3, target: 4, percentOneRm: 82, restSeconds: 150 },
    primerStartCount: 3,
  },
  lastQuarter: {
    ...FIRST_HALF,
    mainLift: { sets: 2, target: 3, percentOneRm: 85, rpeCap: 8, restSeconds: 150 },
    nordic: { sets: 2, target: 3 },
    conditioning: 'halved',
  },
};

import type { PositionGroup } from '@/types/records';

import { ACCESSORIES, AEROBIC_INTERVALS } from './lifts';
import type { ExerciseDose } from './types';

interface StrengthDay {
  mainLiftId: string;
  accessories: ExerciseDose[];
}

interface PositionPlan {
  strengthA: StrengthDay;
  strengthB: StrengthDay;
  extraAccessory: ExerciseDose;
  /** Bodyweight chin-ups are out of reach for many tight forwards. */
  verticalPullId: string;
  /** The protected scrum exercise. Backs brace for contact instead. */
  contactExerciseId: string;
  /** The position block. A forward's lineout work takes the place of `secondaryWork`. */
  primaryWork: ExerciseDose;
  secondaryWork: ExerciseDose | null;
  sprints: ExerciseDose[];
  extraSprints: ExerciseDose[];
  aerobicIntervals: ExerciseDose;
  intervals: ExerciseDose;
  extraIntervals: ExerciseDose;
}

const { carry, copenhagenPlank, hipThrust, lunge, romanianDeadlift, splitSquat, stepUp } =
  ACCESSORIES;

const CUTS = { exerciseId: 'cuttingSprint', sets: 6, target: 15, restSeconds: 60 };
const BOUNDS = { exerciseId: 'alternateBound', sets: 3, target: 4, restSeconds: 90 };
const BROAD_JUMPS = { exerciseId: 'broadJump', sets: 4, target: 3, restSeconds: 90 };
const GROUND_STARTS = { exerciseId: 'groundStartSprint', sets: 4, target: 10, restSeconds: 80 };
const ACCELERATIONS = { exerciseId: 'accelerationSprint', sets: 4, target: 20, restSeconds: 80 };
const DOWN_UPS = { exerciseId: 'downUpShuttle', sets: 8, target: 20, restSeconds: 70 };

export const POSITION_PLANS: Record<PositionGroup, PositionPlan> = {
  frontRow: {
    strengthA: { mainLiftId: 'backSquat', accessories: [romanianDeadlift, carry] },
    strengthB: { mainLiftId: 'trapBarDeadlift', accessories: [stepUp, carry] },
    extraAccessory: hipThrust,
    verticalPullId: 'latPulldown',
    contactExerciseId: 'sledScrumHold',
    primaryWork: { exerciseId: 'benchNeckHold', sets: 2, target: 20, restSeconds: 30 },
    secondaryWork: { exerciseId: 'rollout', sets: 2, target: 6, restSeconds: 30 },
    sprints: [
      { ...ACCELERATIONS, sets: 6, target: 10 },
      { ...GROUND_STARTS, sets: 6, target: 5 },
    ],
    extraSprints: [{ ...CUTS, target: 10 }, BROAD_JUMPS],
    aerobicIntervals: AEROBIC_INTERVALS.bike,
    intervals: { exerciseId: 'bikeIntervals', sets: 2, target: 480, restSeconds: 120 },
    extraIntervals: { exerciseId: 'sledDrive', sets: 6, target: 15, restSeconds: 90 },
  },
  secondRow: {
    strengthA: { mainLiftId: 'trapBarDeadlift', accessories: [stepUp, hipThrust] },
    strengthB: { mainLiftId: 'frontSquat', accessories: [romanianDeadlift, lunge] },
    extraAccessory: carry,
    verticalPullId: 'latPulldown',
    contactExerciseId: 'sledScrumHold',
    primaryWork: { exerciseId: 'backExtension', sets: 2, target: 10, restSeconds: 30 },
    secondaryWork: { exerciseId: 'sledDrive', sets: 2, target: 10, restSeconds: 30 },
    sprints: [{ ...ACCELERATIONS, sets: 5, restSeconds: 120 }, GROUND_STARTS],
    extraSprints: [CUTS, BROAD_JUMPS],
    aerobicIntervals: AEROBIC_INTERVALS.run,
    intervals: { exerciseId: 'tempoRun', sets: 2, target: 480, restSeconds: 120 },
    extraIntervals: DOWN_UPS,
  },
  backRow: {
    strengthA: { mainLiftId: 'frontSquat', accessories: [romanianDeadlift, lunge] },
    strengthB: { mainLiftId: 'trapBarDeadlift', accessories: [splitSquat, hipThrust] },
    extraAccessory: carry,
    verticalPullId: 'chinUp',
    contactExerciseId: 'sledScrumHold',
    primaryWork: { exerciseId: 'downUpShuttle', sets: 2, target: 20, restSeconds: 40 },
    secondaryWork: { exerciseId: 'bearCrawl', sets: 2, target: 10, restSeconds: 30 },
    sprints: [{ ...ACCELERATIONS, target: 30, restSeconds: 170 }, GROUND_STARTS],
    extraSprints: [CUTS, BOUNDS],
    aerobicIntervals: AEROBIC_INTERVALS.run,
    intervals: { exerciseId: 'repeatedEfforts', sets: 3, target: 240, restSeconds: 150 },
    extraIntervals: { exerciseId: 'repeatedSprints', sets: 2, target: 180, restSeconds: 180 },
  },
  halfBacks: {
    strengthA: { mainLiftId: 'rearElevatedSplitSquat', accessories: [romanianDeadlift, stepUp] },
    strengthB: { mainLiftId: 'trapBarDeadlift', accessories: [lunge, hipThrust] },
    extraAccessory: copenhagenPlank,
    verticalPullId: 'chinUp',
    contactExerciseId: 'contactBrace',
    primaryWork: { exerciseId: 'rotationalThrow', sets: 2, target: 5, restSeconds: 30 },
    secondaryWork: null,
    sprints: [ACCELERATIONS, { ...CUTS, target: 20, restSeconds: 100 }],
    extraSprints: [GROUND_STARTS, BOUNDS],
    aerobicIntervals: AEROBIC_INTERVALS.run,
    intervals: { exerciseId: 'shuttleIntervals', sets: 2, target: 480, restSeconds: 120 },
    extraIntervals: DOWN_UPS,
  },
  centres: {
    strengthA: { mainLiftId: 'trapBarDeadlift', accessories: [splitSquat, hipThrust] },
    strengthB: { mainLiftId: 'backSquat', accessories: [romanianDeadlift, lunge] },
    extraAccessory: carry,
    verticalPullId: 'chinUp',
    contactExerciseId: 'contactBrace',
    primaryWork: { exerciseId: 'lateralBound', sets: 2, target: 4, restSeconds: 30 },
    secondaryWork: null,
    sprints: [
      { ...ACCELERATIONS, target: 30, restSeconds: 110 },
      { exerciseId: 'flyingSprint', sets: 3, target: 20, restSeconds: 170 },
    ],
    extraSprints: [CUTS, BOUNDS],
    aerobicIntervals: AEROBIC_INTERVALS.run,
    intervals: { exerciseId: 'repeatedSprints', sets: 3, target: 180, restSeconds: 180 },
    extraIntervals: DOWN_UPS,
  },
  backThree: {
    strengthA: { mainLiftId: 'trapBarDeadlift', accessories: [splitSquat, romanianDeadlift] },
    strengthB: { mainLiftId: 'frontSquat', accessories: [romanianDeadlift, stepUp] },
    extraAccessory: copenhagenPlank,
    verticalPullId: 'chinUp',
    contactExerciseId: 'contactBrace',
    primaryWork: { exerciseId: 'singleLegBridge', sets: 2, target: 8, restSeconds: 30 },
    secondaryWork: null,
    sprints: [ACCELERATIONS, { exerciseId: 'flyingSprint', sets: 4, target: 30, restSeconds: 170 }],
    extraSprints: [CUTS, BOUNDS],
    aerobicIntervals: AEROBIC_INTERVALS.run,
    intervals: { exerciseId: 'longRestSprints', sets: 2, target: 480, restSeconds: 120 },
    extraIntervals: { exerciseId: 'tempoRun', sets: 1, target: 480, restSeconds: 120 },
  },
};

import { EASY_AEROBIC_WORK, INTERVALS, MOBILITY_WORK, SHORT_EFFORTS } from './conditioning';
import { HINGES } from './hinges';
import { CALF_WORK, GROIN_WORK, HAMSTRING_WORK } from './legProtection';
import { JUMPS, LANDINGS, LINEOUT_LIFTS, THROWS } from './power';
import { PRESSES } from './presses';
import { CURLS, PULLS } from './pulls';
import { SPRINTS } from './running';
import { SINGLE_LEG_LIFTS, SQUATS } from './squats';
import { CARRIES, CONTACT_DRIVES, CONTACT_HOLDS, TRUNK_WORK } from './trunk';
import { NECK_WORK, SHOULDER_WORK } from './upperProtection';
import type { ExerciseFamily } from './types';

export const EXERCISE_FAMILIES: ExerciseFamily[] = [
  SQUATS,
  SINGLE_LEG_LIFTS,
  HINGES,
  PRESSES,
  PULLS,
  CURLS,
  JUMPS,
  THROWS,
  LINEOUT_LIFTS,
  LANDINGS,
  HAMSTRING_WORK,
  CALF_WORK,
  GROIN_WORK,
  NECK_WORK,
  SHOULDER_WORK,
  TRUNK_WORK,
  CARRIES,
  CONTACT_HOLDS,
  CONTACT_DRIVES,
  SPRINTS,
  INTERVALS,
  SHORT_EFFORTS,
  EASY_AEROBIC_WORK,
  MOBILITY_WORK,
];

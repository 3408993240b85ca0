import type { SessionTemplate } from '@/types/records';

import {
  EASY_AEROBIC,
  HIP_MOBILITY,
  JUMP,
  JUMP_SQUAT,
  PRESS,
  ROW,
  SECOND_PRESS,
  SECOND_PULL,
  STARTS,
  STRIDES,
  UPPER_BACK_MOBILITY,
} from './sharedPrescriptions';
import type { Template } from './types';

const STRENGTH_A: Template = {
  protectedDose: 'full',
  base: ['mainLift', 'upperSuperset', 'positionBlock'],
  addedFor60: ['accessories'],
  addedFor75: [SECOND_PRESS, SECOND_PULL, 'extraAccessory'],
};

const STRENGTH_B: Template = {
  ...STRENGTH_A,
  addedFor75: [
    { ...SECOND_PRESS, exerciseId: 'inclinePress' },
    { ...SECOND_PULL, exerciseId: 'barbellRow' },
    'extraAccessory',
  ],
};

const ARMS_SUPERSET = {
  block: 'accessory',
  groupId: 'arms',
  sets: 2,
  target: 12,
  restSeconds: 60,
} as const;

const LIGHT_COMBINED: Template = {
  protectedDose: 'light',
  base: [{ ...JUMP, sets: 3 }, 'lightLift', PRESS, ROW, 'positionBlock', HIP_MOBILITY],
  addedFor60: [
    { ...SECOND_PRESS, sets: 2 },
    { ...SECOND_PULL, sets: 2 },
    { ...ARMS_SUPERSET, slotId: 'facePull', exerciseId: 'facePull' },
    { ...ARMS_SUPERSET, slotId: 'curl', exerciseId: 'dumbbellCurl' },
  ],
  addedFor75: [EASY_AEROBIC],
};

const MAINTENANCE: Template = {
  protectedDose: 'full',
  base: [
    { ...JUMP, exerciseId: 'countermovementJump', sets: 2, target: 5 },
    {
      slotId: 'main',
      block: 'main',
      exerciseId: 'backpackSplitSquat',
      sets: 3,
      target: 10,
      restSeconds: 60,
    },
    { ...PRESS, exerciseId: 'backpackPushUp', target: 10, restSeconds: 60 },
    { ...ROW, exerciseId: 'backpackRow', target: 12, restSeconds: 60 },
    {
      slotId: 'hinge',
      block: 'accessory',
      exerciseId: 'singleLegBackpackHinge',
      sets: 3,
      target: 10,
      restSeconds: 60,
    },
    'positionBlock',
  ],
  addedFor60: [STRIDES],
  addedFor75: [{ ...EASY_AEROBIC, exerciseId: 'easyRun' }],
};

const POWER: Template = {
  protectedDose: 'light',
  base: [
    JUMP,
    JUMP_SQUAT,
    {
      slotId: 'throw',
      block: 'main',
      exerciseId: 'chestThrow',
      sets: 3,
      target: 4,
      restSeconds: 60,
    },
    {
      ...PRESS,
      target: 3,
      percentOneRm: 50,
      restSeconds: 100,
      home: { exerciseId: 'bandPunch', target: 5 },
    },
    { ...ROW, target: 6, restSeconds: 100, home: { exerciseId: 'backpackRow', target: 8 } },
    'positionBlock',
  ],
  addedFor60: [
    STARTS,
    {
      slotId: 'pushPress',
      block: 'accessory',
      exerciseId: 'pushPress',
      sets: 4,
      target: 3,
      restSeconds: 90,
    },
  ],
  addedFor75: [
    { ...HIP_MOBILITY, target: 360 },
    { ...UPPER_BACK_MOBILITY, target: 360 },
  ],
};

const POWER_PRIMER: Template = {
  protectedDose: 'light',
  base: [JUMP, JUMP_SQUAT, 'primerStarts', 'deferredUpperBody'],
  addedFor60: [],
  addedFor75: [],
};

const SPRINT_DRILL = { block: 'main', sets: 2, restSeconds: 40 } as const;

const SPEED: Template = {
  protectedDose: 'light',
  base: [
    { ...SPRINT_DRILL, slotId: 'skips', exerciseId: 'sprintSkip', target: 20 },
    { ...SPRINT_DRILL, slotId: 'pogos', exerciseId: 'pogoJump', target: 12 },
    {
      ...SPRINT_DRILL,
      slotId: 'buildUps',
      exerciseId: 'buildUpRun',
      sets: 3,
      target: 40,
      restSeconds: 60,
    },
    'sprints',
    'positionBlock',
  ],
  addedFor60: ['extraSprints'],
  addedFor75: [STRIDES, { ...HIP_MOBILITY, target: 360 }],
};

const CONDITIONING: Template = {
  protectedDose: 'light',
  base: ['intervals', 'positionBlock', { ...HIP_MOBILITY, target: 300 }],
  addedFor60: ['extraIntervals'],
  addedFor75: [EASY_AEROBIC],
};

const RECOVERY: Template = {
  protectedDose: 'unloaded',
  base: [
    { ...EASY_AEROBIC, block: 'main', target: 900 },
    { ...HIP_MOBILITY, target: 180 },
    { ...UPPER_BACK_MOBILITY, target: 120 },
  ],
  addedFor60: [],
  addedFor75: [],
};

const PREHAB_SUPERSET = {
  block: 'accessory',
  groupId: 'prehab',
  sets: 2,
  restSeconds: 90,
} as const;

const PREHAB: Template = {
  protectedDose: 'full',
  base: [
    { ...PREHAB_SUPERSET, slotId: 'groin', exerciseId: 'copenhagenPlank', target: 20 },
    { ...PREHAB_SUPERSET, slotId: 'landing', exerciseId: 'dropLanding', target: 5 },
    'positionBlock',
  ],
  addedFor60: [],
  addedFor75: [],
};

export const TEMPLATES: Record<SessionTemplate, Template> = {
  strengthA: STRENGTH_A,
  strengthB: STRENGTH_B,
  lightCombined: LIGHT_COMBINED,
  maintenance: MAINTENANCE,
  power: POWER,
  powerPrimer: POWER_PRIMER,
  speed: SPEED,
  conditioning: CONDITIONING,
  recovery: RECOVERY,
  prehab: PREHAB,
};

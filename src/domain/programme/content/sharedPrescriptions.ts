import type { Prescription } from './types';

export const JUMP: Prescription = {
  slotId: 'jump',
  block: 'main',
  exerciseId: 'boxJump',
  sets: 4,
  target: 3,
  restSeconds: 60,
};

export const JUMP_SQUAT: Prescription = {
  slotId: 'jumpSquat',
  block: 'main',
  exerciseId: 'loadedJumpSquat',
  sets: 4,
  target: 3,
  percentOneRm: 20,
  restSeconds: 90,
};

export const PRESS: Prescription = {
  slotId: 'push',
  block: 'accessory',
  groupId: 'upper',
  exerciseId: 'benchPress',
  sets: 3,
  target: 5,
  restSeconds: 120,
};

export const ROW: Prescription = { ...PRESS, slotId: 'pull', exerciseId: 'barbellRow', target: 8 };

export const SECOND_PRESS: Prescription = {
  slotId: 'secondPush',
  block: 'accessory',
  groupId: 'secondUpper',
  exerciseId: 'overheadPress',
  sets: 3,
  target: 8,
  restSeconds: 90,
};

export const SECOND_PULL: Prescription = {
  ...SECOND_PRESS,
  slotId: 'secondPull',
  exerciseId: 'latPulldown',
};

export const HIP_MOBILITY: Prescription = {
  slotId: 'hipMobility',
  block: 'mobility',
  exerciseId: 'hipMobility',
  sets: 1,
  target: 240,
  restSeconds: 0,
};

export const UPPER_BACK_MOBILITY: Prescription = {
  ...HIP_MOBILITY,
  slotId: 'upperBackMobility',
  exerciseId: 'upperBackMobility',
};

export const EASY_AEROBIC: Prescription = {
  slotId: 'easyAerobic',
  block: 'mobility',
  exerciseId: 'easyBike',
  sets: 1,
  target: 840,
  restSeconds: 0,
};

export const STARTS: Prescription = {
  slotId: 'starts',
  block: 'main',
  exerciseId: 'accelerationSprint',
  sets: 6,
  target: 10,
  restSeconds: 60,
};

export const STRIDES: Prescription = {
  slotId: 'strides',
  block: 'conditioning',
  exerciseId: 'strideRun',
  sets: 6,
  target: 80,
  restSeconds: 75,
};

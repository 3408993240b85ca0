import type { BodyArea } from '@/types/records';

export const LEGS: BodyArea[] = [
  'hip',
  'groin',
  'quadriceps',
  'hamstring',
  'knee',
  'calf',
  'ankle',
];
export const ARMS: BodyArea[] = ['shoulder', 'arm', 'wrist'];
export const TORSO: BodyArea[] = ['upperBack', 'lowerBack', 'trunk'];

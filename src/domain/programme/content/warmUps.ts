import type { WarmUpStep } from '../types';
import { ARMS, LEGS, TORSO } from '../exercises/areaGroups';

/** Raise, mobilise, land, activate: eight minutes. */
export const SESSION_WARM_UP: WarmUpStep[] = [
  { id: 'jog', seconds: 60, bodyAreas: LEGS },
  { id: 'shuffle', seconds: 60, bodyAreas: LEGS },
  { id: 'lungeFlow', seconds: 60, bodyAreas: [...LEGS, ...TORSO] },
  { id: 'legSwings', seconds: 60, bodyAreas: ['hip', 'groin', 'hamstring', 'quadriceps'] },
  { id: 'balance', seconds: 60, bodyAreas: ['ankle', 'calf', 'knee', 'hip', 'hamstring'] },
  { id: 'landAndCut', seconds: 60, bodyAreas: [...LEGS, 'lowerBack'] },
  { id: 'neckActivation', seconds: 60, bodyAreas: ['neck', 'upperBack'] },
  { id: 'shoulderActivation', seconds: 60, bodyAreas: [...ARMS, ...TORSO, 'chest'] },
];

/** Thirty minutes, then five free before kickoff. */
export const MATCH_WARM_UP: WarmUpStep[] = [
  { id: 'matchJog', seconds: 300, bodyAreas: LEGS },
  { id: 'matchMobility', seconds: 240, bodyAreas: [...LEGS, ...TORSO] },
  { id: 'matchLanding', seconds: 120, bodyAreas: [...LEGS, 'lowerBack'] },
  { id: 'matchActivation', seconds: 180, bodyAreas: ['neck', ...ARMS, ...TORSO] },
  { id: 'buildUps', seconds: 300, bodyAreas: [...LEGS, 'lowerBack'] },
  { id: 'unitSkills', seconds: 420, bodyAreas: [...LEGS, ...ARMS, ...TORSO, 'neck'] },
  { id: 'contact', seconds: 240, bodyAreas: [...LEGS, ...ARMS, ...TORSO, 'neck', 'chest'] },
  { id: 'settle', seconds: 300, bodyAreas: [] },
];

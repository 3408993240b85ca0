import { ARMS, LEGS, TORSO } from '../exercises/areaGroups';
import type { TimedStep, WarmUpStep } from '../types';

/** Raise, mobilise, land, activate: eight minutes. */
export const SESSION_WARM_UP: WarmUpStep[] = [
  { id: 'jog', seconds: 60, bodyAreas: LEGS },
  { id: 'shuffle', seconds: 60, bodyAreas: LEGS },
  { id: 'lungeFlow', seconds: 60, bodyAreas: [...LEGS, ...TORSO] },
  { id: 'legSwings', seconds: 60, bodyAreas: [...LEGS, 'lowerBack'] },
  { id: 'balance', seconds: 60, bodyAreas: [...LEGS, 'lowerBack'] },
  { id: 'landAndCut', seconds: 60, bodyAreas: [...LEGS, 'lowerBack'] },
  { id: 'neckActivation', seconds: 60, bodyAreas: ['neck', 'upperBack'] },
  { id: 'shoulderActivation', seconds: 60, bodyAreas: [...ARMS, ...TORSO, 'chest'] },
];

/** Thirty minutes, then five free before kickoff. */
export const MATCH_WARM_UP: TimedStep[] = [
  { id: 'matchJog', seconds: 300 },
  { id: 'matchMobility', seconds: 240 },
  { id: 'matchLanding', seconds: 120 },
  { id: 'matchActivation', seconds: 180 },
  { id: 'buildUps', seconds: 300 },
  { id: 'unitSkills', seconds: 420 },
  { id: 'contact', seconds: 240 },
  { id: 'settle', seconds: 300 },
];

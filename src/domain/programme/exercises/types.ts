import type { BodyArea } from '@/types/records';

import type { Exercise } from '../types';

type RequiredField =
  'id' | 'locations' | 'implement' | 'primaryAreas' | 'measure' | 'standardTarget' | 'progression';

export interface ExerciseDefinition extends Pick<Exercise, RequiredField> {
  /** Areas that take load without being the exercise's purpose. May overlap `primaryAreas`. */
  supportingAreas: BodyArea[];
  counterpartId?: string;
  youthReplacementId?: string;
  isPerSide?: boolean;
}

/** Exercises with one purpose. Each is an alternative to the others, in the order listed. */
export interface ExerciseFamily extends Pick<Exercise, 'category' | 'region' | 'ruleIds'> {
  /** Alternatives from other families, for a player who cannot do this movement at all. */
  fallbackIds: string[];
  exercises: ExerciseDefinition[];
}

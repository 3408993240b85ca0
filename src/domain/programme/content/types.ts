import type { ExerciseSlot, ProtectedCategory } from '@/types/records';

/** One exercise as written for an adult in a gym. `createSlot` adapts it to the player. */
export interface Prescription {
  /** The slot's role in its session, and its id. */
  slotId: string;
  block: ExerciseSlot['block'];
  exerciseId: string;
  sets: number;
  /** Reps, seconds or metres of one set, in the exercise's measure. */
  target: number;
  /** In a group, the rest after each round. */
  restSeconds: number;
  groupId?: string;
  percentOneRm?: number;
  rpeCap?: number;
  protectedCategory?: ProtectedCategory;
  /** Used at home, where the catalogue's counterpart at its standard target would miss the purpose. */
  home?: Pick<Prescription, 'exerciseId' | 'target'>;
}

/** A prescription whose role is given by the part of the session that uses it. */
export type ExerciseDose = Omit<Prescription, 'slotId' | 'block'>;

export type Dose = Omit<ExerciseDose, 'exerciseId'>;

/** A part of a template whose prescriptions depend on the player or the phase. */
export type VariablePart =
  | 'mainLift'
  | 'upperSuperset'
  | 'accessories'
  | 'extraAccessory'
  | 'lightLift'
  | 'deferredUpperBody'
  | 'primerStarts'
  | 'positionBlock'
  | 'sprints'
  | 'extraSprints'
  | 'intervals'
  | 'extraIntervals';

export type TemplateEntry = Prescription | VariablePart;

export type ProtectedDose = 'full' | 'light' | 'unloaded';

/** Entries are in order of priority: a session that runs over loses them last-first. */
export interface Template {
  protectedDose: ProtectedDose;
  base: TemplateEntry[];
  addedFor60: TemplateEntry[];
  addedFor75: TemplateEntry[];
}

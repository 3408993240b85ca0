import type { Exercise } from '@/domain/programme/types';
import type {
  CalendarDate,
  ExerciseSlot,
  OneRm,
  Profile,
  Reason,
  SessionTemplate,
  SetLog,
} from '@/types/records';

import type { LoadScale } from './loadSteps';

/** Loads progress within one class of session, so a light or power day never moves a strength load. */
export type SessionClass = 'strength' | 'light' | 'power';

/** What the player did in one slot of one session. */
export interface LiftResult {
  sessionId: string;
  date: CalendarDate;
  sessionClass: SessionClass;
  slot: ExerciseSlot;
  /** At least one, none skipped, in no particular order. */
  sets: SetLog[];
}

/** Results and entered one-rep maxes by exercise id, oldest first. */
export interface LiftHistory {
  results: Map<string, LiftResult[]>;
  enteredOneRms: Map<string, OneRm[]>;
}

export interface OneRmContext {
  history: LiftHistory;
  today: CalendarDate;
  age: number;
  oneRmMode: Profile['oneRmMode'];
}

export interface LoadContext extends OneRmContext {
  template: SessionTemplate;
  /** The override keys of the session's decision. */
  overrides: string[];
  /** True while the player builds back up after time off, when no load rises. */
  isRamping: boolean;
}

/** A slot whose implement takes a load. */
export interface Lift {
  slot: ExerciseSlot;
  exercise: Exercise;
  scale: LoadScale;
}

export interface LoadTarget {
  targetKg: number;
  reason: Reason;
}

/** The fields of a slot that progression sets, with the reason where there is one to give. */
export type Target = Partial<Pick<ExerciseSlot, 'targetKg' | 'targetReps' | 'targetSeconds'>> & {
  reason?: Reason;
};

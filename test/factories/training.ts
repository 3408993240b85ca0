import { buildLiftHistory } from '@/domain/progression/liftHistory';
import type { LoadContext } from '@/domain/progression/types';
import type {
  CalendarDate,
  ExerciseSlot,
  OneRm,
  Session,
  SessionTemplate,
  SetLog,
} from '@/types/records';

import { createSession, createSetLog, createSlot, TODAY } from './records';

export const LAST_WEEK = '2026-10-05';

export interface Training {
  session: Session;
  sets: SetLog[];
}

interface TrainingOptions {
  date?: CalendarDate;
  template?: SessionTemplate;
  slot?: Partial<ExerciseSlot>;
  sets?: Partial<SetLog>[];
}

export function repeatSet(count: number, set: Partial<SetLog> = {}): Partial<SetLog>[] {
  return Array.from({ length: count }, () => set);
}

/** Returns a finished session of one slot. By default: last week's 3 × 5 back squat at 100 kg, RPE 7. */
export function createTraining(options: TrainingOptions = {}): Training {
  const { date = LAST_WEEK, template = 'strengthA' } = options;
  const slot = createSlot(options.slot);
  const session = createSession({ date, template, slots: [slot] });
  const sets = (options.sets ?? repeatSet(slot.targetSets)).map((set, index) =>
    createSetLog({
      sessionId: session.id,
      slotId: slot.id,
      exerciseId: slot.exerciseId,
      date,
      setNumber: index + 1,
      kg: slot.targetKg,
      reps: slot.targetReps,
      seconds: slot.targetSeconds,
      metres: slot.targetMetres,
      ...set,
    }),
  );
  return { session, sets };
}

export function createOneRm(overrides: Partial<OneRm> = {}): OneRm {
  return {
    id: crypto.randomUUID(),
    exerciseId: 'backSquat',
    kg: 150,
    source: 'estimated',
    recordedAt: '2026-10-01T12:00:00Z',
    ...overrides,
  };
}

type ContextOptions = Partial<Omit<LoadContext, 'history'>> & { oneRms?: OneRm[] };

export function createLoadContext(
  trainings: Training[] = [],
  { oneRms = [], ...overrides }: ContextOptions = {},
): LoadContext {
  return {
    history: buildLiftHistory({
      sessions: trainings.map((training) => training.session),
      sets: trainings.flatMap((training) => training.sets),
      oneRms,
    }),
    today: TODAY,
    age: 25,
    oneRmMode: 'estimated',
    template: 'strengthA',
    overrides: [],
    ...overrides,
  };
}

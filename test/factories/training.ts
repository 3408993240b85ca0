import { buildSession } from '@/domain/programme/buildSession';
import { applyLoadTargets } from '@/domain/progression/applyLoadTargets';
import { buildLiftHistory } from '@/domain/progression/liftHistory';
import type { LoadContext } from '@/domain/progression/types';
import { suggestSetValues } from '@/domain/session/setEntry';
import { listPositions } from '@/domain/session/setOrder';
import type {
  CalendarDate,
  ExerciseSlot,
  OneRm,
  Session,
  SessionTemplate,
  SetLog,
} from '@/types/records';

import { createSessionRequest } from './programme';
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
    history: buildLiftHistory({ ...toRecords(trainings), oneRms }),
    today: TODAY,
    age: 25,
    oneRmMode: 'estimated',
    template: 'strengthA',
    overrides: [],
    isRamping: false,
    ...overrides,
  };
}

/** Returns a strength session that started at 07:55 BST on `TODAY`, with loads that follow from `trainings`. */
export function createStartedSession(
  trainings: Training[] = [],
  overrides: Partial<Session> = {},
): Session {
  const template = overrides.template ?? 'strengthA';
  const { slots } = buildSession(createSessionRequest({ template }));
  return createSession({
    slots: applyLoadTargets(slots, createLoadContext(trainings, { template })),
    startedAt: `${overrides.date ?? TODAY}T06:55:00Z`,
    finishedAt: null,
    ...overrides,
  });
}

/** Returns logs for the first `setCount` sets of `session`, on target and 100 seconds apart. */
export function createLoggedSets(
  session: Session,
  setCount: number,
  overrides: Partial<SetLog> = {},
): SetLog[] {
  return listPositions(session.slots, [])
    .slice(0, setCount)
    .map(({ slot, setNumber }, index) =>
      createSetLog({
        ...suggestSetValues(slot, session.template, null),
        sessionId: session.id,
        slotId: slot.id,
        exerciseId: slot.exerciseId,
        date: session.date,
        setNumber,
        loggedAt: new Date(Date.parse(session.startedAt) + (index + 1) * 100_000).toISOString(),
        ...overrides,
      }),
    );
}

export function toRecords(trainings: Training[]): { sessions: Session[]; sets: SetLog[] } {
  return {
    sessions: trainings.map((training) => training.session),
    sets: trainings.flatMap((training) => training.sets),
  };
}

/** Returns a slot with the targets that progression gives it in `context`. */
export function createLoadedSlot(
  context: LoadContext,
  overrides: Partial<ExerciseSlot> = {},
): ExerciseSlot {
  const [slot] = applyLoadTargets([createSlot({ ...overrides, targetKg: null })], context);
  if (!slot) throw new Error('applyLoadTargets returned no slot.');
  return slot;
}

import type { OneRm, Session, SessionTemplate, SetLog } from '@/types/records';

import type { LiftHistory, LiftResult, SessionClass } from './types';

const SESSION_CLASSES: Record<SessionTemplate, SessionClass> = {
  strengthA: 'strength',
  strengthB: 'strength',
  maintenance: 'strength',
  prehab: 'strength',
  power: 'power',
  powerPrimer: 'power',
  speed: 'power',
  lightCombined: 'light',
  conditioning: 'light',
  recovery: 'light',
};

export function getSessionClass(template: SessionTemplate): SessionClass {
  return SESSION_CLASSES[template];
}

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function findSessionResults(session: Session, sessionSets: SetLog[]): LiftResult[] {
  const setsBySlot = new Map<string, SetLog[]>();
  for (const set of sessionSets) appendToGroup(setsBySlot, set.slotId, set);

  const sessionClass = getSessionClass(session.template);
  const results: LiftResult[] = [];
  for (const slot of session.slots) {
    const sets = setsBySlot.get(slot.id);
    if (sets) results.push({ sessionId: session.id, date: session.date, sessionClass, slot, sets });
  }
  return results;
}

interface TrainingRecords {
  sessions: Session[];
  sets: SetLog[];
  oneRms: OneRm[];
}

/** Indexes the records by exercise. Build it once and share it: the cost is linear in `sets`. */
export function buildLiftHistory({ sessions, sets, oneRms }: TrainingRecords): LiftHistory {
  const setsBySession = new Map<string, SetLog[]>();
  for (const set of sets) {
    if (!set.skipped) appendToGroup(setsBySession, set.sessionId, set);
  }

  const results = new Map<string, LiftResult[]>();
  for (const session of [...sessions].sort((first, second) =>
    compareStrings(first.startedAt, second.startedAt),
  )) {
    for (const result of findSessionResults(session, setsBySession.get(session.id) ?? [])) {
      appendToGroup(results, result.slot.exerciseId, result);
    }
  }

  const enteredOneRms = new Map<string, OneRm[]>();
  for (const oneRm of [...oneRms].sort((first, second) =>
    compareStrings(first.recordedAt, second.recordedAt),
  )) {
    appendToGroup(enteredOneRms, oneRm.exerciseId, oneRm);
  }
  return { results, enteredOneRms };
}

/** Returns the latest result of `exerciseId` in a session of `sessionClass`. */
export function findLatestClassResult(
  history: LiftHistory,
  exerciseId: string,
  sessionClass: SessionClass,
): LiftResult | null {
  return findLatestResult(history, exerciseId, (result) => result.sessionClass === sessionClass);
}

/** Returns the latest result of `exerciseId` that satisfies `predicate`. */
export function findLatestResult(
  history: LiftHistory,
  exerciseId: string,
  predicate: (result: LiftResult) => boolean = () => true,
): LiftResult | null {
  return history.results.get(exerciseId)?.findLast(predicate) ?? null;
}

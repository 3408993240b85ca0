import {
  createEmptyDecision,
  getNewPrehabKey,
  getWeekDecisionId,
  isEmptyDecision,
} from '@/domain/planning/decisions';
import { isWeekOverride } from '@/domain/planning/reasons';
import type { PlannedSession } from '@/domain/planning/types';
import { READINESS_OVERRIDE_KEY } from '@/domain/readiness/reasons';
import type { CalendarDate, Decision, SessionMinutes, TrainingLocation } from '@/types/records';

import { useRecordActions, useRecords } from '@/hooks/store/useRecords';
import { useTodayCheckIn } from '@/hooks/checkIn/useTodayCheckIn';

type SessionReference = Pick<PlannedSession, 'key' | 'weekStart'>;

/** Restores the decision that an action replaced. */
type Undo = () => void;

interface PlanActions {
  moveSession(session: SessionReference, date: CalendarDate): Undo;
  skipSession(session: SessionReference): Undo;
  unskipSession(session: SessionReference): Undo;
  /** Drops every move, skip, change and override of `session`. It removes an added prehab session. */
  resetSession(session: SessionReference): Undo;
  setRecovery(session: SessionReference, useRecovery: boolean): Undo;
  setEquipment(session: SessionReference, equipment: TrainingLocation): Undo;
  setMinutes(session: SessionReference, minutes: SessionMinutes): Undo;
  addPrehab(weekStart: CalendarDate, date: CalendarDate): Undo;
  /** Stores `overrideKey` where its rule reads it: the session, the week or today's check-in. */
  overrideSession(session: SessionReference, overrideKey: string): Undo;
  overrideWeek(weekStart: CalendarDate, overrideKey: string): Undo;
  resetWeekOverrides(weekStart: CalendarDate): Undo;
}

/** Returns the player's ways to change the plan. Each stores a decision, from which the plan follows. */
export function usePlanActions(): PlanActions {
  const decisions = useRecords('decisions');
  const checkIn = useTodayCheckIn();
  const { saveRecord, deleteRecord } = useRecordActions();

  function storeDecision(decision: Decision): void {
    if (isEmptyDecision(decision)) deleteRecord('decisions', decision);
    else saveRecord('decisions', decision);
  }

  function getDecision({ key, weekStart }: SessionReference): Decision {
    return decisions.find(({ id }) => id === key) ?? createEmptyDecision(key, weekStart);
  }

  function changeDecision(reference: SessionReference, changes: Partial<Decision>): Undo {
    const decision = getDecision(reference);
    storeDecision({ ...decision, ...changes });
    return () => storeDecision(decision);
  }

  function addOverride(reference: SessionReference, overrideKey: string): Undo {
    const overrides = [...new Set([...getDecision(reference).overrides, overrideKey])];
    return changeDecision(reference, { overrides });
  }

  function overrideWeek(weekStart: CalendarDate, overrideKey: string): Undo {
    return addOverride({ key: getWeekDecisionId(weekStart), weekStart }, overrideKey);
  }

  function overrideSession(session: SessionReference, overrideKey: string): Undo {
    if (isWeekOverride(overrideKey)) return overrideWeek(session.weekStart, overrideKey);
    if (overrideKey !== READINESS_OVERRIDE_KEY || !checkIn)
      return addOverride(session, overrideKey);
    saveRecord('checkIns', { ...checkIn, overridden: true });
    return () => saveRecord('checkIns', checkIn);
  }

  return {
    moveSession: (session, date) => changeDecision(session, { movedTo: date, skipped: false }),
    skipSession: (session) => changeDecision(session, { skipped: true }),
    unskipSession: (session) => changeDecision(session, { skipped: false }),
    resetSession: (session) =>
      changeDecision(session, createEmptyDecision(session.key, session.weekStart)),
    setRecovery: (session, useRecovery) => changeDecision(session, { useRecovery }),
    setEquipment: (session, equipment) => changeDecision(session, { equipment }),
    setMinutes: (session, minutes) => changeDecision(session, { minutes }),
    addPrehab: (weekStart, date) =>
      changeDecision({ key: getNewPrehabKey(weekStart, decisions), weekStart }, { movedTo: date }),
    overrideSession,
    overrideWeek,
    resetWeekOverrides: (weekStart) =>
      changeDecision({ key: getWeekDecisionId(weekStart), weekStart }, { overrides: [] }),
  };
}

import type { CalendarDate, Decision, SessionType } from '@/types/records';

export function getSessionKey(weekStart: CalendarDate, type: SessionType, index: number): string {
  return `${weekStart}:${type}:${index}`;
}

/** Returns the id of the decision that holds the overrides for a whole week. */
export function getWeekDecisionId(weekStart: CalendarDate): string {
  return `${weekStart}:week:0`;
}

/** Returns a decision that changes nothing. */
export function createEmptyDecision(id: string, weekStart: CalendarDate): Decision {
  return {
    id,
    weekStart,
    movedTo: null,
    skipped: false,
    useRecovery: false,
    equipment: null,
    minutes: null,
    overrides: [],
  };
}

export function isEmptyDecision(decision: Decision): boolean {
  return (
    decision.movedTo === null &&
    !decision.skipped &&
    !decision.useRecovery &&
    decision.equipment === null &&
    decision.minutes === null &&
    decision.overrides.length === 0
  );
}

/** Returns a key for an added prehab session that none of `decisions` has taken. */
export function getNewPrehabKey(weekStart: CalendarDate, decisions: Decision[]): string {
  let index = 0;
  while (decisions.some(({ id }) => id === getSessionKey(weekStart, 'prehab', index))) index += 1;
  return getSessionKey(weekStart, 'prehab', index);
}

export function isPrehabDecision(decision: Decision): boolean {
  return decision.id.includes(':prehab:');
}

/** Returns the week part of a session key. */
export function getKeyWeekStart(sessionKey: string): CalendarDate {
  return sessionKey.split(':')[0] ?? '';
}

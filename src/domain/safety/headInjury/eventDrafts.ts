import { toCalendarDate } from '@/domain/calendar';
import type { CalendarDate, Country, HeadInjuryEvent } from '@/types/records';

import { findCurrentCase, getActiveCases, getSymptomEventIds } from './deriveCases';
import { canAdvance, canClose } from './transitions';
import type { ClosureKind, HeadInjuryCase, Timestamp } from './types';

/** An event before it is given an id. */
export type EventDraft = Omit<HeadInjuryEvent, 'id'>;

export function toTimestamp(now: Date): Timestamp {
  return { date: toCalendarDate(now), recordedAt: now.toISOString() };
}

function createDraft(
  timestamp: Timestamp,
  fields: Pick<EventDraft, 'caseId' | 'kind'> & Partial<EventDraft>,
): EventDraft {
  return {
    ...timestamp,
    injuryDate: null,
    country: null,
    stage: null,
    symptoms: [],
    knownSymptomEventIds: [],
    ...fields,
  };
}

export function draftOpening(
  fields: { caseId: string; injuryDate: CalendarDate; country: Country },
  timestamp: Timestamp,
): EventDraft {
  return createDraft(timestamp, { ...fields, kind: 'opened' });
}

/** One check describes the player, so it is recorded in every active case. */
export function draftCheck(
  cases: HeadInjuryCase[],
  symptoms: string[],
  timestamp: Timestamp,
): EventDraft[] {
  const kind = symptoms.length > 0 ? 'symptoms' : 'clearCheck';
  return getActiveCases(cases).map(({ id }) =>
    createDraft(timestamp, { caseId: id, kind, symptoms }),
  );
}

/** Advances the current case together with any other active case at the same stage. */
export function draftAdvance(cases: HeadInjuryCase[], timestamp: Timestamp): EventDraft[] {
  const currentStage = findCurrentCase(cases)?.stage;
  return cases
    .filter((injuryCase) => injuryCase.stage === currentStage && canAdvance(injuryCase, timestamp))
    .map(({ id, stage }) =>
      createDraft(timestamp, { caseId: id, kind: 'advanced', stage: stage + 1 }),
    );
}

/** Closes one case, because a doctor's finding concerns one injury. Empty when it is not allowed. */
export function draftClosure(
  injuryCase: HeadInjuryCase,
  kind: ClosureKind,
  timestamp: Timestamp,
): EventDraft[] {
  if (!canClose(injuryCase, kind, timestamp)) return [];
  const knownSymptomEventIds = getSymptomEventIds(injuryCase);
  return [createDraft(timestamp, { caseId: injuryCase.id, kind, knownSymptomEventIds })];
}

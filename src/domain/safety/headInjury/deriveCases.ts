import { calculateAge, getLaterDate } from '@/domain/calendar';
import type { CalendarDate, HeadInjuryEvent } from '@/types/records';

import { compareInstants, isAfter } from '../instants';
import { getNextStage, getPreviousStage, type Stage, TIMELINES } from './timelines';
import { canAdvance, canClose, hasSymptomsSince } from './transitions';
import type { ClosureKind, HeadInjuryCase } from './types';

const HIGHEST_STAGE_AFTER_SYMPTOMS = 3;

/** Orders events of the same instant. Symptoms come last, so they win a tie with a closure. */
const KIND_ORDER: HeadInjuryEvent['kind'][] = [
  'opened',
  'clearCheck',
  'advanced',
  'doctorCleared',
  'ruledOut',
  'symptoms',
];

function compareEvents(first: HeadInjuryEvent, second: HeadInjuryEvent): number {
  return (
    compareInstants(first.recordedAt, second.recordedAt) ||
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
    first.id.localeCompare(second.id)
  );
}

/** A clock that was set ahead can lock training but cannot move a case towards closure. */
function isEffective(event: HeadInjuryEvent, now: Date): boolean {
  const isLocking = event.kind === 'opened' || event.kind === 'symptoms';
  return isLocking || !isAfter(event.recordedAt, now.toISOString());
}

function openCase(opening: HeadInjuryEvent, dateOfBirth: CalendarDate | null): HeadInjuryCase {
  const injuryDate = opening.injuryDate ?? opening.date;
  return {
    id: opening.caseId,
    injuryDate,
    openedAt: opening.recordedAt,
    timeline: TIMELINES[opening.country ?? 'other'],
    ageAtInjury: dateOfBirth === null ? null : calculateAge(dateOfBirth, injuryDate),
    stage: 1,
    stageStartedAt: opening.recordedAt,
    lastSymptomDate: null,
    symptomFreeSince: opening.date,
    lastClearCheckDate: null,
    closure: null,
    appliedEvents: [],
  };
}

function getStageAfterSymptoms(injuryCase: HeadInjuryCase, date: CalendarDate): Stage {
  const stage = hasSymptomsSince(injuryCase, date)
    ? injuryCase.stage
    : (getPreviousStage(injuryCase.stage) ?? injuryCase.stage);
  return stage > HIGHEST_STAGE_AFTER_SYMPTOMS ? HIGHEST_STAGE_AFTER_SYMPTOMS : stage;
}

function applySymptoms(injuryCase: HeadInjuryCase, event: HeadInjuryEvent): HeadInjuryCase {
  // Phones in different time zones can disagree on the day, so the later day is kept.
  const date = getLaterDate(event.date, injuryCase.symptomFreeSince);
  return {
    ...injuryCase,
    stage: getStageAfterSymptoms(injuryCase, date),
    stageStartedAt: isAfter(event.recordedAt, injuryCase.openedAt)
      ? event.recordedAt
      : injuryCase.openedAt,
    lastSymptomDate: date,
    symptomFreeSince: date,
    lastClearCheckDate: null,
    closure: null,
  };
}

/** A day with symptoms cannot become a clear day by repeating the check. */
function applyClearCheck(
  injuryCase: HeadInjuryCase,
  event: HeadInjuryEvent,
): HeadInjuryCase | null {
  if (injuryCase.closure !== null || hasSymptomsSince(injuryCase, event.date)) return null;
  return { ...injuryCase, lastClearCheckDate: event.date };
}

function applyAdvance(injuryCase: HeadInjuryCase, event: HeadInjuryEvent): HeadInjuryCase | null {
  const nextStage = getNextStage(injuryCase.stage);
  if (nextStage === null || event.stage !== nextStage || !canAdvance(injuryCase, event))
    return null;
  return { ...injuryCase, stage: nextStage, stageStartedAt: event.recordedAt };
}

/** Returns the ids of the symptom reports that a closure of `injuryCase` must take into account. */
export function getSymptomEventIds(injuryCase: HeadInjuryCase): string[] {
  return injuryCase.appliedEvents.filter(({ kind }) => kind === 'symptoms').map(({ id }) => id);
}

function applyClosure(
  injuryCase: HeadInjuryCase,
  event: HeadInjuryEvent,
  kind: ClosureKind,
): HeadInjuryCase | null {
  const knowsEverySymptom = getSymptomEventIds(injuryCase).every((id) =>
    event.knownSymptomEventIds.includes(id),
  );
  if (!knowsEverySymptom || !canClose(injuryCase, kind, event)) return null;
  return { ...injuryCase, closure: { kind, date: event.date } };
}

/** Returns the case after `event`, or null when the rules do not allow the event. */
function applyEvent(injuryCase: HeadInjuryCase, event: HeadInjuryEvent): HeadInjuryCase | null {
  switch (event.kind) {
    case 'opened':
      return { ...injuryCase, closure: null };
    case 'symptoms':
      return applySymptoms(injuryCase, event);
    case 'clearCheck':
      return applyClearCheck(injuryCase, event);
    case 'advanced':
      return applyAdvance(injuryCase, event);
    case 'doctorCleared':
    case 'ruledOut':
      return applyClosure(injuryCase, event, event.kind);
  }
}

function replayCase(
  opening: HeadInjuryEvent,
  events: HeadInjuryEvent[],
  dateOfBirth: CalendarDate | null,
): HeadInjuryCase {
  let injuryCase = openCase(opening, dateOfBirth);
  for (const event of events) {
    const nextCase = applyEvent(injuryCase, event);
    if (nextCase) injuryCase = { ...nextCase, appliedEvents: [...injuryCase.appliedEvents, event] };
  }
  return injuryCase;
}

/**
 * Replays `events` into cases, oldest first. Each event is checked against the merged history, so
 * the result depends neither on the order of `events` nor on what the writing phone knew.
 */
export function deriveCases(
  events: HeadInjuryEvent[],
  dateOfBirth: CalendarDate | null,
  now: Date,
): HeadInjuryCase[] {
  const sortedEvents = events.filter((event) => isEffective(event, now)).sort(compareEvents);
  const firstEvents = sortedEvents.filter(
    (event) => event === sortedEvents.find(({ caseId }) => caseId === event.caseId),
  );
  return firstEvents.map((firstEvent) => {
    const caseEvents = sortedEvents.filter(({ caseId }) => caseId === firstEvent.caseId);
    // A case whose `opened` event has not synced yet still locks, from its first event.
    const opening = caseEvents.find(({ kind }) => kind === 'opened') ?? firstEvent;
    return replayCase(opening, caseEvents, dateOfBirth);
  });
}

export function getActiveCases(cases: HeadInjuryCase[]): HeadInjuryCase[] {
  return cases.filter(({ closure }) => closure === null);
}

/** Returns the active case that governs the player: the lowest stage, then the latest opened. */
export function findCurrentCase(cases: HeadInjuryCase[]): HeadInjuryCase | null {
  const [currentCase] = getActiveCases(cases).sort(
    (first, second) =>
      first.stage - second.stage || compareInstants(second.openedAt, first.openedAt),
  );
  return currentCase ?? null;
}

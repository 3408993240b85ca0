import { addDays, toLocalInstant } from '@/domain/calendar';
import { deriveCases } from '@/domain/safety/headInjury/deriveCases';
import { toTimestamp } from '@/domain/safety/headInjury/eventDrafts';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import type { PainRestriction, SafetyStatus } from '@/domain/safety/types';
import type { HeadInjuryEvent, IllnessReport, PainReport, TimeOfDay } from '@/types/records';

import { TODAY } from './records';

export const ADULT_DATE_OF_BIRTH = '2001-05-20';

/** Returns the local instant `day` days after `TODAY`, which is day 0 of the factories' case. */
export function getCaseInstant(day: number, time: TimeOfDay = '08:00'): Date {
  return toLocalInstant(addDays(TODAY, day), time);
}

export function createHeadInjuryEvent(
  kind: HeadInjuryEvent['kind'],
  day: number,
  { time = '08:00', ...overrides }: Partial<HeadInjuryEvent> & { time?: TimeOfDay } = {},
): HeadInjuryEvent {
  const caseId = overrides.caseId ?? 'case';
  const timestamp = toTimestamp(getCaseInstant(day, time));
  return {
    id: `${caseId}-${kind}-${day}-${time}`,
    caseId,
    kind,
    ...timestamp,
    injuryDate: kind === 'opened' ? timestamp.date : null,
    country: kind === 'opened' ? 'england' : null,
    stage: null,
    symptoms: kind === 'symptoms' ? ['headache'] : [],
    knownSymptomEventIds: [],
    ...overrides,
  };
}

/** Returns a clear check on `day`, followed by an advance to `stage`. */
export function createAdvance(stage: number, day: number, time?: TimeOfDay): HeadInjuryEvent[] {
  return [
    createHeadInjuryEvent('clearCheck', day, { time }),
    createHeadInjuryEvent('advanced', day, { time, stage }),
  ];
}

/** The day on which an adult in England enters stages 2 to 6 at the earliest. */
const FASTEST_ADVANCE_DAYS = [1, 2, 8, 15, 21];

/** Returns the events of the fastest return to `stage` on England's timeline. */
export function createCaseEvents(
  stage: number,
  opening: Partial<HeadInjuryEvent> = {},
): HeadInjuryEvent[] {
  const advances = FASTEST_ADVANCE_DAYS.slice(0, stage - 1).flatMap((day, index) =>
    createAdvance(index + 2, day),
  );
  return [createHeadInjuryEvent('opened', 0, opening), ...advances];
}

/** Returns the first case in `events`, by default as it stands long after its last event. */
export function createHeadInjuryCase(
  events: HeadInjuryEvent[],
  { dateOfBirth = ADULT_DATE_OF_BIRTH as string | null, now = getCaseInstant(100) } = {},
): HeadInjuryCase {
  const [injuryCase] = deriveCases(events, dateOfBirth, now);
  if (!injuryCase) throw new Error('`events` holds no effective event.');
  return injuryCase;
}

export function createPainReport(overrides: Partial<PainReport> = {}): PainReport {
  return {
    id: 'pain',
    area: 'knee',
    score: 5,
    redFlags: [],
    reportedAt: getCaseInstant(0, '07:00').toISOString(),
    replacedReportIds: [],
    assessedAt: null,
    resolvedAt: null,
    ...overrides,
  };
}

export function createPainRestriction(overrides: Partial<PainRestriction> = {}): PainRestriction {
  return {
    reportId: 'pain',
    area: 'knee',
    score: 5,
    action: 'swap',
    hasRedFlag: false,
    ...overrides,
  };
}

export function createIllnessReport(overrides: Partial<IllnessReport> = {}): IllnessReport {
  return {
    id: 'illness',
    symptoms: ['fever'],
    reportedAt: getCaseInstant(0, '07:00').toISOString(),
    assessedAt: null,
    endedAt: null,
    ...overrides,
  };
}

export function createSafetyStatus(overrides: Partial<SafetyStatus> = {}): SafetyStatus {
  return {
    lock: null,
    painRestrictions: [],
    recoveryOffer: null,
    returnDates: [],
    pauses: [],
    ...overrides,
  };
}

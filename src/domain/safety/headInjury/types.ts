import type { CalendarDate, HeadInjuryEvent, Instant } from '@/types/records';

import type { Stage, Timeline } from './timelines';

/** A point in time with the player's local day. Every `HeadInjuryEvent` is one. */
export type Timestamp = Pick<HeadInjuryEvent, 'date' | 'recordedAt'>;

export type ClosureKind = 'doctorCleared' | 'ruledOut';

/** The state of one case, derived from its events and never stored. */
export interface HeadInjuryCase {
  id: string;
  injuryDate: CalendarDate;
  openedAt: Instant;
  timeline: Timeline;
  ageAtInjury: number | null;
  stage: Stage;
  /** The start of the 24 hours that the stage must last. Symptoms restart it. */
  stageStartedAt: Instant;
  lastSymptomDate: CalendarDate | null;
  /** `lastSymptomDate`, or the day the case opened. */
  symptomFreeSince: CalendarDate;
  /** Null once a later check has found symptoms. */
  lastClearCheckDate: CalendarDate | null;
  /** Null while the case is active. */
  closure: { kind: ClosureKind; date: CalendarDate } | null;
  /** The events that took effect, oldest first. */
  appliedEvents: HeadInjuryEvent[];
}

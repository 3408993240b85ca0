import type { BodyArea, CalendarDate, Instant, Reason } from '@/types/records';

/** Stops every session, the match warm-up and check-in jumps. It has no override. */
export interface TrainingLock {
  kind: 'headInjury' | 'emergency' | 'illness';
  reason: Reason;
  /** Null while the end is unknown, which locks every future day. */
  until: Instant | null;
}

/** The days of a past or current lock. Both ends are inclusive. */
export interface TrainingPause {
  start: CalendarDate;
  /** Null while the end is unknown. */
  end: CalendarDate | null;
}

/** What one open pain report does to the exercises that load its area. */
export interface PainRestriction {
  reportId: string;
  area: BodyArea;
  score: number;
  action: 'swap' | 'remove';
  /** A red-flag removal has no override. */
  hasRedFlag: boolean;
}

export interface SafetyStatus {
  lock: TrainingLock | null;
  painRestrictions: PainRestriction[];
  /** Set during a head cold, when the recovery version of a session is offered. */
  recoveryOffer: Reason | null;
  /** The days on which head-injury cases closed, in ascending order. The plan ramps up from each. */
  returnDates: CalendarDate[];
  /** Every lock that the player has had, in no fixed order. They can overlap. */
  pauses: TrainingPause[];
}

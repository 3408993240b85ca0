import type { CheckIn, ReadinessSignal } from '@/types/records';

export type RatingName = Exclude<ReadinessSignal, 'jump'>;

/** Each rating runs from 1 (worst) to 5 (best), soreness included. */
export type Ratings = Record<RatingName, number>;

/** What the player gives in one check-in. */
export type CheckInAnswers = Ratings & Pick<CheckIn, 'jumpsCm'>;

/** One accelerometer reading in the phone's own axes, in g, gravity included. */
export interface MotionSample {
  x: number;
  y: number;
  z: number;
  /** The sensor's clock, whose origin is arbitrary. */
  seconds: number;
}

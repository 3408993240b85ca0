import type { CalendarDate, CheckIn, ReadinessSignal } from '@/types/records';

import { calculateMean, calculateMedian, calculateStandardDeviation } from './statistics';
import type { CheckInAnswers, RatingName } from './types';

export const RATING_NAMES: RatingName[] = ['sleep', 'soreness', 'energy', 'mood'];
export const READINESS_SIGNALS: ReadinessSignal[] = [...RATING_NAMES, 'jump'];
export const MIN_RATING = 1;
export const MAX_RATING = 5;

/** The number of entries that a signal needs before it has a normal. */
export const MIN_BASELINE_COUNT = 7;
const MAX_BASELINE_COUNT = 28;

// Many players give the same rating for weeks. Without a floor their standard deviation is zero,
// and one step down would be an infinite z-score.
const RATING_DEVIATION_FLOOR = 0.75;
const JUMP_DEVIATION_FLOOR_CM = 1.5;
const JUMP_DEVIATION_FLOOR_FRACTION = 0.05;

export interface SignalNormal {
  mean: number;
  /** The standard deviation, raised to the signal's floor. */
  deviation: number;
}

/** Returns the rating, or the median jump in centimetres; null for a check-in with no jumps. */
export function getSignalValue(answers: CheckInAnswers, signal: ReadinessSignal): number | null {
  return signal === 'jump' ? calculateMedian(answers.jumpsCm) : answers[signal];
}

/** Returns the latest `MAX_BASELINE_COUNT` check-ins before `date`, oldest first. */
export function selectBaseline(checkIns: CheckIn[], date: CalendarDate): CheckIn[] {
  return checkIns
    .filter((checkIn) => checkIn.date < date)
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .slice(-MAX_BASELINE_COUNT);
}

/** Returns null while `baseline` has fewer than `MIN_BASELINE_COUNT` entries for `signal`. */
export function calculateNormal(baseline: CheckIn[], signal: ReadinessSignal): SignalNormal | null {
  const values = baseline
    .map((checkIn) => getSignalValue(checkIn, signal))
    .filter((value) => value !== null);
  if (values.length < MIN_BASELINE_COUNT) {
    return null;
  }
  const mean = calculateMean(values);
  const floor =
    signal === 'jump'
      ? Math.max(JUMP_DEVIATION_FLOOR_CM, mean * JUMP_DEVIATION_FLOOR_FRACTION)
      : RATING_DEVIATION_FLOOR;
  return { mean, deviation: Math.max(floor, calculateStandardDeviation(values)) };
}

/** A value within this many deviations of the mean is normal; the green cut-off is the same distance. */
export const NORMAL_Z_SCORE = 0.5;

export interface NormalBand {
  low: number;
  high: number;
}

export function getNormalBand({ mean, deviation }: SignalNormal): NormalBand {
  return { low: mean - NORMAL_Z_SCORE * deviation, high: mean + NORMAL_Z_SCORE * deviation };
}

import { calculateMean } from './statistics';
import type { MotionSample } from './types';

type Vector = Pick<MotionSample, 'x' | 'y' | 'z'>;

/** Acceleration along the resting gravity axis: 1 g standing and 0 g in free fall. */
export interface VerticalSample {
  g: number;
  seconds: number;
}

/** How long the player stands still before a jump, which also gives the direction of gravity. */
export const REST_SECONDS = 1;
/** Below this rate one sample is worth more than 2.5 cm of a typical jump. */
export const MIN_SAMPLE_RATE_HZ = 50;
/** The root mean square movement, in g, that still counts as standing still. */
const MAX_REST_MOVEMENT_G = 0.12;

function calculateMeanVector(samples: Vector[]): Vector {
  return {
    x: calculateMean(samples.map(({ x }) => x)),
    y: calculateMean(samples.map(({ y }) => y)),
    z: calculateMean(samples.map(({ z }) => z)),
  };
}

export function measureDurationSeconds(samples: { seconds: number }[]): number {
  return (samples.at(-1)?.seconds ?? 0) - (samples[0]?.seconds ?? 0);
}

/** Returns the delivered rate in whole hertz, or 0 for fewer than two samples. */
export function measureSampleRate(samples: MotionSample[]): number {
  const durationSeconds = measureDurationSeconds(samples);
  return durationSeconds > 0 ? Math.round((samples.length - 1) / durationSeconds) : 0;
}

/** Returns the last `REST_SECONDS` of `samples` if the phone was still for them, or else null. */
export function findRestSamples(samples: MotionSample[]): MotionSample[] | null {
  if (measureDurationSeconds(samples) < REST_SECONDS) {
    return null;
  }
  const startSeconds = (samples.at(-1)?.seconds ?? 0) - REST_SECONDS;
  const restSamples = samples.filter(({ seconds }) => seconds >= startSeconds);
  const mean = calculateMeanVector(restSamples);
  const squaredDistances = restSamples.map(
    ({ x, y, z }) => (x - mean.x) ** 2 + (y - mean.y) ** 2 + (z - mean.z) ** 2,
  );
  return Math.sqrt(calculateMean(squaredDistances)) <= MAX_REST_MOVEMENT_G ? restSamples : null;
}

/**
 * Projects `samples` onto the mean of their first `REST_SECONDS`. That mean reads +1 g whatever
 * the phone's tilt, its calibration error or the platform's sign for gravity.
 */
export function projectOntoGravity(samples: MotionSample[]): VerticalSample[] {
  const restEndSeconds = (samples[0]?.seconds ?? 0) + REST_SECONDS;
  const gravity = calculateMeanVector(samples.filter(({ seconds }) => seconds <= restEndSeconds));
  const squaredLength = gravity.x ** 2 + gravity.y ** 2 + gravity.z ** 2;
  return samples.map(({ x, y, z, seconds }) => ({
    g: (x * gravity.x + y * gravity.y + z * gravity.z) / squaredLength,
    seconds,
  }));
}

import { projectOntoGravity, type VerticalSample } from './motion';
import { calculateMean } from './statistics';
import type { MotionSample } from './types';

export type JumpDetection =
  | { kind: 'jump'; flightSeconds: number; heightCm: number }
  | { kind: 'outOfRange' }
  | { kind: 'noJump' };

export const GRAVITY_CM_PER_SECOND_SQUARED = 980.665;
const MIN_HEIGHT_CM = 8;
const MAX_HEIGHT_CM = 90;

/** A push-off and a landing both exceed this; a walk or a squat does not. */
const IMPACT_G = 1.9;
/** Below this the phone carries no weight. */
const UNLOADED_G = 0.3;
/** A minimum below this is the arms' recoil at take-off, and not noise in free fall. */
const TROUGH_G = -0.5;
/** The longest time from the push-off exceeding `IMPACT_G` to the phone being unloaded. */
const MAX_PUSH_OFF_SECONDS = 0.6;
const TROUGH_WINDOW_SECONDS = 0.15;
/** Samples within this of the lowest one make up the bottom of the trough. */
const TROUGH_DEPTH_G = 0.3;
/** The arms' rebound from the trough can exceed `IMPACT_G`, so no landing is accepted this soon. */
const MIN_FLIGHT_SECONDS = 0.18;
const MAX_LANDING_RISE_SECONDS = 0.15;
/** The time from first contact to `UNLOADED_G` in a landing that peaks after 30 to 70 ms. */
const LANDING_ONSET_SECONDS = 0.007;
/** A real flight ends in free fall for at least this long; a shake passes straight through 0 g. */
const FREE_FALL_SECONDS = 0.07;
const FREE_FALL_TOLERANCE_G = 0.45;
/** Any movement on the ground averages 1 g. */
const MAX_MEAN_FLIGHT_G = 0.75;
/** The player is upright again in this period after landing, which a repeated movement is not. */
const SETTLE_DELAY_SECONDS = 0.6;
const SETTLE_SECONDS = 0.5;
const SETTLE_TOLERANCE_G = 0.4;

/** Assumes the same posture at take-off and landing: tucking the knees overestimates the height. */
function calculateJumpHeight(flightSeconds: number): number {
  return (GRAVITY_CM_PER_SECOND_SQUARED * flightSeconds ** 2) / 8;
}

function isUnloaded({ g }: VerticalSample): boolean {
  return g < UNLOADED_G;
}

function selectPeriod(
  trace: VerticalSample[],
  startSeconds: number,
  durationSeconds: number,
): VerticalSample[] {
  return trace.filter(
    ({ seconds }) => seconds >= startSeconds && seconds <= startSeconds + durationSeconds,
  );
}

/** Returns whether `samples` stay, on average, within `toleranceG` of `expectedG`. */
function isSteadyAt(samples: VerticalSample[], expectedG: number, toleranceG: number): boolean {
  return calculateMean(samples.map(({ g }) => Math.abs(g - expectedG))) <= toleranceG;
}

/** Returns the last time up to `endSeconds` at which `trace` passed `UNLOADED_G`, in either direction. */
function findLastCrossing(trace: VerticalSample[], endSeconds: number): number | null {
  for (let index = trace.length - 1; index > 0; index -= 1) {
    const before = trace[index - 1];
    const after = trace[index];
    if (
      before &&
      after &&
      after.seconds <= endSeconds &&
      isUnloaded(before) !== isUnloaded(after)
    ) {
      const fraction = (UNLOADED_G - before.g) / (after.g - before.g);
      return before.seconds + fraction * (after.seconds - before.seconds);
    }
  }
  return null;
}

/** Returns the depth-weighted centre of the trough, which noise moves less than its lowest sample. */
function findTroughCentre(samples: VerticalSample[], lowestG: number): number {
  const weighted = samples.map(({ g, seconds }) => ({
    seconds,
    weight: Math.max(0, lowestG + TROUGH_DEPTH_G - g),
  }));
  return (
    calculateMean(weighted.map(({ seconds, weight }) => seconds * weight)) /
    calculateMean(weighted.map(({ weight }) => weight))
  );
}

/** Take-off is the trough after the push-off or, with the phone held rigidly, the start of free fall. */
function findTakeOff(trace: VerticalSample[]): number | null {
  const pushOff = trace.find(({ g }) => g > IMPACT_G);
  if (!pushOff) {
    return null;
  }
  const unloaded = selectPeriod(trace, pushOff.seconds, MAX_PUSH_OFF_SECONDS).find(isUnloaded);
  if (!unloaded) {
    return null;
  }
  const samples = selectPeriod(trace, unloaded.seconds, TROUGH_WINDOW_SECONDS);
  const lowestG = Math.min(...samples.map(({ g }) => g));
  return lowestG < TROUGH_G
    ? findTroughCentre(samples, lowestG)
    : findLastCrossing(trace, unloaded.seconds);
}

/** Returns the start of the rise from free fall to the first impact after take-off. */
function findLanding(trace: VerticalSample[], takeOffSeconds: number): number | null {
  const impact = trace.find(
    ({ g, seconds }) => seconds > takeOffSeconds + MIN_FLIGHT_SECONDS && g > IMPACT_G,
  );
  if (!impact) {
    return null;
  }
  const loadedSeconds = findLastCrossing(trace, impact.seconds);
  if (loadedSeconds === null || impact.seconds - loadedSeconds > MAX_LANDING_RISE_SECONDS) {
    return null;
  }
  return loadedSeconds - LANDING_ONSET_SECONDS;
}

function isFlight(
  trace: VerticalSample[],
  takeOffSeconds: number,
  landingSeconds: number,
): boolean {
  const flight = selectPeriod(trace, takeOffSeconds, landingSeconds - takeOffSeconds);
  const flightEnd = selectPeriod(trace, landingSeconds - FREE_FALL_SECONDS, FREE_FALL_SECONDS);
  return (
    calculateMean(flight.map(({ g }) => g)) <= MAX_MEAN_FLIGHT_G &&
    isSteadyAt(flightEnd, 0, FREE_FALL_TOLERANCE_G)
  );
}

function hasSettled(trace: VerticalSample[], landingSeconds: number): boolean {
  const startSeconds = landingSeconds + SETTLE_DELAY_SECONDS;
  const isRecorded = (trace.at(-1)?.seconds ?? 0) >= startSeconds + SETTLE_SECONDS;
  return (
    isRecorded &&
    isSteadyAt(selectPeriod(trace, startSeconds, SETTLE_SECONDS), 1, SETTLE_TOLERANCE_G)
  );
}

/**
 * Times one countermovement jump in `samples`, which start with `REST_SECONDS` of standing still.
 * A free-fall threshold alone cannot do this: the arms keep a chest-held phone near 1 g for half
 * of the flight. The result is `noJump` until the samples also cover the player settling.
 */
export function detectJump(samples: MotionSample[]): JumpDetection {
  const trace = projectOntoGravity(samples);
  const takeOffSeconds = findTakeOff(trace);
  if (takeOffSeconds === null) {
    return { kind: 'noJump' };
  }
  const landingSeconds = findLanding(trace, takeOffSeconds);
  if (
    landingSeconds === null ||
    !isFlight(trace, takeOffSeconds, landingSeconds) ||
    !hasSettled(trace, landingSeconds)
  ) {
    return { kind: 'noJump' };
  }

  const flightSeconds = landingSeconds - takeOffSeconds;
  const heightCm = Math.round(calculateJumpHeight(flightSeconds) * 10) / 10;
  if (heightCm < MIN_HEIGHT_CM || heightCm > MAX_HEIGHT_CM) {
    return { kind: 'outOfRange' };
  }
  return { kind: 'jump', flightSeconds, heightCm };
}

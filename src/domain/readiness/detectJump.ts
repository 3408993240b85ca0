import { projectOntoGravity, type VerticalSample } from './motion';
import { calculateMean } from './statistics';
import type { MotionSample } from './types';

export type JumpDetection =
  | { kind: 'jump'; flightSeconds: number; heightCm: number }
  | { kind: 'outOfRange' }
  | { kind: 'noJump' };

const GRAVITY_CM_PER_SECOND_SQUARED = 980.665;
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
/** The arms' rebound from the trough can exceed `IMPACT_G`, so no landing is accepted this soon. */
const MIN_FLIGHT_SECONDS = 0.18;
const MAX_LANDING_RISE_SECONDS = 0.15;
/** A real flight ends in free fall for at least this long; a shake passes straight through 0 g. */
const FREE_FALL_SECONDS = 0.07;
const FREE_FALL_TOLERANCE_G = 0.45;
/** The player is upright again in this period after landing, which a repeated movement is not. */
const SETTLE_START_SECONDS = 0.6;
const SETTLE_END_SECONDS = 1.1;
const SETTLE_TOLERANCE_G = 0.4;

/** Assumes the same posture at take-off and landing: tucking the knees overestimates the height. */
export function calculateJumpHeight(flightSeconds: number): number {
  return (GRAVITY_CM_PER_SECOND_SQUARED * flightSeconds ** 2) / 8;
}

function selectPeriod(trace: VerticalSample[], start: number, end: number): VerticalSample[] {
  return trace.filter(({ seconds }) => seconds >= start && seconds <= end);
}

/** Returns whether `samples` stay, on average, within `toleranceG` of `expectedG`. */
function isSteadyAt(samples: VerticalSample[], expectedG: number, toleranceG: number): boolean {
  return calculateMean(samples.map(({ g }) => Math.abs(g - expectedG))) <= toleranceG;
}

/** Returns the time at which the line from `trace[index]` to the next sample passes `UNLOADED_G`. */
function interpolateCrossing(trace: VerticalSample[], index: number): number | null {
  const before = trace[index];
  const after = trace[index + 1];
  if (!before || !after) {
    return null;
  }
  const fraction = (UNLOADED_G - before.g) / (after.g - before.g);
  return before.seconds + fraction * (after.seconds - before.seconds);
}

/** Returns the time of the lowest point, from a parabola through the lowest sample and its neighbours. */
function interpolateMinimum(trace: VerticalSample[], lowest: VerticalSample): number {
  const index = trace.indexOf(lowest);
  const before = trace[index - 1];
  const after = trace[index + 1];
  if (!before || !after || before.g <= lowest.g || after.g < lowest.g) {
    return lowest.seconds;
  }
  // A parabola's slope is linear in time, and equals each chord's slope at the chord's midpoint.
  const fallingSlope = (lowest.g - before.g) / (lowest.seconds - before.seconds);
  const risingSlope = (after.g - lowest.g) / (after.seconds - lowest.seconds);
  const fraction = fallingSlope / (fallingSlope - risingSlope);
  return (before.seconds + lowest.seconds + fraction * (after.seconds - before.seconds)) / 2;
}

/** Take-off is the trough after the push-off or, with the phone held rigidly, the start of free fall. */
function findTakeOff(trace: VerticalSample[], pushOffSeconds: number): number | null {
  const unloadedIndex = trace.findIndex(
    ({ g, seconds }) => seconds > pushOffSeconds && g < UNLOADED_G,
  );
  const unloadedSeconds = interpolateCrossing(trace, unloadedIndex - 1);
  if (unloadedSeconds === null || unloadedSeconds - pushOffSeconds > MAX_PUSH_OFF_SECONDS) {
    return null;
  }
  const [lowest] = selectPeriod(
    trace,
    unloadedSeconds,
    unloadedSeconds + TROUGH_WINDOW_SECONDS,
  ).sort((first, second) => first.g - second.g);
  return lowest && lowest.g < TROUGH_G ? interpolateMinimum(trace, lowest) : unloadedSeconds;
}

/** The landing starts where the rise from free fall to the next impact passes `UNLOADED_G`. */
function findLanding(trace: VerticalSample[], takeOffSeconds: number): number | null {
  const impact = trace.find(
    ({ g, seconds }) => seconds > takeOffSeconds + MIN_FLIGHT_SECONDS && g > IMPACT_G,
  );
  if (!impact) {
    return null;
  }
  const lastUnloaded = selectPeriod(
    trace,
    impact.seconds - MAX_LANDING_RISE_SECONDS,
    impact.seconds,
  )
    .filter(({ g }) => g < UNLOADED_G)
    .at(-1);
  return lastUnloaded ? interpolateCrossing(trace, trace.indexOf(lastUnloaded)) : null;
}

function endsInFreeFall(trace: VerticalSample[], landingSeconds: number): boolean {
  const samples = selectPeriod(trace, landingSeconds - FREE_FALL_SECONDS, landingSeconds);
  return isSteadyAt(samples, 0, FREE_FALL_TOLERANCE_G);
}

function hasSettled(trace: VerticalSample[], landingSeconds: number): boolean {
  const endSeconds = landingSeconds + SETTLE_END_SECONDS;
  const samples = selectPeriod(trace, landingSeconds + SETTLE_START_SECONDS, endSeconds);
  const isRecorded = (trace.at(-1)?.seconds ?? 0) >= endSeconds;
  return isRecorded && isSteadyAt(samples, 1, SETTLE_TOLERANCE_G);
}

/**
 * Times one countermovement jump in `samples`, which start with `REST_SECONDS` of standing still.
 * A free-fall threshold alone cannot do this: the arms keep a chest-held phone near 1 g for half
 * of the flight. The result is `noJump` until the samples also cover the player settling.
 */
export function detectJump(samples: MotionSample[]): JumpDetection {
  const trace = projectOntoGravity(samples);
  const pushOff = trace.find(({ g }) => g > IMPACT_G);
  const takeOffSeconds = pushOff ? findTakeOff(trace, pushOff.seconds) : null;
  if (takeOffSeconds === null) {
    return { kind: 'noJump' };
  }
  const landingSeconds = findLanding(trace, takeOffSeconds);
  if (
    landingSeconds === null ||
    !endsInFreeFall(trace, landingSeconds) ||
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

import type { MotionSample } from '@/domain/readiness/types';

/** Vertical acceleration in g, gravity included, as a function of seconds since the movement began. */
type Waveform = (seconds: number) => number;
type Keyframe = [seconds: number, g: number];

interface RecordingOptions {
  seed: number;
  rateHz: number;
  /** Standard deviation of the noise on each axis, in g. */
  noiseG: number;
  /** Angle between the phone's long axis and the vertical. */
  tiltDegrees: number;
  /** -1 for iOS, 1 for Android. */
  gravitySign: 1 | -1;
  /** Time spent standing still before the movement. */
  restSeconds: number;
}

interface JumpShape {
  flightSeconds: number;
  pushOffG: number;
  /** Time from the push-off peak to take-off. */
  takeOffDelaySeconds: number;
  troughG: number;
  /** Acceleration from the arms during the first half of the flight. */
  armG: number;
  landingG: number;
  landingRiseSeconds: number;
}

const DEFAULT_RECORDING: RecordingOptions = {
  seed: 1,
  rateHz: 100,
  noiseG: 0.02,
  tiltDegrees: 15,
  gravitySign: -1,
  restSeconds: 1.5,
};

/** The figures of a recorded 25 cm jump with the phone held at the chest. */
const DEFAULT_JUMP: JumpShape = {
  flightSeconds: 0.453,
  pushOffG: 4.4,
  takeOffDelaySeconds: 0.17,
  troughG: -2.8,
  armG: 1,
  landingG: 4,
  landingRiseSeconds: 0.05,
};

const MOVEMENT_SECONDS = 5;
/** A timestamp differs from its nominal time by up to this fraction of the sampling interval. */
const TIMESTAMP_JITTER = 0.3;

/** Returns a Park-Miller generator of numbers in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Joins `keyframes` with half cosines, and returns 1 g outside them. */
export function interpolateKeyframes(keyframes: Keyframe[]): Waveform {
  return (seconds) => {
    const endIndex = keyframes.findIndex(([keyframeSeconds]) => keyframeSeconds > seconds);
    const start = keyframes[endIndex - 1];
    const end = keyframes[endIndex];
    if (!start || !end) {
      return 1;
    }
    const fraction = (seconds - start[0]) / (end[0] - start[0]);
    return start[1] + ((end[1] - start[1]) * (1 - Math.cos(Math.PI * fraction))) / 2;
  };
}

/** Samples `waveform` as a phone would: tilted, noisy and at uneven times. */
export function recordWaveform(
  waveform: Waveform,
  options: Partial<RecordingOptions> = {},
): MotionSample[] {
  const { seed, rateHz, noiseG, tiltDegrees, gravitySign, restSeconds } = {
    ...DEFAULT_RECORDING,
    ...options,
  };
  const random = createRandom(seed);
  // The Box-Muller transform gives a normal distribution.
  const drawNoise = (): number =>
    noiseG * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const sampleCount = Math.round((restSeconds + MOVEMENT_SECONDS) * rateHz);

  return Array.from({ length: sampleCount }, (_, index) => {
    const seconds = (index + (2 * random() - 1) * TIMESTAMP_JITTER) / rateHz;
    const verticalG = gravitySign * (seconds < restSeconds ? 1 : waveform(seconds - restSeconds));
    return {
      x: drawNoise(),
      y: verticalG * Math.cos(tiltRadians) + drawNoise(),
      z: verticalG * Math.sin(tiltRadians) + drawNoise(),
      seconds,
    };
  });
}

export function createJumpWaveform(overrides: Partial<JumpShape> = {}): Waveform {
  const shape = { ...DEFAULT_JUMP, ...overrides };
  const pushOff = 0.7;
  const takeOff = pushOff + shape.takeOffDelaySeconds;
  const landing = takeOff + shape.flightSeconds;
  return interpolateKeyframes([
    [0, 1],
    [0.25, 0.35],
    [0.5, 1.6],
    [pushOff, shape.pushOffG],
    [takeOff, shape.troughG],
    [takeOff + 0.09, shape.armG],
    [takeOff + shape.flightSeconds * 0.45, shape.armG * 0.9],
    [takeOff + shape.flightSeconds * 0.6, 0],
    [landing, 0],
    [landing + shape.landingRiseSeconds, shape.landingG],
    [landing + 0.2, 1.5],
    [landing + 0.4, 0.45],
    [landing + 0.7, 1],
  ]);
}

/** Returns a steady oscillation around 1 g: a walk at about 2 Hz and 0.4 g, or a shake above 1 g. */
export function createOscillationWaveform(frequencyHz: number, amplitudeG: number): Waveform {
  return (seconds) => 1 + amplitudeG * Math.sin(2 * Math.PI * frequencyHz * seconds);
}

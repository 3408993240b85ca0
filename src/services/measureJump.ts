import { detectJump, type JumpDetection } from '@/domain/readiness/detectJump';
import {
  findRestSamples,
  measureDurationSeconds,
  measureSampleRate,
  MIN_SAMPLE_RATE_HZ,
  REST_SECONDS,
} from '@/domain/readiness/motion';
import type { MotionSample } from '@/domain/readiness/types';

import type { MotionSensor } from './motionSensor';

export type JumpMeasurement =
  JumpDetection | { kind: 'notStill' } | { kind: 'tooSlow' } | { kind: 'unavailable' };

interface JumpCallbacks {
  /** Called once the player has stood still, which is their moment to jump. */
  onReady: () => void;
  onResult: (measurement: JumpMeasurement) => void;
}

const POLL_INTERVAL_MS = 100;
const FIRST_SAMPLE_TIMEOUT_MS = 3000;
const REST_TIMEOUT_MS = 8000;
const JUMP_TIMEOUT_MS = 6000;

/** Returns why the wait for stillness must end, or null if it can go on. */
function findRestFailure(samples: MotionSample[], elapsedMs: number): JumpMeasurement | null {
  if (samples.length === 0) {
    return elapsedMs >= FIRST_SAMPLE_TIMEOUT_MS ? { kind: 'unavailable' } : null;
  }
  const isRateKnown = measureDurationSeconds(samples) >= REST_SECONDS;
  if (isRateKnown && measureSampleRate(samples) < MIN_SAMPLE_RATE_HZ) {
    return { kind: 'tooSlow' };
  }
  return elapsedMs >= REST_TIMEOUT_MS ? { kind: 'notStill' } : null;
}

/** Waits for the player to stand still, then measures one jump. Returns a function that cancels. */
export function measureJump(
  sensor: MotionSensor,
  { onReady, onResult }: JumpCallbacks,
): () => void {
  let samples: MotionSample[] = [];
  let isReady = false;
  let elapsedMs = 0;

  const unsubscribe = sensor.subscribe((sample) => samples.push(sample));
  const timer = setInterval(() => {
    elapsedMs += POLL_INTERVAL_MS;
    const measurement = isReady ? pollForJump() : pollForRest();
    if (measurement) {
      stopMeasuring();
      onResult(measurement);
    }
  }, POLL_INTERVAL_MS);

  function stopMeasuring(): void {
    clearInterval(timer);
    unsubscribe();
  }

  function pollForRest(): JumpMeasurement | null {
    const failure = findRestFailure(samples, elapsedMs);
    const restSamples = findRestSamples(samples);
    if (!failure && restSamples) {
      samples = restSamples;
      isReady = true;
      elapsedMs = 0;
      onReady();
    }
    return failure;
  }

  function pollForJump(): JumpMeasurement | null {
    const detection = detectJump(samples);
    return detection.kind !== 'noJump' || elapsedMs >= JUMP_TIMEOUT_MS ? detection : null;
  }

  return stopMeasuring;
}

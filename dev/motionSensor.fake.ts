import { GRAVITY_CM_PER_SECOND_SQUARED } from '@/domain/readiness/detectJump';
import type { MotionSample } from '@/domain/readiness/types';
import type { MotionAccess, MotionSensor } from '@/services/motionSensor';

import { createJumpWaveform, recordWaveform } from './motionTraces';

export interface FakeMotionSensorOptions {
  access?: MotionAccess;
  rateHz?: number;
  /** One entry per subscription, repeated in order. A null entry is a player who stands still. */
  jumpsCm?: (number | null)[];
}

const DELIVERY_INTERVAL_MS = 50;

function generateTrace(heightCm: number | null, rateHz: number, seed: number): MotionSample[] {
  if (heightCm === null) {
    return recordWaveform(() => 1, { rateHz, seed });
  }
  const flightSeconds = Math.sqrt((8 * heightCm) / GRAVITY_CM_PER_SECOND_SQUARED);
  return recordWaveform(createJumpWaveform({ flightSeconds }), { rateHz, seed, restSeconds: 2 });
}

/** Returns a sensor that replays one generated trace in real time to each subscriber. */
export function createFakeMotionSensor({
  access = 'granted',
  rateHz = 100,
  jumpsCm = [34, 36, 35],
}: FakeMotionSensorOptions = {}): MotionSensor {
  let subscriptionCount = 0;

  return {
    requestAccess: () => Promise.resolve(access),

    subscribe(listener) {
      const heightCm = jumpsCm[subscriptionCount % jumpsCm.length] ?? null;
      subscriptionCount += 1;
      const pendingSamples = generateTrace(heightCm, rateHz, subscriptionCount);
      let elapsedSeconds = 0;

      const timer = setInterval(() => {
        elapsedSeconds += DELIVERY_INTERVAL_MS / 1000;
        const dueCount = pendingSamples.filter(({ seconds }) => seconds <= elapsedSeconds).length;
        pendingSamples.splice(0, dueCount).forEach((sample) => listener(sample));
      }, DELIVERY_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

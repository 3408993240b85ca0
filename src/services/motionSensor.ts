import { Accelerometer } from 'expo-sensors';

import type { MotionSample } from '@/domain/readiness/types';

export type MotionAccess = 'granted' | 'denied' | 'unavailable';

export interface MotionSensor {
  requestAccess(): Promise<MotionAccess>;
  /**
   * Calls `listener` with each sample until the returned function is called. iOS and Android
   * report gravity with opposite signs, so a consumer takes "up" from samples at rest.
   */
  subscribe(listener: (sample: MotionSample) => void): () => void;
}

// Android forwards a sample only when more than this interval has passed, so 4 ms allows 200 Hz.
// iOS clamps the interval to its fastest rate, about 100 Hz.
const UPDATE_INTERVAL_MS = 4;

export const deviceMotionSensor: MotionSensor = {
  async requestAccess() {
    if (!(await Accelerometer.isAvailableAsync())) {
      return 'unavailable';
    }
    const { granted } = await Accelerometer.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  subscribe(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, seconds: timestamp }),
    );
    return () => subscription.remove();
  },
};

import type { CheckIn, ReadinessSignal } from '@/types/records';

import {
  calculateNormal,
  getNormalBand,
  getSignalValue,
  READINESS_SIGNALS,
  type SignalNormal,
} from './baseline';

type SignalLevel = 'below' | 'normal' | 'above';

export interface SignalComparison {
  signal: ReadinessSignal;
  value: number;
  /** Null until the signal has a normal. */
  change: { amount: number; level: SignalLevel } | null;
}

function getSignalLevel(value: number, normal: SignalNormal): SignalLevel {
  const { low, high } = getNormalBand(normal);
  if (value < low) return 'below';
  return value > high ? 'above' : 'normal';
}

/** Compares each signal that `checkIn` holds with its normal in `baseline`. */
export function compareSignals(checkIn: CheckIn, baseline: CheckIn[]): SignalComparison[] {
  return READINESS_SIGNALS.flatMap((signal) => {
    const value = getSignalValue(checkIn, signal);
    if (value === null) return [];
    const normal = calculateNormal(baseline, signal);
    const change = normal && { amount: value - normal.mean, level: getSignalLevel(value, normal) };
    return [{ signal, value, change }];
  });
}

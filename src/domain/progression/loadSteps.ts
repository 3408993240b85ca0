import type { Implement } from '@/domain/programme/types';

export interface LoadScale {
  stepKg: number;
  /** The mass of the implement with nothing added. */
  emptyKg: number;
  /** A heavier entry is taken for a typing error. */
  maxKg: number;
}

const LOAD_SCALES: Partial<Record<Implement, LoadScale>> = {
  barbell: { stepKg: 2.5, emptyKg: 20, maxKg: 500 },
  trapBar: { stepKg: 2.5, emptyKg: 25, maxKg: 500 },
  landmine: { stepKg: 2.5, emptyKg: 0, maxKg: 200 },
  dumbbell: { stepKg: 2, emptyKg: 2, maxKg: 100 },
  cable: { stepKg: 2.5, emptyKg: 2.5, maxKg: 200 },
  medicineBall: { stepKg: 1, emptyKg: 2, maxKg: 30 },
  sled: { stepKg: 5, emptyKg: 0, maxKg: 500 },
  backpack: { stepKg: 1, emptyKg: 0, maxKg: 50 },
};

const MAX_INCREASE_FRACTION = 0.1;

/** Returns null for an implement that takes no load. */
export function getLoadScale(implement: Implement): LoadScale | null {
  return LOAD_SCALES[implement] ?? null;
}

export function roundToStep(kg: number, stepKg: number): number {
  return Math.round(kg / stepKg) * stepKg;
}

/** Returns the load nearest to `kg` that the implement can be set to. */
export function roundLoad(kg: number, scale: LoadScale): number {
  return Math.max(scale.emptyKg, roundToStep(kg, scale.stepKg));
}

/** Adds `increaseKg` in whole steps: at most 10% of `kg`, but at least one step. */
export function increaseLoad(kg: number, increaseKg: number, { stepKg }: LoadScale): number {
  const limitedKg = Math.min(increaseKg, kg * MAX_INCREASE_FRACTION);
  const stepCount = Math.max(1, Math.floor(limitedKg / stepKg));
  return roundToStep(kg, stepKg) + stepCount * stepKg;
}

/** Takes `fraction` off `kg`: at least one step, but not below the empty implement. */
export function decreaseLoad(kg: number, fraction: number, scale: LoadScale): number {
  const decreasedKg = Math.min(
    roundToStep(kg * (1 - fraction), scale.stepKg),
    roundToStep(kg, scale.stepKg) - scale.stepKg,
  );
  // A player on a 15 kg training bar is already below `emptyKg`, and must not be moved up to it.
  return Math.max(decreasedKg, Math.min(kg, scale.emptyKg));
}

import type { Implement } from '@/domain/programme/types';

export interface LoadScale {
  stepKg: number;
  /** Up to this load the step is 1 kg instead, as on a dumbbell rack. */
  fineStepLimitKg?: number;
  /** The mass of the implement with nothing added. */
  emptyKg: number;
  /** A heavier entry is taken for a typing error. */
  maxKg: number;
}

const LOAD_SCALES: Partial<Record<Implement, LoadScale>> = {
  barbell: { stepKg: 2.5, emptyKg: 20, maxKg: 500 },
  trapBar: { stepKg: 2.5, emptyKg: 25, maxKg: 500 },
  landmine: { stepKg: 2.5, emptyKg: 0, maxKg: 200 },
  dumbbell: { stepKg: 2, fineStepLimitKg: 10, emptyKg: 2, maxKg: 100 },
  cable: { stepKg: 2.5, emptyKg: 2.5, maxKg: 200 },
  medicineBall: { stepKg: 1, emptyKg: 2, maxKg: 30 },
  sled: { stepKg: 5, emptyKg: 0, maxKg: 500 },
  backpack: { stepKg: 1, emptyKg: 0, maxKg: 50 },
};

const FINE_STEP_KG = 1;
const MAX_INCREASE_FRACTION = 0.1;

/** Returns null for an implement that takes no load. */
export function getLoadScale(implement: Implement): LoadScale | null {
  return LOAD_SCALES[implement] ?? null;
}

export function roundToStep(kg: number, stepKg: number): number {
  return Math.round(kg / stepKg) * stepKg;
}

/** Returns the step from `kg` to the next heavier load, or to the next lighter if `direction` is -1. */
export function getStepKg(
  kg: number,
  scale: Pick<LoadScale, 'stepKg' | 'fineStepLimitKg'>,
  direction: 1 | -1 = 1,
): number {
  const limitKg = scale.fineStepLimitKg ?? -Infinity;
  const isFineStep = direction === 1 ? kg < limitKg : kg <= limitKg;
  return isFineStep ? FINE_STEP_KG : scale.stepKg;
}

function roundToScale(kg: number, scale: LoadScale): number {
  return roundToStep(kg, getStepKg(kg, scale));
}

/** Returns the load nearest to `kg` that the implement can be set to. */
export function roundLoad(kg: number, scale: LoadScale): number {
  return Math.max(scale.emptyKg, roundToScale(kg, scale));
}

/** Adds `increaseKg` in whole steps: at most 10% of `kg`, but at least one step. */
export function increaseLoad(kg: number, increaseKg: number, scale: LoadScale): number {
  const roundedKg = roundToScale(kg, scale);
  const stepKg = getStepKg(roundedKg, scale);
  const limitedKg = Math.min(increaseKg, kg * MAX_INCREASE_FRACTION);
  const stepCount = Math.max(1, Math.floor(limitedKg / stepKg));
  return roundedKg + stepCount * stepKg;
}

/** Takes `fraction` off `kg`: at least one step, but not below the empty implement. */
export function decreaseLoad(kg: number, fraction: number, scale: LoadScale): number {
  const roundedKg = roundToScale(kg, scale);
  const decreasedKg = Math.min(
    roundToScale(kg * (1 - fraction), scale),
    roundedKg - getStepKg(roundedKg, scale, -1),
  );
  // A player on a 15 kg training bar is already below `emptyKg`, and must not be moved up to it.
  return Math.max(decreasedKg, Math.min(kg, scale.emptyKg));
}

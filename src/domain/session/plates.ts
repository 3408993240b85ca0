import type { Implement } from '@/domain/programme/types';
import { getLoadScale } from '@/domain/progression/loadSteps';

const PLATE_SIZES_KG = [25, 20, 15, 10, 5, 2.5, 1.25] as const;

export type PlateKg = (typeof PLATE_SIZES_KG)[number];

export interface BarLoading {
  barKg: number;
  /** Heaviest first. */
  platesPerSide: PlateKg[];
  /** The part of the total that standard plates cannot make up. */
  remainderKg: number;
}

/** Returns null for an implement that is not a bar, and for a load below the empty bar. */
export function calculateBarLoading(totalKg: number, implement: Implement): BarLoading | null {
  const scale = implement === 'barbell' || implement === 'trapBar' ? getLoadScale(implement) : null;
  if (!scale || totalKg < scale.emptyKg) return null;

  const platesPerSide: PlateKg[] = [];
  let remainingKg = (totalKg - scale.emptyKg) / 2;
  for (const plateKg of PLATE_SIZES_KG) {
    while (remainingKg >= plateKg) {
      platesPerSide.push(plateKg);
      remainingKg -= plateKg;
    }
  }
  return { barKg: scale.emptyKg, platesPerSide, remainderKg: remainingKg * 2 };
}

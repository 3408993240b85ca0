import { addDays, toCalendarDate } from '@/domain/calendar';
import { ADULT_AGE } from '@/domain/programme/ageLimits';
import type { CalendarDate, OneRm, Profile, SetLog } from '@/types/records';

import type { LiftHistory, LiftResult, OneRmContext } from './types';

const EPLEY_DIVISOR = 30;
export const MAX_ESTIMATE_REPS = 10;
export const ESTIMATE_WINDOW_DAYS = 84;

/** The lifts whose one-rep max a player can enter. */
export const ONE_RM_LIFT_IDS = [
  'backSquat',
  'frontSquat',
  'trapBarDeadlift',
  'benchPress',
  'overheadPress',
  'barbellRow',
] as const;

export type OneRmLiftId = (typeof ONE_RM_LIFT_IDS)[number];

export const ONE_RM_RANGE_KG = { min: 10, max: 500 };

export interface OneRmFigure {
  kg: number;
  date: CalendarDate;
  /** `logged` is estimated from a logged set; the other two were entered by the player. */
  source: OneRm['source'] | 'logged';
}

export function canTestOneRm(age: number): boolean {
  return age >= ADULT_AGE;
}

/** Returns the mode in force, which is `estimated` under 18 whatever the profile says. */
export function resolveOneRmMode(mode: Profile['oneRmMode'], age: number): Profile['oneRmMode'] {
  return canTestOneRm(age) ? mode : 'estimated';
}

/** Epley's formula, valid for 1 to 10 reps. It overstates a single, which is its own maximum. */
export function estimateOneRm({ kg, reps }: Pick<SetLog, 'kg' | 'reps'>): number | null {
  if (!kg || !reps || reps > MAX_ESTIMATE_REPS) return null;
  return reps === 1 ? kg : kg * (1 + reps / EPLEY_DIVISOR);
}

/** The inverse of Epley's formula: the fraction of a one-rep max that can be lifted `reps` times. */
export function getOneRmFraction(reps: number): number {
  return 1 / (1 + reps / EPLEY_DIVISOR);
}

/** Returns the best estimate of a full strength session's result, or null where it gives none. */
export function estimateResultOneRm(result: LiftResult): OneRmFigure | null {
  if (result.sessionClass !== 'strength') return null;
  let kg = 0;
  for (const set of result.sets) kg = Math.max(kg, estimateOneRm(set) ?? 0);
  return kg > 0 ? { kg, date: result.date, source: 'logged' } : null;
}

export function toOneRmFigure({ kg, recordedAt, source }: OneRm): OneRmFigure {
  return { kg, date: toCalendarDate(new Date(recordedAt)), source };
}

function isLoggedAfter(result: LiftResult, entry: OneRm): boolean {
  return result.sets.some((set) => Date.parse(set.loggedAt) > Date.parse(entry.recordedAt));
}

/** Yields the figures newest first. An entered figure replaces every estimate before it. */
function* iterateFigures(history: LiftHistory, exerciseId: string): Generator<OneRmFigure> {
  const entry = history.enteredOneRms.get(exerciseId)?.at(-1);
  const newestFirst = [...(history.results.get(exerciseId) ?? [])].reverse();
  for (const result of newestFirst) {
    if (entry && !isLoggedAfter(result, entry)) break;
    const figure = estimateResultOneRm(result);
    if (figure) yield figure;
  }
  if (entry) yield toOneRmFigure(entry);
}

/**
 * In tested mode, returns the entered figure. Otherwise, or with none entered, returns the highest
 * figure of the last 12 weeks, else the last known one.
 */
export function findCurrentOneRm(exerciseId: string, context: OneRmContext): OneRmFigure | null {
  const { history, today, oneRmMode, age } = context;
  const entry = history.enteredOneRms.get(exerciseId)?.at(-1);
  if (entry && resolveOneRmMode(oneRmMode, age) === 'tested') return toOneRmFigure(entry);

  const windowStart = addDays(today, -ESTIMATE_WINDOW_DAYS);
  let highest: OneRmFigure | null = null;
  for (const figure of iterateFigures(history, exerciseId)) {
    if (figure.date < windowStart) return highest ?? figure;
    if (!highest || figure.kg > highest.kg) highest = figure;
  }
  return highest;
}

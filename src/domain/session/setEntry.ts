import { getExercise } from '@/domain/programme/catalogue';
import type { Measure } from '@/domain/programme/types';
import { findNextSearchLoad, isFindingLoad } from '@/domain/progression/firstLoad';
import { getLoadScale, getStepKg, type LoadScale } from '@/domain/progression/loadSteps';
import type { ExerciseSlot, SessionTemplate, SetLog } from '@/types/records';
import { parseDecimal } from '@/utils/parseDecimal';

type EntryFieldName = 'kg' | 'minutes' | Measure;

/** The figures of one set; null where the exercise has no such figure. */
export type SetValues = Pick<SetLog, 'kg' | Measure>;

/** The text of each field, as typed. */
export type SetEntry = Record<EntryFieldName, string>;

/** Every field runs from 0 to `max`. */
export interface EntryField {
  name: EntryFieldName;
  step: number;
  fineStepLimitKg?: LoadScale['fineStepLimitKg'];
  max: number;
  isInteger: boolean;
}

const MEASURE_FIELDS: Record<Measure, EntryField> = {
  reps: { name: 'reps', step: 1, max: 100, isInteger: true },
  seconds: { name: 'seconds', step: 5, max: 3600, isInteger: true },
  metres: { name: 'metres', step: 5, max: 5000, isInteger: true },
};

const MINUTES_FIELD: EntryField = { name: 'minutes', step: 1, max: 60, isInteger: false };
/** A target of at least this many seconds is entered in minutes. */
const MINUTES_FIELD_MIN_SECONDS = 120;

export const NO_SET_VALUES: SetValues = { kg: null, reps: null, seconds: null, metres: null };

function getEntryScale(slot: ExerciseSlot, template: SessionTemplate): LoadScale | null {
  return template === 'recovery' ? null : getLoadScale(getExercise(slot.exerciseId).implement);
}

export function listEntryFields(slot: ExerciseSlot, template: SessionTemplate): EntryField[] {
  const measureField =
    (slot.targetSeconds ?? 0) >= MINUTES_FIELD_MIN_SECONDS
      ? MINUTES_FIELD
      : MEASURE_FIELDS[getExercise(slot.exerciseId).measure];
  const scale = getEntryScale(slot, template);
  if (!scale) return [measureField];
  const { stepKg, fineStepLimitKg, maxKg } = scale;
  return [
    { name: 'kg', step: stepKg, fineStepLimitKg, max: maxKg, isInteger: false },
    measureField,
  ];
}

/** Returns null for text that is not a possible value of `field`. */
export function parseEntryValue(text: string, field: EntryField): number | null {
  const value = parseDecimal(text);
  if (value === null || value > field.max) return null;
  return field.isInteger && !Number.isInteger(value) ? null : value;
}

export function parseSetEntry(entry: SetEntry, fields: EntryField[]): SetValues {
  const values = { ...NO_SET_VALUES };
  for (const field of fields) {
    const value = parseEntryValue(entry[field.name], field);
    if (field.name === 'minutes') values.seconds = value === null ? null : Math.round(value * 60);
    else values[field.name] = value;
  }
  return values;
}

export function toSetEntry({ kg, reps, seconds, metres }: SetValues): SetEntry {
  return {
    kg: String(kg ?? ''),
    reps: String(reps ?? ''),
    seconds: String(seconds ?? ''),
    minutes: seconds === null ? '' : String(Number((seconds / 60).toFixed(1))),
    metres: String(metres ?? ''),
  };
}

/** Moves `text` to the next multiple of the field's step in `direction`, within its range. */
export function stepEntryValue(text: string, field: EntryField, direction: 1 | -1): string {
  const value = parseDecimal(text) ?? 0;
  const step = getStepKg(
    value,
    { stepKg: field.step, fineStepLimitKg: field.fineStepLimitKg },
    direction,
  );
  const stepCount = value / step;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(Math.min(field.max, Math.max(0, nextStepCount * step)));
}

export function getTargetValues(slot: ExerciseSlot): SetValues {
  return {
    kg: slot.targetKg,
    reps: slot.targetReps,
    seconds: slot.targetSeconds,
    metres: slot.targetMetres,
  };
}

function suggestLoad(slot: ExerciseSlot, scale: LoadScale, previousSet: SetLog | null): number {
  if (!previousSet || previousSet.kg === null) return slot.targetKg ?? scale.emptyKg;

  const { kg, rpe } = previousSet;
  return isFindingLoad(slot) ? findNextSearchLoad(kg, rpe, scale) : kg;
}

/**
 * Returns the values that a set opens with: the target, at the load of the set before it. While
 * the player is finding a first load, that load rises until a set reaches RPE 7. Effort is never suggested.
 */
export function suggestSetValues(
  slot: ExerciseSlot,
  template: SessionTemplate,
  previousSet: SetLog | null,
): SetValues {
  const scale = getEntryScale(slot, template);
  return { ...getTargetValues(slot), kg: scale && suggestLoad(slot, scale, previousSet) };
}

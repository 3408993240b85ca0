import { findExercise } from '@/domain/programme/catalogue';
import type { Implement } from '@/domain/programme/types';
import type { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import type { BodyArea, ExerciseSlot, SetLog, TrainingLocation } from '@/types/records';

import { formatKg, formatMinutes, formatNumber } from './format';

type ExerciseKey = keyof typeof en.exercises;

/** Longer durations read better in minutes. */
const MAX_SHOWN_SECONDS = 90;

function isExerciseKey(exerciseId: string): exerciseId is ExerciseKey {
  return findExercise(exerciseId) !== undefined;
}

/** A stored session may name an exercise that only a newer version of the app has. */
export function getExerciseName(exerciseId: string): string {
  return isExerciseKey(exerciseId)
    ? i18n.t(`${exerciseId}.name`, { ns: 'exercises' })
    : i18n.t('unknownName', { ns: 'exerciseDetail' });
}

export function getExerciseCues(exerciseId: string): string[] {
  return isExerciseKey(exerciseId)
    ? i18n.t(`${exerciseId}.cues`, { ns: 'exercises', returnObjects: true })
    : [];
}

export function getImplementName(implement: Implement): string {
  return i18n.t(`implements.${implement}`, { ns: 'exerciseDetail' });
}

/** Returns `Gym`, `Home` or `Gym or home`. */
export function formatLocations([first = 'gym', second]: TrainingLocation[]): string {
  return i18n.t(`locations.${second ? 'both' : first}`, { ns: 'exerciseDetail' });
}

/** Returns `Knee, lower back`. */
export function formatBodyAreas(areas: BodyArea[]): string {
  const [first = '', ...others] = areas.map((area) => i18n.t(`areas.${area}`, { ns: 'safety' }));
  return [first, ...others.map((name) => name.toLowerCase())].join(', ');
}

/** Returns `5`, `20 s`, `8 min` or `30 m`. */
function formatAmount({
  reps,
  seconds,
  metres,
}: Pick<SetLog, 'reps' | 'seconds' | 'metres'>): string {
  if (seconds !== null) {
    return seconds > MAX_SHOWN_SECONDS && seconds % 60 === 0
      ? formatMinutes(seconds / 60)
      : i18n.t('units.seconds', { ns: 'exerciseDetail', amount: formatNumber(seconds) });
  }
  if (metres !== null) {
    return i18n.t('units.metres', { ns: 'exerciseDetail', amount: formatNumber(metres) });
  }
  return formatNumber(reps ?? 0);
}

/** Returns `3 × 5`, `2 × 20 s`, or `15 min` for one long effort. */
function formatSlotDose(slot: ExerciseSlot): string {
  const { targetSets, targetReps: reps, targetSeconds: seconds, targetMetres: metres } = slot;
  const amount = formatAmount({ reps, seconds, metres });
  const isContinuous = targetSets === 1 && seconds !== null && seconds > MAX_SHOWN_SECONDS;
  return isContinuous ? amount : `${targetSets} × ${amount}`;
}

/** Returns `3 × 5` or `2 × 20 s each side`. */
export function formatSlotTarget(slot: ExerciseSlot): string {
  const target = formatSlotDose(slot);
  return findExercise(slot.exerciseId)?.isPerSide
    ? i18n.t('units.eachSide', { ns: 'exerciseDetail', target })
    : target;
}

/** Returns `3 × 5 · 105 kg`, or the dose alone for a slot with no load. */
export function formatSlotSummary(slot: ExerciseSlot): string {
  const dose = formatSlotDose(slot);
  return slot.targetKg ? `${dose} · ${formatKg(slot.targetKg)}` : dose;
}

/** Returns `100 kg × 5`, `24 kg × 30 m`, `8 reps` or `20 s`. */
export function formatSetResult(set: Pick<SetLog, 'kg' | 'reps' | 'seconds' | 'metres'>): string {
  if (set.kg) return `${formatKg(set.kg)} × ${formatAmount(set)}`;
  if (set.reps === null) return formatAmount(set);
  return i18n.t('units.reps', { ns: 'exerciseDetail', count: set.reps });
}

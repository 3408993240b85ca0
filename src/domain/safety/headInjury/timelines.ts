import { addDays, getLaterDate } from '@/domain/calendar';
import type { Source } from '@/domain/coaching/types';
import type { CalendarDate, Country } from '@/types/records';

import { SAFETY_SOURCES } from '../sources';

export const STAGES = [1, 2, 3, 4, 5, 6] as const;
export type Stage = (typeof STAGES)[number];
export const CONTACT_STAGE = 5;
export const FINAL_STAGE = 6;

/** The earliest day of each stage, where the injury date is day 0. */
type MinimumDays = Record<Stage, number>;

export interface Timeline {
  id: 'unitedKingdom' | 'ireland' | 'newZealand' | 'general';
  minimumDays: MinimumDays;
  /** Replaces the final stage's minimum day for a player under `ageLimit` on the injury date. */
  youth: { ageLimit: number; finalStageDay: number } | null;
  source: Source;
}

const STANDARD_MINIMUM_DAYS: MinimumDays = { 1: 0, 2: 1, 3: 2, 4: 8, 5: 15, 6: 21 };

/** The days without symptoms that each stage needs, on every timeline. */
const SYMPTOM_FREE_DAYS: Record<Stage, number> = { 1: 0, 2: 1, 3: 1, 4: 1, 5: 14, 6: 21 };

const UNITED_KINGDOM: Timeline = {
  id: 'unitedKingdom',
  minimumDays: STANDARD_MINIMUM_DAYS,
  youth: null,
  source: SAFETY_SOURCES.englandRugby,
};

const IRELAND: Timeline = {
  id: 'ireland',
  minimumDays: STANDARD_MINIMUM_DAYS,
  youth: { ageLimit: 20, finalStageDay: 23 },
  source: SAFETY_SOURCES.irishRugby,
};

const NEW_ZEALAND: Timeline = {
  id: 'newZealand',
  minimumDays: { ...STANDARD_MINIMUM_DAYS, 4: 17, 5: 18 },
  youth: { ageLimit: 19, finalStageDay: 23 },
  source: SAFETY_SOURCES.newZealandRugby,
};

/** For countries whose union's current timeline is unconfirmed: the UK's days with Ireland's youth rule. */
const GENERAL: Timeline = {
  id: 'general',
  minimumDays: STANDARD_MINIMUM_DAYS,
  youth: { ageLimit: 20, finalStageDay: 23 },
  source: SAFETY_SOURCES.englandRugby,
};

export const TIMELINES: Record<Country, Timeline> = {
  england: UNITED_KINGDOM,
  scotland: UNITED_KINGDOM,
  wales: UNITED_KINGDOM,
  northernIreland: IRELAND,
  ireland: IRELAND,
  newZealand: NEW_ZEALAND,
  australia: GENERAL,
  southAfrica: GENERAL,
  usa: GENERAL,
  canada: GENERAL,
  other: GENERAL,
};

interface StageConditions {
  timeline: Timeline;
  /** Null when unknown, which takes the youth minimum. */
  ageAtInjury: number | null;
  injuryDate: CalendarDate;
  symptomFreeSince: CalendarDate;
}

function getMinimumDay(stage: Stage, { timeline, ageAtInjury }: StageConditions): number {
  const { youth, minimumDays } = timeline;
  const isYouth = youth !== null && (ageAtInjury === null || ageAtInjury < youth.ageLimit);
  return stage === FINAL_STAGE && isYouth ? youth.finalStageDay : minimumDays[stage];
}

/** Returns the first date that meets both the minimum day and the symptom-free days of `stage`. */
export function getMinimumDate(stage: Stage, conditions: StageConditions): CalendarDate {
  const dateFromInjury = addDays(conditions.injuryDate, getMinimumDay(stage, conditions));
  const dateFromSymptoms = addDays(conditions.symptomFreeSince, SYMPTOM_FREE_DAYS[stage]);
  return getLaterDate(dateFromInjury, dateFromSymptoms);
}

export function getNextStage(stage: Stage): Stage | null {
  return STAGES.find((candidate) => candidate === stage + 1) ?? null;
}

export function getPreviousStage(stage: Stage): Stage | null {
  return STAGES.find((candidate) => candidate === stage - 1) ?? null;
}

import type { IllnessReport, Instant } from '@/types/records';

import { addHours, isAfter } from './instants';

/** Symptom ids by severity, most severe first. */
export const ILLNESS_SYMPTOMS = {
  emergency: ['chestPain', 'palpitations', 'fainting', 'severeBreathlessness', 'heatCollapse'],
  stomach: ['vomiting', 'diarrhoea'],
  belowNeck: ['fever', 'bodyAches', 'chestyCough', 'exhaustion'],
  headCold: ['runnyNose', 'soreThroat', 'sneezing'],
} as const;

type IllnessSeverity = keyof typeof ILLNESS_SYMPTOMS;
type IllnessSymptom = (typeof ILLNESS_SYMPTOMS)[IllnessSeverity][number];

const STOMACH_PAUSE_HOURS = 48;
const DEFAULT_PAUSE_HOURS = 24;

function isInGroup(symptom: string, severity: IllnessSeverity): boolean {
  return ILLNESS_SYMPTOMS[severity].some((candidate) => candidate === symptom);
}

export function isIllnessSymptom(value: string): value is IllnessSymptom {
  return Object.values(ILLNESS_SYMPTOMS)
    .flat()
    .some((symptom) => symptom === value);
}

/** An id from a newer app version counts as `belowNeck`, so it pauses training. */
export function getIllnessSeverity(symptoms: string[]): IllnessSeverity {
  if (symptoms.some((symptom) => isInGroup(symptom, 'emergency'))) return 'emergency';
  if (symptoms.some((symptom) => isInGroup(symptom, 'stomach'))) return 'stomach';
  return symptoms.every((symptom) => isInGroup(symptom, 'headCold')) ? 'headCold' : 'belowNeck';
}

export function isHeadCold(report: IllnessReport): boolean {
  return getIllnessSeverity(report.symptoms) === 'headCold';
}

export function isIllnessAwaitingAssessment(report: IllnessReport): boolean {
  return getIllnessSeverity(report.symptoms) === 'emergency' && report.assessedAt === null;
}

/** Returns which advice `report` gets: its severity's, until an emergency has been assessed. */
export function getIllnessAdviceLevel(report: IllnessReport): IllnessSeverity | 'assessed' {
  const severity = getIllnessSeverity(report.symptoms);
  return severity === 'emergency' && report.assessedAt !== null ? 'assessed' : severity;
}

/** Returns how long training stays paused after the symptoms of `report` end. */
export function getPauseHours(report: IllnessReport): number {
  if (isHeadCold(report)) return 0;
  const hasStomachSymptom = report.symptoms.some((symptom) => isInGroup(symptom, 'stomach'));
  return hasStomachSymptom ? STOMACH_PAUSE_HOURS : DEFAULT_PAUSE_HOURS;
}

/** Returns when `report` stops affecting the plan, or null until it has ended and any assessment is made. */
export function getPauseEnd(report: IllnessReport): Instant | null {
  if (report.endedAt === null || isIllnessAwaitingAssessment(report)) return null;
  // A phone with a slow clock can write an `endedAt` that precedes `reportedAt`.
  const endedAt = isAfter(report.endedAt, report.reportedAt) ? report.endedAt : report.reportedAt;
  return addHours(endedAt, getPauseHours(report));
}

/**
 * Returns the reports that still affect the plan. A report's symptoms never change: new symptoms
 * are a new report, so a phone can end only the illness that it has seen.
 */
export function getOpenIllnessReports(reports: IllnessReport[], now: Date): IllnessReport[] {
  return reports.filter((report) => {
    const pauseEnd = getPauseEnd(report);
    return pauseEnd === null || isAfter(pauseEnd, now.toISOString());
  });
}

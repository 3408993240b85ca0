import { toCalendarDate } from '@/domain/calendar';
import type { CalendarDate, Instant, PainReport } from '@/types/records';

import { getHighestTier, type RedFlagTier } from './redFlags';
import type { PainRestriction } from './types';

const MIN_SWAP_SCORE = 4;
const MIN_REMOVAL_SCORE = 7;

type ScoreLevel = 'severe' | 'moderate' | 'mild';
type PainSeverity = RedFlagTier | ScoreLevel;

export function getScoreLevel(score: number): ScoreLevel {
  if (score >= MIN_REMOVAL_SCORE) return 'severe';
  return score >= MIN_SWAP_SCORE ? 'moderate' : 'mild';
}

/** Any red flag outranks the score. */
export function getPainSeverity(report: Pick<PainReport, 'score' | 'redFlags'>): PainSeverity {
  return getHighestTier(report.redFlags) ?? getScoreLevel(report.score);
}

export function isPainAwaitingAssessment(report: PainReport): boolean {
  return getPainSeverity(report) === 'emergency' && report.assessedAt === null;
}

/** Returns which advice `report` gets: its severity's, until an emergency has been assessed. */
export function getPainAdviceLevel(report: PainReport): PainSeverity | 'assessed' {
  const severity = getPainSeverity(report);
  return severity === 'emergency' && report.assessedAt !== null ? 'assessed' : severity;
}

/** Returns the assessment that a follow-up keeps. A red flag that `previousReport` lacks needs a new one. */
export function getInheritedAssessment(
  redFlags: string[],
  previousReport: PainReport | undefined,
): Instant | null {
  if (!previousReport) return null;
  return redFlags.every((id) => previousReport.redFlags.includes(id))
    ? previousReport.assessedAt
    : null;
}

/**
 * Returns the reports that still apply. A report's area, score and red flags never change: a
 * follow-up is a new report that names the ones it replaces. A phone can therefore lift only the
 * reports that it has seen, and it lifts an emergency only by confirming the assessment.
 */
export function getOpenPainReports(reports: PainReport[]): PainReport[] {
  const replacedIds = new Set(reports.flatMap((report) => report.replacedReportIds));
  return reports.filter(
    (report) =>
      isPainAwaitingAssessment(report) ||
      (report.resolvedAt === null && !replacedIds.has(report.id)),
  );
}

export function getPainRestrictions(reports: PainReport[]): PainRestriction[] {
  return getOpenPainReports(reports)
    .filter((report) => getPainSeverity(report) !== 'mild')
    .map((report) => ({
      reportId: report.id,
      area: report.area,
      score: report.score,
      action: getPainSeverity(report) === 'moderate' ? 'swap' : 'remove',
      hasRedFlag: report.redFlags.length > 0,
    }));
}

/** Returns the open reports from before `today` that change the plan, to ask about again. */
export function getDueFollowUps(reports: PainReport[], today: CalendarDate): PainReport[] {
  return getOpenPainReports(reports).filter(
    (report) =>
      getPainSeverity(report) !== 'mild' &&
      !isPainAwaitingAssessment(report) &&
      toCalendarDate(new Date(report.reportedAt)) < today,
  );
}

import { toCalendarDate } from '@/domain/calendar';
import type { CalendarDate, PainReport } from '@/types/records';

import { getHighestTier, type RedFlagTier } from './redFlags';
import type { PainRestriction } from './types';

const MINIMUM_SWAP_SCORE = 4;
const MINIMUM_REMOVAL_SCORE = 7;

export type PainSeverity = RedFlagTier | 'severe' | 'moderate' | 'mild';

export function getPainSeverity(report: Pick<PainReport, 'score' | 'redFlags'>): PainSeverity {
  const tier = getHighestTier(report.redFlags);
  if (tier !== null) return tier;
  if (report.score >= MINIMUM_REMOVAL_SCORE) return 'severe';
  return report.score >= MINIMUM_SWAP_SCORE ? 'moderate' : 'mild';
}

export function isPainAwaitingAssessment(report: PainReport): boolean {
  return getPainSeverity(report) === 'emergency' && report.assessedAt === null;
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

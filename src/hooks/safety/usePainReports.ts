import { getInheritedAssessment, getOpenPainReports } from '@/domain/safety/pain';
import { useServices } from '@/services/ServicesContext';
import type { PainReport } from '@/types/records';
import { createId } from '@/utils/createId';

import { useRecordActions, useRecords } from '@/hooks/store/useRecords';

type PainAnswers = Pick<PainReport, 'area' | 'score' | 'redFlags'>;

interface PainReports {
  reports: PainReport[];
  openReports: PainReport[];
  /** Returns the new report's id. A `previousReport` makes it a follow-up that replaces that one. */
  reportPain: (answers: PainAnswers, previousReport?: PainReport) => string;
  confirmAssessment: (report: PainReport) => void;
  resolveReport: (report: PainReport) => void;
}

export function usePainReports(): PainReports {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const reports = useRecords('painReports');

  function reportPain(answers: PainAnswers, previousReport?: PainReport): string {
    const id = createId();
    const reportedAt = clock.now().toISOString();
    saveRecord('painReports', {
      ...answers,
      id,
      reportedAt,
      replacedReportIds: previousReport ? [previousReport.id] : [],
      assessedAt: getInheritedAssessment(answers.redFlags, previousReport),
      resolvedAt: null,
    });
    return id;
  }

  return {
    reports,
    openReports: getOpenPainReports(reports),
    reportPain,
    confirmAssessment: (report) =>
      saveRecord('painReports', { ...report, assessedAt: clock.now().toISOString() }),
    resolveReport: (report) =>
      saveRecord('painReports', { ...report, resolvedAt: clock.now().toISOString() }),
  };
}

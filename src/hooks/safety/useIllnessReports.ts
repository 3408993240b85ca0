import { getOpenIllnessReports } from '@/domain/safety/illness';
import { useServices } from '@/services/ServicesContext';
import type { IllnessReport } from '@/types/records';
import { createId } from '@/utils/createId';

import { useNow } from '@/hooks/time/useNow';
import { useRecordActions, useRecords } from '@/hooks/store/useRecords';

interface IllnessReports {
  reports: IllnessReport[];
  openReports: IllnessReport[];
  /** Returns the new report's id. */
  reportIllness: (symptoms: string[]) => string;
  confirmAssessment: (report: IllnessReport) => void;
  endSymptoms: (report: IllnessReport) => void;
}

export function useIllnessReports(): IllnessReports {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const reports = useRecords('illnessReports');
  const now = useNow(30_000);

  function reportIllness(symptoms: string[]): string {
    const id = createId();
    const reportedAt = clock.now().toISOString();
    saveRecord('illnessReports', { id, symptoms, reportedAt, assessedAt: null, endedAt: null });
    return id;
  }

  return {
    reports,
    openReports: getOpenIllnessReports(reports, now),
    reportIllness,
    confirmAssessment: (report) =>
      saveRecord('illnessReports', { ...report, assessedAt: clock.now().toISOString() }),
    endSymptoms: (report) =>
      saveRecord('illnessReports', { ...report, endedAt: clock.now().toISOString() }),
  };
}

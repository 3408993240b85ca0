import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getPauseEnd, getIllnessAdviceLevel } from '@/domain/safety/illness';
import { isPainAwaitingAssessment, getPainAdviceLevel } from '@/domain/safety/pain';
import { useIllnessReports } from '@/hooks/safety/useIllnessReports';
import { usePainReports } from '@/hooks/safety/usePainReports';
import type { IllnessReport, PainReport } from '@/types/records';
import { splitInstant } from '@/utils/splitInstant';

function PainRow({ report }: { report: PainReport }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const isEmergency = isPainAwaitingAssessment(report);
  return (
    <ListRow
      icon="bandage"
      tone={isEmergency ? 'danger' : 'warning'}
      title={t('pain.rowTitle', { area: t(`areas.${report.area}`), score: report.score })}
      subtitle={t(`pain.severity.${getPainAdviceLevel(report)}.summary`)}
      onPress={() => router.push({ pathname: '/pain/[id]', params: { id: report.id } })}
    />
  );
}

function IllnessRow({ report }: { report: IllnessReport }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const level = getIllnessAdviceLevel(report);
  const pauseEnd = getPauseEnd(report);
  return (
    <ListRow
      icon="thermometer"
      tone={level === 'emergency' ? 'danger' : 'warning'}
      title={t('illness.rowTitle', splitInstant(report.reportedAt))}
      subtitle={
        pauseEnd
          ? t('illness.pauseEnds', splitInstant(pauseEnd))
          : t(`illness.severity.${level}.summary`)
      }
      onPress={() => router.push({ pathname: '/illness/[id]', params: { id: report.id } })}
    />
  );
}

/** Renders nothing without an open pain or illness report. */
export function OpenReports(): ReactElement | null {
  const { t } = useTranslation('safety');
  const { openReports: painReports } = usePainReports();
  const { openReports: illnessReports } = useIllnessReports();
  if (painReports.length + illnessReports.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('tab.openReports')}</SectionLabel>
      <ListGroup>
        {illnessReports.map((report) => (
          <IllnessRow key={report.id} report={report} />
        ))}
        {painReports.map((report) => (
          <PainRow key={report.id} report={report} />
        ))}
      </ListGroup>
    </>
  );
}

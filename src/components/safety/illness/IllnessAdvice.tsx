import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getPauseHours, isIllnessSymptom, getIllnessAdviceLevel } from '@/domain/safety/illness';
import { useIllnessReports } from '@/hooks/safety/useIllnessReports';
import type { IllnessReport } from '@/types/records';
import { splitInstant } from '@/utils/splitInstant';

import { AdviceCard } from '../AdviceCard';
import { AssessmentButton } from '../AssessmentButton';
import { BulletList } from '../BulletList';
import { ConfirmButton } from '../ConfirmButton';
import { EmergencyCard } from '../EmergencyCard';
import { UrgentCareNumbers } from '../guidance/UrgentCareNumbers';

/** The advice and actions of an illness whose symptoms have not ended. */
export function IllnessAdvice({ report }: { report: IllnessReport }): ReactElement {
  const { t } = useTranslation('safety');
  const { confirmAssessment, endSymptoms } = useIllnessReports();
  const severity = getIllnessAdviceLevel(report);
  const hours = getPauseHours(report);
  const advice = t(`illness.severity.${severity}.advice`);
  const symptomTexts = report.symptoms
    .filter(isIllnessSymptom)
    .map((id) => t(`illnessSymptoms.${id}`));

  return (
    <>
      {severity === 'emergency' ? (
        <EmergencyCard advice={advice} />
      ) : (
        <AdviceCard tone={severity === 'headCold' ? 'default' : 'warning'} label={t('whatToDo')}>
          <Text>{advice}</Text>
          {severity !== 'headCold' && <UrgentCareNumbers />}
        </AdviceCard>
      )}
      <Notice
        icon="barbell"
        title={t('pain.planLabel')}
        message={t(`illness.severity.${severity}.plan`, { hours })}
      />
      <AdviceCard label={t('pain.reported', splitInstant(report.reportedAt))}>
        <BulletList items={symptomTexts} />
      </AdviceCard>
      {severity === 'emergency' ? (
        <AssessmentButton onConfirm={() => confirmAssessment(report)} />
      ) : (
        <ConfirmButton
          label={t('illness.end')}
          variant="secondary"
          title={t('illness.endTitle')}
          message={
            severity === 'headCold'
              ? t('illness.endColdMessage')
              : t('illness.endMessage', { hours })
          }
          confirmLabel={t('illness.endConfirm')}
          onConfirm={() => endSymptoms(report)}
        />
      )}
    </>
  );
}

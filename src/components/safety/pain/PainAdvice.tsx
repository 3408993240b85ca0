import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getPainAdviceLevel } from '@/domain/safety/pain';
import type { PainReport } from '@/types/records';

import { AdviceCard } from '../AdviceCard';
import { EmergencyCard } from '../EmergencyCard';
import { UrgentCareNumbers } from '../guidance/UrgentCareNumbers';

export function PainAdvice({ report }: { report: PainReport }): ReactElement {
  const { t } = useTranslation('safety');
  const level = getPainAdviceLevel(report);
  const advice = t(`pain.severity.${level}.advice`);
  const needsMedicalHelp = level === 'sameDay' || level === 'severe';

  return (
    <>
      {level === 'emergency' ? (
        <EmergencyCard advice={advice} />
      ) : (
        <AdviceCard tone={needsMedicalHelp ? 'warning' : 'default'} label={t('whatToDo')}>
          <Text>{advice}</Text>
          {needsMedicalHelp && <UrgentCareNumbers />}
        </AdviceCard>
      )}
      <Notice
        icon="barbell"
        title={t('pain.planLabel')}
        message={t(`pain.severity.${level}.plan`)}
      />
    </>
  );
}

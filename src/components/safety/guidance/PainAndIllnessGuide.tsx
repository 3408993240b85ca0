import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { ILLNESS_SYMPTOMS } from '@/domain/safety/illness';
import { GENERAL_RED_FLAGS } from '@/domain/safety/redFlags';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import { UrgentCareNumbers } from './UrgentCareNumbers';

const EMERGENCY_ILLNESS_SYMPTOMS = ['palpitations', 'fainting'] as const;
const PAUSING_SYMPTOMS = [...ILLNESS_SYMPTOMS.belowNeck, ...ILLNESS_SYMPTOMS.stomach];

export function PainAndIllnessGuide(): ReactElement {
  const { t } = useTranslation('safety');
  const emergencySigns = [
    ...GENERAL_RED_FLAGS.emergency.map((id) => t(`redFlags.${id}`)),
    ...EMERGENCY_ILLNESS_SYMPTOMS.map((id) => t(`illnessSymptoms.${id}`)),
  ];
  return (
    <>
      <AdviceCard
        tone="danger"
        label={t('guidance.emergency.label')}
        title={t('guidance.emergency.title')}
      >
        <EmergencyCallButtons />
        <BulletList tone="danger" items={emergencySigns} />
      </AdviceCard>
      <AdviceCard
        tone="warning"
        label={t('guidance.emergency.label')}
        title={t('guidance.painAndIllness.sameDayTitle')}
      >
        <BulletList
          tone="warning"
          items={GENERAL_RED_FLAGS.sameDay.map((id) => t(`redFlags.${id}`))}
        />
        <UrgentCareNumbers />
      </AdviceCard>
      <AdviceCard
        label={t('guidance.emergency.label')}
        title={t('guidance.painAndIllness.restTitle')}
      >
        <BulletList items={PAUSING_SYMPTOMS.map((id) => t(`illnessSymptoms.${id}`))} />
        <Text tone="muted">{t('guidance.painAndIllness.restMessage')}</Text>
      </AdviceCard>
    </>
  );
}

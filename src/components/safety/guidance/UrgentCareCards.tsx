import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { HOSPITAL_SIGNS } from '@/domain/safety/headInjury/symptoms';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';
import { UrgentCareNumbers } from './UrgentCareNumbers';

export function UrgentCareCards(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <>
      <AdviceCard
        tone="warning"
        label={t('guidance.hospital.label')}
        title={t('guidance.hospital.title')}
      >
        <BulletList tone="warning" items={HOSPITAL_SIGNS.map((id) => t(`hospitalSigns.${id}`))} />
        <Text variant="bodyStrong">{t('guidance.hospital.note')}</Text>
      </AdviceCard>
      <AdviceCard label={t('guidance.urgent.label')} title={t('guidance.urgent.title')}>
        <Text>{t('guidance.urgent.message')}</Text>
        <UrgentCareNumbers />
      </AdviceCard>
    </>
  );
}

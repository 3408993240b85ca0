import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { EMERGENCY_SIGNS } from '@/domain/safety/headInjury/symptoms';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';
import { EmergencyCallButtons } from './EmergencyCallButtons';

export function EmergencySignsCard(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <AdviceCard
      tone="danger"
      label={t('guidance.emergency.label')}
      title={t('guidance.emergency.title')}
    >
      <EmergencyCallButtons />
      <BulletList tone="danger" items={EMERGENCY_SIGNS.map((id) => t(`emergencySigns.${id}`))} />
      <Text variant="bodyStrong">{t('guidance.emergency.neck')}</Text>
    </AdviceCard>
  );
}

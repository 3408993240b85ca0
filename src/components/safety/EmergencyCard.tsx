import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

import { AdviceCard } from './AdviceCard';
import { EmergencyCallButtons } from './guidance/EmergencyCallButtons';

export function EmergencyCard({ advice }: { advice: string }): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <AdviceCard tone="danger" label={t('emergencyNow.label')}>
      <EmergencyCallButtons />
      <Text variant="bodyStrong">{t('emergencyNow.message')}</Text>
      <Text>{advice}</Text>
    </AdviceCard>
  );
}

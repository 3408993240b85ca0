import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOpenSafetyTab } from '@/hooks/safety/useOpenSafetyTab';
import type { BodyArea } from '@/types/records';

import { AdviceCard } from './AdviceCard';

/** Takes the place of a routine that loads the whole body, such as the match warm-up. */
export function RedFlagCard({ area }: { area: BodyArea }): ReactElement {
  const { t } = useTranslation('safety');
  const openSafetyTab = useOpenSafetyTab();
  return (
    <AdviceCard
      tone="danger"
      label={t('pain.adviceLabel', { area: t(`areas.${area}`) })}
      title={t('pain.noPlay.title')}
    >
      <Text>{t('pain.noPlay.message')}</Text>
      <Button label={t('lock.emergency.action')} variant="secondary" onPress={openSafetyTab} />
    </AdviceCard>
  );
}

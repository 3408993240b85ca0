import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_DAY_ADVICE } from '@/domain/safety/headInjury/symptoms';

import { AdviceCard } from '../AdviceCard';
import { BulletList } from '../BulletList';

export function FirstDayCard(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <AdviceCard label={t('guidance.firstDay.label')} title={t('guidance.firstDay.title')}>
      <BulletList items={FIRST_DAY_ADVICE.map((id) => t(`firstDayAdvice.${id}`))} />
    </AdviceCard>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRestAdvice, type TodayPlan } from '@/domain/planning/todayPlan';

import { DayCard } from './DayCard';
import { NextSessionLink } from './NextSessionLink';

export function RestDayCard({ plan }: { plan: TodayPlan }): ReactElement {
  const { t } = useTranslation('today');
  const { day, nextSession } = plan;

  return (
    <DayCard
      icon="moon"
      tone="muted"
      label={t('rest.label')}
      title={t('rest.title')}
      message={t(`rest.${getRestAdvice(day)}`)}
    >
      {nextSession && <NextSessionLink session={nextSession} />}
    </DayCard>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { getSessionHref } from '@/components/week/getSessionHref';
import { SESSION_ICONS } from '@/components/week/sessionIcons';
import { getRestAdvice, type TodayPlan } from '@/domain/planning/todayPlan';
import { getSessionTitle } from '@/utils/sessionText';

import { DayCard } from './DayCard';

export function RestDayCard({ plan }: { plan: TodayPlan }): ReactElement {
  const { t } = useTranslation(['today', 'week']);
  const router = useRouter();
  const { day, nextSession } = plan;

  return (
    <DayCard
      icon="moon"
      tone="muted"
      label={t('rest.label')}
      title={t('rest.title')}
      message={t(`rest.${getRestAdvice(day)}`)}
    >
      {nextSession && (
        <TextButton
          label={t('rest.next', {
            name: getSessionTitle(nextSession.template),
            date: nextSession.date,
          })}
          icon={SESSION_ICONS[nextSession.type]}
          className="-my-2 self-start"
          onPress={() => router.push(getSessionHref(nextSession))}
        />
      )}
    </DayCard>
  );
}

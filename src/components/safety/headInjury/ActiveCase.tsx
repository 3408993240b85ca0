import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationPermissionNotice } from '@/components/reminders/NotificationPermissionNotice';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getActiveCases } from '@/domain/safety/headInjury/deriveCases';
import { getCaseAdvice, getCaseDay } from '@/domain/safety/headInjury/progress';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

import { CaseActions } from './CaseActions';
import { StageCard } from './StageCard';
import { StageTimeline } from './StageTimeline';

export function ActiveCase({ injuryCase }: { injuryCase: HeadInjuryCase }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const { cases, timestamp } = useHeadInjury();
  const activeCaseCount = getActiveCases(cases).length;
  // StageCard shows `endRest` in place of its own advice.
  const notices = getCaseAdvice(injuryCase, cases, timestamp).filter((id) => id !== 'endRest');

  return (
    <>
      <ScreenHeader
        label={t('headInjury.label', { day: getCaseDay(injuryCase, timestamp.date) })}
        title={t('headInjury.title')}
        actions={
          <View className="hidden min-[360px]:flex">
            <IconBadge icon="lock-closed" tone="danger" />
          </View>
        }
      />
      <Button
        label={t('tab.emergency')}
        variant="danger"
        icon="call"
        onPress={() => router.push('/guidance')}
      />
      <StageCard injuryCase={injuryCase} />
      {notices.map((id) => (
        <Notice
          key={id}
          tone="warning"
          title={t(`headInjury.advice.${id}.title`)}
          message={t(`headInjury.advice.${id}.message`)}
        />
      ))}
      {activeCaseCount > 1 && (
        <Notice message={t('headInjury.severalCases', { count: activeCaseCount })} />
      )}
      <StageTimeline injuryCase={injuryCase} today={timestamp.date} />
      <NotificationPermissionNotice />
      <CaseActions caseId={injuryCase.id} />
    </>
  );
}

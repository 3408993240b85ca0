import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchWarmUp } from '@/components/matchWarmUp/MatchWarmUp';
import { RedFlagCard } from '@/components/safety/RedFlagCard';
import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { PlanGate } from '@/components/subscription/PlanGate';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfile } from '@/hooks/account/useProfile';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';

export default function MatchWarmUpRoute(): ReactElement {
  const { t } = useTranslation('matchWarmUp');
  const { lock, painRestrictions } = useSafetyStatus();
  const redFlagArea = painRestrictions.find(({ hasRedFlag }) => hasRedFlag)?.area;
  const profile = useProfile();

  // The lock comes before the paywall, so that an injured player is never asked to pay to play.
  if (lock || redFlagArea) {
    return (
      <Screen>
        <ScreenHeader navigation="close" label={t('label')} title={t('title')} />
        {lock && <TrainingLockCard lock={lock} />}
        {redFlagArea && <RedFlagCard area={redFlagArea} />}
      </Screen>
    );
  }
  return <PlanGate>{profile && <MatchWarmUp profile={profile} />}</PlanGate>;
}

import type { ReactElement } from 'react';

import { PasskeyOfferCard } from '@/components/auth/PasskeyOfferCard';
import { PainFollowUpCard } from '@/components/safety/PainFollowUpCard';
import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { ActiveSessionCard } from '@/components/session/ActiveSessionCard';
import { PlanGateCard } from '@/components/subscription/PlanGateCard';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { DailyPrompt } from '@/components/today/DailyPrompt';
import { NoGamesCard } from '@/components/today/NoGamesCard';
import { SeasonOutlook } from '@/components/today/SeasonOutlook';
import { TodayAgenda } from '@/components/today/TodayAgenda';
import { TodayHeader } from '@/components/today/TodayHeader';
import { WeekStrip } from '@/components/today/WeekStrip';
import { Screen } from '@/components/ui/Screen';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useTodayPlan } from '@/hooks/planning/useTodayPlan';

export default function TodayRoute(): ReactElement | null {
  const plan = useTodayPlan();
  const { lock } = useSafetyStatus();
  if (!plan) return null;

  return (
    <Screen>
      <TodayHeader />
      <WeekStrip week={plan.week} />
      {lock ? <TrainingLockCard lock={lock} /> : <ActiveSessionCard />}
      {!lock && <PlanGateCard />}
      {!lock && <NoGamesCard plan={plan} />}
      <DailyPrompt />
      <PainFollowUpCard />
      <TodayAgenda plan={plan} />
      <SeasonOutlook plan={plan} />
      <PasskeyOfferCard />
      <SyncStatusLine isHiddenWhenHealthy />
    </Screen>
  );
}

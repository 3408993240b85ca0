import type { ReactElement } from 'react';

import { PlanChangesCard } from '@/components/week/PlanChangesCard';
import type { TodayPlan } from '@/domain/planning/todayPlan';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';

import { ClubNightTodayCard } from './ClubNightTodayCard';
import { MatchDayCard } from './MatchDayCard';
import { MissedSessionCard } from './MissedSessionCard';
import { RedDayOffer } from './RedDayOffer';
import { RestDayCard } from './RestDayCard';
import { SessionStatusCard } from './SessionStatusCard';

/** The cards for what today holds, most pressing first. */
export function TodayAgenda({ plan }: { plan: TodayPlan }): ReactElement {
  const { lock } = useSafetyStatus();
  const canTrain = usePlanAccess() === 'open' && !lock;
  const { week, day, session, missedSession } = plan;
  const hasMatch = day.matches.length > 0;
  const isFree = !session && !hasMatch;
  const missedSessionCard = canTrain && missedSession && (
    <MissedSessionCard week={week} session={missedSession} />
  );

  return (
    <>
      {hasMatch && <MatchDayCard matches={day.matches} lock={lock} />}
      {session && (!lock || session.status === 'done') && <SessionStatusCard session={session} />}
      {isFree && <RedDayOffer />}
      {isFree && missedSessionCard}
      {day.clubNight && (
        <ClubNightTodayCard
          night={day.clubNight}
          isCompact={!isFree || !canTrain || missedSession !== null}
          lock={lock}
          nextSession={plan.nextSession}
        />
      )}
      {isFree && canTrain && !day.clubNight && <RestDayCard plan={plan} />}
      {session && missedSessionCard}
      {canTrain && <PlanChangesCard weekStart={week.weekStart} />}
    </>
  );
}

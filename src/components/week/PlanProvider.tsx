import type { ReactElement, ReactNode } from 'react';

import { AfterFirstFrame } from '@/components/root/AfterFirstFrame';
import { useAccount } from '@/hooks/account/useAccount';
import { PlannerContext } from '@/hooks/planning/usePlanner';
import { usePlayerSelector } from '@/hooks/store/usePlayerSelector';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useToday } from '@/hooks/time/useToday';
import { useWeekSummaryWriter } from '@/hooks/planning/useWeekSummaryWriter';
import { selectPlanner } from '@/store/player/planSelectors';

/** A component of its own, so that a change of sync status re-renders nothing else. */
function WeekSummaryWriter(): null {
  useWeekSummaryWriter();
  return null;
}

/** Derives the plan once for every screen below it. */
export function PlanProvider({ children }: { children: ReactNode }): ReactElement {
  const today = useToday();
  const { dateOfBirth } = useAccount();
  const safety = useSafetyStatus();
  const planner = usePlayerSelector((store) =>
    dateOfBirth === null ? null : selectPlanner(store, { today, dateOfBirth, safety }),
  );
  return (
    <PlannerContext value={planner}>
      <AfterFirstFrame>
        <WeekSummaryWriter />
      </AfterFirstFrame>
      {children}
    </PlannerContext>
  );
}

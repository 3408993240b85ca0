import { useMemo, type ReactElement, type ReactNode } from 'react';

import { createPlanner } from '@/domain/planning/createPlanner';
import { usePlanInput } from '@/hooks/usePlanInput';
import { PlannerContext } from '@/hooks/usePlanner';
import { useWeekSummaryWriter } from '@/hooks/useWeekSummaryWriter';

/** A component of its own, so that a change of sync status re-renders nothing else. */
function WeekSummaryWriter(): null {
  useWeekSummaryWriter();
  return null;
}

/** Derives the plan once for every screen below it. */
export function PlanProvider({ children }: { children: ReactNode }): ReactElement {
  const input = usePlanInput();
  const planner = useMemo(() => input && createPlanner(input), [input]);
  return (
    <PlannerContext value={planner}>
      <WeekSummaryWriter />
      {children}
    </PlannerContext>
  );
}

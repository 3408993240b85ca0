import type { ReactElement } from 'react';

import { PlanGate } from '@/components/subscription/PlanGate';
import { LockedWeekScreen } from '@/components/week/LockedWeekScreen';
import { WeekScreen } from '@/components/week/WeekScreen';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';

export default function WeekRoute(): ReactElement {
  const { lock } = useSafetyStatus();
  const isPlanOpen = usePlanAccess() === 'open';
  if (lock && !isPlanOpen) return <LockedWeekScreen lock={lock} />;

  return (
    <PlanGate>
      <WeekScreen />
    </PlanGate>
  );
}

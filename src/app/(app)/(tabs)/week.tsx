import type { ReactElement } from 'react';

import { PlanGate } from '@/components/subscription/PlanGate';
import { WeekScreen } from '@/components/week/WeekScreen';

export default function WeekRoute(): ReactElement {
  return (
    <PlanGate>
      <WeekScreen />
    </PlanGate>
  );
}

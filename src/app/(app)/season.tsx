import type { ReactElement } from 'react';

import { PlanGate } from '@/components/subscription/PlanGate';
import { SeasonScreen } from '@/components/season/SeasonScreen';

export default function SeasonRoute(): ReactElement {
  return (
    <PlanGate>
      <SeasonScreen />
    </PlanGate>
  );
}

import type { ReactElement } from 'react';

import { ClosureScreen } from '@/components/safety/headInjury/ClosureScreen';

export default function ClearanceRoute(): ReactElement {
  return <ClosureScreen kind="doctorCleared" />;
}

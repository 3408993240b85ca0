import type { ReactElement } from 'react';

import { ClosureScreen } from '@/components/safety/headInjury/ClosureScreen';

export default function RuledOutRoute(): ReactElement {
  return <ClosureScreen kind="ruledOut" />;
}

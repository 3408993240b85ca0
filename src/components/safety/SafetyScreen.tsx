import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

import { Disclaimer } from './Disclaimer';

interface SafetyScreenProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of every safety screen, so that none can omit the disclaimer. */
export function SafetyScreen({ children, footer }: SafetyScreenProps): ReactElement {
  return (
    <Screen footer={footer}>
      {children}
      <Disclaimer />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" role="heading" className="-mb-1 mt-2 px-1">
      {children}
    </Text>
  );
}

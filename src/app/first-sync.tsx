import type { ReactElement } from 'react';

import { SignedInOnly } from '@/components/root/SignedInOnly';
import { FirstSyncScreen } from '@/components/sync/FirstSyncScreen';

export default function FirstSyncRoute(): ReactElement {
  return (
    <SignedInOnly>
      <FirstSyncScreen />
    </SignedInOnly>
  );
}

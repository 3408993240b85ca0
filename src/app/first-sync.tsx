import type { ReactElement } from 'react';

import { SignedInOnly } from '@/components/root/SignedInOnly';
import { FirstSyncScreen } from '@/components/sync/FirstSyncScreen';
import { StorageFailureBanner } from '@/components/sync/StorageFailureBanner';

export default function FirstSyncRoute(): ReactElement {
  return (
    <SignedInOnly>
      <StorageFailureBanner />
      <FirstSyncScreen />
    </SignedInOnly>
  );
}

import type { ReactElement } from 'react';

import { UnreadableStorageScreen } from '@/components/root/UnreadableStorageScreen';

export default function UnreadableStorageRoute(): ReactElement {
  return <UnreadableStorageScreen />;
}

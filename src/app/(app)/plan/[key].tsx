import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionPreviewScreen } from '@/components/week/SessionPreviewScreen';

export default function SessionPreviewRoute(): ReactElement {
  const { key } = useLocalSearchParams<{ key: string }>();
  return <SessionPreviewScreen sessionKey={key} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkLanding } from '@/components/teams/LinkLanding';

export default function InviteLinkRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <LinkLanding codeText={code} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionNotFound } from '@/components/session/SessionNotFound';
import { SummaryScreen } from '@/components/session/summary/SummaryScreen';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSessionSummary } from '@/hooks/session/useSessionSummary';

export default function SummaryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { summary, isLoading } = useSessionSummary(id);

  if (summary) return <SummaryScreen summary={summary} />;
  if (!isLoading) return <SessionNotFound />;
  return (
    <Screen>
      <Skeleton height={104} count={4} />
    </Screen>
  );
}

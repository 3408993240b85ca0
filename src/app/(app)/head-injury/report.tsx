import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { HeadInjuryForm } from '@/components/safety/headInjury/HeadInjuryForm';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';
import type { CalendarDate } from '@/types/records';

export default function HeadInjuryReportRoute(): ReactElement {
  const router = useRouter();
  const { openCase } = useHeadInjury();

  function handleSubmit(injuryDate: CalendarDate): void {
    openCase(injuryDate);
    router.replace('/head-injury/first-steps');
  }

  return <HeadInjuryForm onSubmit={handleSubmit} />;
}

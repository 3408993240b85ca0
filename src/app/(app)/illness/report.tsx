import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { IllnessForm } from '@/components/safety/illness/IllnessForm';
import { useIllnessReports } from '@/hooks/safety/useIllnessReports';

export default function IllnessReportRoute(): ReactElement {
  const router = useRouter();
  const { reportIllness } = useIllnessReports();

  function handleSubmit(symptoms: string[]): void {
    router.replace({ pathname: '/illness/[id]', params: { id: reportIllness(symptoms) } });
  }

  return <IllnessForm onSubmit={handleSubmit} />;
}

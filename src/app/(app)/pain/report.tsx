import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PainForm } from '@/components/safety/pain/PainForm';
import { usePainReports } from '@/hooks/safety/usePainReports';

export default function PainReportRoute(): ReactElement {
  const router = useRouter();
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  const { reports, reportPain } = usePainReports();
  const previousReport = reports.find(({ id }) => id === reportId);

  return (
    <PainForm
      previousReport={previousReport}
      onSubmit={(answers) => {
        const id = reportPain(answers, previousReport);
        router.replace({ pathname: '/pain/[id]', params: { id } });
      }}
    />
  );
}

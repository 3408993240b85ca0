import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { isPainAwaitingAssessment } from '@/domain/safety/pain';
import { usePainReports } from '@/hooks/safety/usePainReports';
import type { PainReport } from '@/types/records';

import { AssessmentButton } from '../AssessmentButton';
import { ResolvePainSheet } from './ResolvePainSheet';

export function PainActions({ report }: { report: PainReport }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const { confirmAssessment } = usePainReports();
  const [isResolving, setIsResolving] = useState(false);
  if (isPainAwaitingAssessment(report))
    return <AssessmentButton onConfirm={() => confirmAssessment(report)} />;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="create"
          title={t('pain.update')}
          onPress={() =>
            router.replace({ pathname: '/pain/report', params: { reportId: report.id } })
          }
        />
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('pain.resolve')}
          onPress={() => setIsResolving(true)}
        />
      </ListGroup>
      <ResolvePainSheet
        report={report}
        visible={isResolving}
        onClose={() => setIsResolving(false)}
      />
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/safety/MissingRecordScreen';
import { PainActions } from '@/components/safety/pain/PainActions';
import { PainAdvice } from '@/components/safety/pain/PainAdvice';
import { PainDetails } from '@/components/safety/pain/PainDetails';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isPainAwaitingAssessment, getPainAdviceLevel } from '@/domain/safety/pain';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { usePainReports } from '@/hooks/safety/usePainReports';

export default function PainAdviceRoute(): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/safety');
  const { reports, openReports } = usePainReports();
  const report = reports.find((candidate) => candidate.id === id);
  if (!report) return <MissingRecordScreen subject="notFound" />;

  const isOpen = openReports.includes(report);
  const title = isOpen
    ? t(`pain.severity.${getPainAdviceLevel(report)}.title`)
    : t('pain.closed.title');

  return (
    <SafetyScreen
      footer={
        !isPainAwaitingAssessment(report) && (
          <Button label={t('common:actions.done')} onPress={goBack} />
        )
      }
    >
      <ScreenHeader
        navigation="close"
        fallbackHref="/safety"
        label={t('pain.adviceLabel', { area: t(`areas.${report.area}`) })}
        title={title}
      />
      {isOpen ? (
        <PainAdvice report={report} />
      ) : (
        <Notice tone="success" message={t('pain.closed.message')} />
      )}
      {isOpen && <PainActions report={report} />}
      <PainDetails report={report} />
    </SafetyScreen>
  );
}

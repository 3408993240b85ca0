import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllnessAdvice } from '@/components/safety/illness/IllnessAdvice';
import { IllnessReturn } from '@/components/safety/illness/IllnessReturn';
import { MissingRecordScreen } from '@/components/safety/MissingRecordScreen';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import {
  getPauseEnd,
  isIllnessAwaitingAssessment,
  getIllnessAdviceLevel,
} from '@/domain/safety/illness';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useIllnessReports } from '@/hooks/safety/useIllnessReports';

export default function IllnessAdviceRoute(): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const goBack = useGoBack('/safety');
  const { reports, openReports } = useIllnessReports();
  const report = reports.find((candidate) => candidate.id === id);
  if (!report) return <MissingRecordScreen subject="notFound" />;

  const isOpen = openReports.includes(report);
  const pauseEnd = getPauseEnd(report);
  const title =
    pauseEnd === null
      ? t(`illness.severity.${getIllnessAdviceLevel(report)}.title`)
      : t(isOpen ? 'illness.recovering.title' : 'illness.ended.title');

  return (
    <SafetyScreen
      footer={
        !isIllnessAwaitingAssessment(report) && (
          <Button label={t('common:actions.done')} onPress={goBack} />
        )
      }
    >
      <ScreenHeader
        navigation="close"
        fallbackHref="/safety"
        label={t('illness.adviceLabel')}
        title={title}
      />
      {pauseEnd === null ? (
        <IllnessAdvice report={report} />
      ) : (
        <IllnessReturn resumesAt={isOpen ? pauseEnd : null} />
      )}
      <TextButton
        label={t('illness.newSymptoms')}
        onPress={() => router.replace('/illness/report')}
      />
    </SafetyScreen>
  );
}

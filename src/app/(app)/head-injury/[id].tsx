import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { CaseSummary } from '@/components/safety/headInjury/CaseSummary';
import { MissingRecordScreen } from '@/components/safety/MissingRecordScreen';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/account/useAccount';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';
import { showToast } from '@/store/toastStore';
import { formatCaseSummary } from '@/utils/headInjurySummary';

export default function CaseSummaryRoute(): ReactElement {
  const { t } = useTranslation('safety');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { firstName } = useAccount();
  const { cases, currentCase, timestamp } = useHeadInjury();
  const injuryCase = cases.find((candidate) => candidate.id === id);
  if (!injuryCase) return <MissingRecordScreen subject="notFound" />;

  const closedToday = currentCase === null && injuryCase.closure?.date === timestamp.date;
  const shareSummary = () =>
    Share.share({ message: formatCaseSummary(injuryCase, firstName, timestamp.date) }).catch(() =>
      showToast({ message: t('headInjury.summary.shareFailed') }),
    );

  return (
    <SafetyScreen
      footer={
        <Button label={t('headInjury.summary.share')} icon="share-outline" onPress={shareSummary} />
      }
    >
      <ScreenHeader
        navigation="back"
        fallbackHref="/safety"
        label={t('headInjury.summary.label')}
        title={t('headInjury.summary.title')}
      />
      {closedToday && (
        <Notice
          tone="success"
          title={t('headInjury.summary.closedTitle')}
          message={t('headInjury.summary.closedMessage')}
        />
      )}
      <CaseSummary injuryCase={injuryCase} />
    </SafetyScreen>
  );
}

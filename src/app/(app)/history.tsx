import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionHistoryList } from '@/components/session/SessionHistoryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSessionHistory } from '@/hooks/session/useSessionHistory';

export default function HistoryRoute(): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'history' });
  const { months, isLoading } = useSessionHistory();
  return (
    <Screen isScrollable={false}>
      <ScreenHeader navigation="back" label={t('label')} title={t('title')} />
      {isLoading ? <Skeleton count={6} /> : <SessionHistoryList months={months} />}
    </Screen>
  );
}

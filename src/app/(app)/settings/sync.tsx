import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectedRecordList } from '@/components/sync/RejectedRecordList';
import { SyncSummaryCard } from '@/components/sync/SyncSummaryCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SyncRoute(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        label={t('screen.label')}
        title={t('screen.title')}
        description={t('screen.description')}
      />
      <SyncSummaryCard />
      <RejectedRecordList />
    </Screen>
  );
}

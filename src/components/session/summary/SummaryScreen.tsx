import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FigureTiles } from '@/components/ui/FigureTiles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { toWholeMinutes } from '@/domain/session/sessionTotals';
import { useGoBack } from '@/hooks/ui/useGoBack';
import type { SessionSummary } from '@/hooks/session/useSessionSummary';
import { useToday } from '@/hooks/time/useToday';
import { formatDate } from '@/utils/formatDate';
import { getSessionTitle } from '@/utils/sessionText';

import { DeleteSessionButton } from './DeleteSessionButton';
import { LoggedSetList } from './LoggedSetList';
import { NextTargetList } from './NextTargetList';
import { RecordsCard } from './RecordsCard';

export function SummaryScreen({ summary }: { summary: SessionSummary }): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const goBack = useGoBack();
  const { session, sets, totals, records, nextTargets } = summary;
  const isToday = session.date === useToday();
  const minuteCount = toWholeMinutes(totals.durationSeconds);
  const tiles = [
    { figure: String(minuteCount), label: t('summary.minutes', { count: minuteCount }) },
    { figure: String(totals.setCount), label: t('summary.sets', { count: totals.setCount }) },
  ];
  if (totals.volumeKg > 0) {
    tiles.push({
      figure: t('summary.figure', { amount: totals.volumeKg }),
      label: t('summary.volume'),
    });
  }

  return (
    <Screen footer={isToday && <Button label={t('common:actions.done')} onPress={goBack} />}>
      <ScreenHeader
        navigation={isToday ? 'close' : 'back'}
        label={formatDate(session.date, isToday ? 'longDate' : 'fullDate')}
        title={getSessionTitle(session.template)}
        actions={
          session.finishedAt ? (
            <Chip label={t('summary.done')} icon="checkmark-circle" tone="success" />
          ) : (
            <Chip label={t('summary.unfinished')} icon="time" tone="warning" />
          )
        }
      />
      <FigureTiles tiles={tiles} />
      <SyncStatusLine isHiddenWhenHealthy />
      <RecordsCard records={records} />
      <NextTargetList session={session} targets={nextTargets} />
      <LoggedSetList session={session} sets={sets} />
      <DeleteSessionButton session={session} sets={sets} />
    </Screen>
  );
}

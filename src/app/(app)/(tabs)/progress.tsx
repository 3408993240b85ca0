import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AwaitingApproval } from '@/components/account/AwaitingApproval';
import { AdherenceCard } from '@/components/progress/AdherenceCard';
import { ReadinessCard } from '@/components/progress/ReadinessCard';
import { RecentSessions } from '@/components/progress/RecentSessions';
import { RecordList } from '@/components/progress/RecordList';
import { SeasonChangeList } from '@/components/progress/SeasonChangeList';
import { SeasonTotalTiles } from '@/components/progress/SeasonTotalTiles';
import { StrengthCard } from '@/components/progress/StrengthCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePlanAccess } from '@/hooks/subscription/usePlanAccess';
import { useProgress } from '@/hooks/progress/useProgress';

export default function ProgressRoute(): ReactElement {
  const { t } = useTranslation('progress');
  const progress = useProgress();
  const access = usePlanAccess();
  if (access === 'awaitingApproval') return <AwaitingApproval />;

  return (
    <Screen>
      <ScreenHeader label={t('label')} title={t('title')} />
      {progress ? (
        <>
          <SeasonTotalTiles totals={progress.totals} />
          <StrengthCard lifts={progress.lifts} />
          <ReadinessCard progress={progress} />
          <AdherenceCard weeks={progress.weeks} />
          <SeasonChangeList lifts={progress.lifts} />
          <RecordList records={progress.records} />
          <RecentSessions sessions={progress.recentSessions} />
        </>
      ) : (
        <>
          <Skeleton height={76} />
          <Skeleton height={280} count={2} />
        </>
      )}
    </Screen>
  );
}

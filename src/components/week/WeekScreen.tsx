import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { getWeekStart } from '@/domain/calendar';
import { useEdgeScroll } from '@/hooks/planning/useEdgeScroll';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSelectedWeekStart } from '@/hooks/planning/useSelectedWeekStart';
import { useToday } from '@/hooks/time/useToday';
import { useWeekPlan } from '@/hooks/planning/useWeekPlan';

import { PastWeekDays } from './PastWeekDays';
import { PlanChangesCard } from './PlanChangesCard';
import { WeekActions } from './WeekActions';
import { WeekDays } from './WeekDays';
import { WeekHeader } from './WeekHeader';
import { WeekReasons } from './WeekReasons';

export function WeekScreen(): ReactElement | null {
  const { t } = useTranslation('week');
  const currentWeekStart = getWeekStart(useToday());
  const [weekStart, selectWeek] = useSelectedWeekStart();
  const week = useWeekPlan(weekStart);
  const { lock } = useSafetyStatus();
  const edgeScroll = useEdgeScroll();
  if (!week) return null;

  const isPast = weekStart < currentWeekStart;
  return (
    <Screen {...edgeScroll.screenProps}>
      <WeekHeader week={week} onSelectWeek={selectWeek} />
      {isPast ? (
        <PastWeekDays weekStart={weekStart} />
      ) : (
        <>
          {lock ? <TrainingLockCard lock={lock} /> : <PlanChangesCard weekStart={weekStart} />}
          <WeekDays key={weekStart} week={week} edgeScroll={edgeScroll} />
          <WeekReasons week={week} />
        </>
      )}
      <WeekActions week={week} canAddPrehab={!isPast && !lock} />
      {weekStart !== currentWeekStart && (
        <TextButton
          label={t('thisWeek')}
          icon="return-down-back"
          onPress={() => selectWeek(currentWeekStart)}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { addDays } from '@/domain/calendar';
import type { WeekPlan } from '@/domain/planning/types';
import type { CalendarDate } from '@/types/records';
import { formatDateRange } from '@/utils/formatDate';

interface WeekHeaderProps {
  week: WeekPlan;
  onSelectWeek: (weekStart: CalendarDate) => void;
}

export function WeekHeader({ week, onSelectWeek }: WeekHeaderProps): ReactElement {
  const { t } = useTranslation('week');
  const { weekStart, weekNumber, weekCount } = week;
  return (
    <ScreenHeader
      label={t(`periods.${week.kind === 'break' ? 'break' : week.period}`, {
        weekNumber,
        weekCount,
      })}
      title={formatDateRange(weekStart, addDays(weekStart, 6))}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label={t('previousWeek')}
            onPress={() => onSelectWeek(addDays(weekStart, -7))}
          />
          <IconButton
            icon="chevron-forward"
            label={t('nextWeek')}
            onPress={() => onSelectWeek(addDays(weekStart, 7))}
          />
        </>
      }
    />
  );
}

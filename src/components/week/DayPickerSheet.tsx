import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { findMoveRefusal, type MoveSubject } from '@/domain/planning/moves';
import type { DayPlan, WeekPlan } from '@/domain/planning/types';
import { usePlanActions } from '@/hooks/planning/usePlanActions';
import type { CalendarDate } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

interface DayPickerSheetProps {
  week: WeekPlan;
  subject: MoveSubject;
  title: string;
  label: string;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

function getAvailabilityKey(day: DayPlan) {
  if (day.isUnavailable) return 'move.unavailable';
  return day.clubNight ? 'move.clubMorning' : 'move.free';
}

/** Lists the days left in `week`: a button for each legal one, and the reason for each other. */
export function DayPickerSheet({
  week,
  subject,
  title,
  label,
  onSelect,
  onClose,
}: DayPickerSheetProps): ReactElement {
  const { t } = useTranslation('week');
  const { overrideWeek } = usePlanActions();

  function renderDay(day: DayPlan): ReactElement {
    const dayName = formatDate(day.date, 'longDate');
    if (day.sessions.some(({ key }) => key === subject.key)) {
      const trailing = <Icon name="checkmark" tone="muted" />;
      return (
        <ListRow
          key={day.date}
          title={dayName}
          subtitle={t('move.currentDay')}
          trailing={trailing}
        />
      );
    }
    const refusal = findMoveRefusal(week, subject, day);
    if (refusal) {
      return (
        <View key={day.date} className="pt-2.5">
          <Text variant="bodyStrong" tone="muted">
            {dayName}
          </Text>
          <View className="-mx-1 -mt-1.5">
            <ReasonLine
              reason={refusal}
              variant="plain"
              icon="close-circle"
              iconTone="danger"
              onOpenRule={onClose}
              onOverride={(overrideKey) => overrideWeek(week.weekStart, overrideKey)}
            />
          </View>
        </View>
      );
    }
    return (
      <ListRow
        key={day.date}
        title={dayName}
        subtitle={t(getAvailabilityKey(day))}
        trailing={<Icon name="arrow-forward-circle" size={26} tone="accent" />}
        onPress={() => {
          onClose();
          onSelect(day.date);
        }}
      />
    );
  }

  return (
    <Sheet visible title={title} label={label} onClose={onClose}>
      <ListGroup>{week.days.filter((day) => !day.isPast).map(renderDay)}</ListGroup>
    </Sheet>
  );
}

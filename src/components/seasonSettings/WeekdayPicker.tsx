import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WEEKDAYS } from '@/domain/calendar';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { playHaptic } from '@/services/haptics';
import { formatWeekday } from '@/utils/formatDate';
import { joinClassNames } from '@/utils/joinClassNames';

// Seven 44 px targets with their gaps and the screen's gutters.
const SINGLE_ROW_WIDTH = 352;

const SELECTED_STYLES = {
  club: { className: 'border-club bg-club-soft', tone: 'club', icon: 'lock-closed' },
  unavailable: { className: 'border-text bg-surface-raised', tone: 'default', icon: 'close' },
} as const;

interface WeekdayPickerProps extends FieldProps {
  variant: keyof typeof SELECTED_STYLES;
  /** 0 is Monday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  variant,
  value,
  onChange,
  ...fieldProps
}: WeekdayPickerProps): ReactElement {
  const fitsOneRow = !useIsNarrow(SINGLE_ROW_WIDTH);
  const selectedStyle = SELECTED_STYLES[variant];

  function toggleWeekday(toggledWeekday: number): void {
    playHaptic('selection');
    onChange(
      WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !value.includes(weekday) : value.includes(weekday),
      ),
    );
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row flex-wrap gap-0.5">
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          const tone = isSelected ? selectedStyle.tone : 'muted';
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${fieldProps.label}, ${formatWeekday(weekday)}`}
              onPress={() => toggleWeekday(weekday)}
              className={joinClassNames(
                'min-h-14 items-center justify-center gap-0.5 rounded-md border-2 border-b-4 px-0.5 py-1 active:opacity-60',
                fitsOneRow ? 'flex-1' : 'w-[24%]',
                isSelected ? selectedStyle.className : 'border-border bg-surface',
              )}
            >
              <Text variant="label" tone={tone}>
                {formatWeekday(weekday, 'shortWeekday')}
              </Text>
              <Icon name={isSelected ? selectedStyle.icon : 'remove'} size={14} tone={tone} />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

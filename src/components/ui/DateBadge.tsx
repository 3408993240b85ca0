import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import type { CalendarDate } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

import { Text } from './Text';

interface DateBadgeProps {
  date: CalendarDate;
  /** What the label above the day of the month shows. */
  labelStyle: 'shortWeekday' | 'shortMonth';
  labelTone?: Tone;
  dayTone?: Tone;
}

/** The date at the start of a list row. */
export function DateBadge({ date, labelStyle, labelTone, dayTone }: DateBadgeProps): ReactElement {
  return (
    <View className="min-w-9 items-center">
      <Text variant="label" tone={labelTone}>
        {formatDate(date, labelStyle)}
      </Text>
      <Text variant="figureMedium" tone={dayTone}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeField } from '@/components/ui/TimeField';
import { type SeasonSettings, selectTrainingNights } from '@/domain/seasons/seasonDefaults';
import type { TimeOfDay } from '@/types/records';
import { formatWeekday } from '@/utils/formatDate';

import { WeekdayPicker } from './WeekdayPicker';

/** The nights that the club trains, with their times, and the days that the player never can. */
export function ClubWeekFields({ control }: { control: Control<SeasonSettings> }): ReactElement {
  const { t } = useTranslation('teams');
  const { field: nights } = useController({ control, name: 'trainingNights' });
  const unavailable = useController({ control, name: 'unavailableWeekdays' });

  function changeTime(weekday: number, time: TimeOfDay): void {
    nights.onChange(
      nights.value.map((night) => (night.weekday === weekday ? { weekday, time } : night)),
    );
  }

  return (
    <>
      <WeekdayPicker
        variant="club"
        label={t('season.trainingNights')}
        hint={nights.value.length === 0 ? t('season.noTrainingNights') : undefined}
        value={nights.value.map((night) => night.weekday)}
        onChange={(weekdays) => nights.onChange(selectTrainingNights(nights.value, weekdays))}
      />
      {nights.value.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {nights.value.map(({ weekday, time }) => (
            <TimeField
              key={weekday}
              label={formatWeekday(weekday)}
              value={time}
              onChange={(newTime) => changeTime(weekday, newTime)}
              className="grow basis-32"
            />
          ))}
        </View>
      )}
      <WeekdayPicker
        variant="unavailable"
        label={t('season.unavailable')}
        hint={t('season.unavailableHint')}
        error={unavailable.fieldState.error?.message}
        value={unavailable.field.value}
        onChange={unavailable.field.onChange}
        className="mt-1"
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Exercise } from '@/domain/programme/types';
import { formatLocations, getImplementName } from '@/utils/exerciseText';

export function ExerciseTags({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation('exerciseDetail');
  return (
    <View className="flex-row flex-wrap gap-2 px-1">
      <Chip icon="barbell" tone="accent" label={getImplementName(exercise.implement)} />
      <Chip icon="location" label={formatLocations(exercise.locations)} />
      {exercise.isPerSide && <Chip icon="swap-horizontal" label={t('eachSide')} />}
    </View>
  );
}

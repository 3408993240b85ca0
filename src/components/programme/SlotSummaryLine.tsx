import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ExerciseSlot } from '@/types/records';
import { formatSlotSummary, getExerciseName } from '@/utils/exerciseText';

interface SlotSummaryLineProps {
  slot: ExerciseSlot;
  /** Makes the line one element to a screen reader. Omit it inside a button. */
  accessible?: boolean;
}

export function SlotSummaryLine({ slot, accessible }: SlotSummaryLineProps): ReactElement {
  return (
    <View
      accessible={accessible}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text className="shrink">{getExerciseName(slot.exerciseId)}</Text>
      <Text variant="figureSmall" tone="muted">
        {formatSlotSummary(slot)}
      </Text>
    </View>
  );
}

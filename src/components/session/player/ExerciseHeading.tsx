import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import type { ExerciseSlot } from '@/types/records';
import { formatSlotTarget, getExerciseName } from '@/utils/exerciseText';
import { formatDuration } from '@/utils/format';
import { joinDetails } from '@/utils/joinDetails';

/** A longer name would wrap at the title's size. */
const MAX_TITLE_LENGTH = 13;
const INLINE_ACTIONS_MIN_WIDTH = 280;

interface ExerciseHeadingProps {
  slot: ExerciseSlot;
  /** Omitted once the exercise has no set left to swap. */
  onSwap?: () => void;
}

export function ExerciseHeading({ slot, onSwap }: ExerciseHeadingProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'player' });
  const router = useRouter();
  const isStacked = useIsNarrow(INLINE_ACTIONS_MIN_WIDTH);
  const name = getExerciseName(slot.exerciseId);
  const details = [
    formatSlotTarget(slot),
    slot.restSeconds > 0 && t('rest', { duration: formatDuration(slot.restSeconds) }),
  ];

  return (
    <View className="gap-2 px-1">
      <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-2'}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <Text variant="label">{joinDetails(details)}</Text>
          <Text variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
            {name}
          </Text>
        </View>
        <View className="flex-row gap-2.5">
          {onSwap && (
            <IconButton icon="swap-horizontal" label={t('swap', { name })} onPress={onSwap} />
          )}
          <IconButton
            icon="information"
            label={t('detail', { name })}
            onPress={() =>
              router.push({ pathname: '/exercise/[id]', params: { id: slot.exerciseId } })
            }
          />
        </View>
      </View>
      {(slot.protectedCategory !== null || slot.rpeCap !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {slot.protectedCategory !== null && (
            <Chip label={t('protected')} icon="shield-checkmark" tone="accent" />
          )}
          {slot.rpeCap !== null && (
            <Chip label={t('effortCap', { rpe: slot.rpeCap })} icon="speedometer" tone="warning" />
          )}
        </View>
      )}
    </View>
  );
}

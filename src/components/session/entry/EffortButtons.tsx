import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Exercise } from '@/domain/programme/types';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { joinClassNames } from '@/utils/joinClassNames';

/** Efforts of 1 to 5 all progress alike, so one button logs 5. A correction can set any of them. */
const RPE_OPTIONS = [5, 6, 7, 8, 9, 10] as const;
const SINGLE_ROW_MIN_WIDTH = 350;

interface EffortButtonsProps {
  exercise: Exercise;
  onPress: (rpe: number) => void;
}

/** The tap that rates a set also logs it. */
export function EffortButtons({ exercise, onPress }: EffortButtonsProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'effort' });
  const isNarrow = useIsNarrow(SINGLE_ROW_MIN_WIDTH);
  // "Reps left" means nothing for a hold, a run or a jump.
  const scale = exercise.measure === 'reps' && exercise.category !== 'power' ? 'lift' : 'other';

  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {t('prompt')}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {RPE_OPTIONS.map((rpe) => {
          const range = rpe === 5 ? t('lightRange') : String(rpe);
          const caption = t(`${scale}.${rpe}`);
          return (
            <Pressable
              key={rpe}
              role="button"
              aria-label={t('log', { range, caption })}
              onPress={() => onPress(rpe)}
              className={joinClassNames(
                'min-h-[60px] grow items-center justify-center rounded-md border-2 border-b-4 border-border bg-surface-raised py-1 active:border-accent-text active:bg-accent-soft',
                isNarrow ? 'basis-[30%]' : 'basis-0',
              )}
            >
              <Text variant="figureMedium">{range}</Text>
              <Text variant="micro" tone="muted" className="text-center">
                {caption}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

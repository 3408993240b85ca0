import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdjustableView } from '@/components/ui/AdjustableView';
import { Text } from '@/components/ui/Text';
import { MAX_RATING, MIN_RATING } from '@/domain/readiness/baseline';
import type { RatingName } from '@/domain/readiness/types';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { playHaptic } from '@/services/haptics';
import { getRatingWord } from '@/utils/ratingText';

interface RatingSliderProps {
  name: RatingName;
  value: number;
  onChange: (rating: number) => void;
}

/** To a screen reader the whole row is one adjustable control, which speaks words and not percentages. */
export function RatingSlider({ name, value, onChange }: RatingSliderProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const colors = useThemeColors();
  const word = getRatingWord(name, value);

  function changeRating(rating: number): void {
    if (rating === value || rating < MIN_RATING || rating > MAX_RATING) return;
    playHaptic('selection');
    onChange(rating);
  }

  return (
    <AdjustableView
      aria-label={t(`signals.${name}`)}
      aria-valuetext={t('ratings.value', { word, rating: value })}
      onStep={(direction) => changeRating(value + direction)}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="bodyStrong">{t(`signals.${name}`)}</Text>
        <Text variant="bodyStrong" tone="accent">
          {word}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          step={1}
          tapToSeek
          value={value}
          onValueChange={changeRating}
          minimumTrackTintColor={colors.accentText}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.text}
          style={{ height: 44 }}
        />
      </View>
      <View className="-mt-1 flex-row justify-between gap-3">
        {[MIN_RATING, MAX_RATING].map((rating) => (
          <Text key={rating} variant="caption" tone="muted">
            {getRatingWord(name, rating)}
          </Text>
        ))}
      </View>
    </AdjustableView>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonProps {
  height?: number;
  count?: number;
}

/** Pulsing blocks in the shape of content that is loading. */
export function Skeleton({ height = 64, count = 1 }: SkeletonProps): ReactElement {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={animatedStyle}>
      <View className="gap-3">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="rounded-lg bg-surface-raised" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}

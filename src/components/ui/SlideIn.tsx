import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISTANCE = 32;
const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Moves its children up into position on mount. Reanimated skips the timing under Reduce Motion. */
export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  return <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>{children}</Animated.View>;
}

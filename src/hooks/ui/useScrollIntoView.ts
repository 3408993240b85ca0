import { useRef, type RefObject } from 'react';
import {
  Keyboard,
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScrollIntoView {
  scrollRef: RefObject<ScrollViewInstance | null>;
  /** The `onLayout` of a direct child of the screen. */
  scrollToLayout(event: LayoutChangeEvent): void;
}

/** Scrolls a screen just far enough for one of its children to clear a footer of `footerHeight`. */
export function useScrollIntoView(footerHeight: number): ScrollIntoView {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const visibleHeight = useWindowDimensions().height - insets.top - insets.bottom - footerHeight;

  function scrollToLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Typing can change the child's height, and a scroll then would hide the field under the keyboard.
    if (Keyboard.isVisible()) return;
    // A child taller than the visible area keeps its top in view.
    const y = Math.min(layout.y, Math.max(0, layout.y + layout.height - visibleHeight));
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return { scrollRef, scrollToLayout };
}

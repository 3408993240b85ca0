import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** Within this distance of the window's top or bottom, a dragging finger scrolls. It clears the tab bar. */
const EDGE_HEIGHT = 140;
const STEP_DISTANCE = 8;
const STEP_MS = 16;

export interface EdgeScroll {
  /** Spread these on the `Screen` that scrolls. */
  screenProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
    scrollRef: RefObject<ScrollViewInstance | null>;
  };
  offset: SharedValue<number>;
  /** Scrolls for as long as a finger at `windowY` is in the edge that `translationY` heads for. */
  updateFingerPosition(windowY: number, translationY: number): void;
  stop(): void;
}

/** Scrolls a screen during a drag, so that a day below the fold is in reach on a small phone. */
export function useEdgeScroll(): EdgeScroll {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const direction = useRef(0);
  const offset = useSharedValue(0);
  const { height } = useWindowDimensions();

  function setDirection(nextDirection: number): void {
    if (nextDirection === direction.current) return;
    direction.current = nextDirection;
    clearInterval(timer.current);
    if (nextDirection === 0) return;
    timer.current = setInterval(() => {
      const y = Math.max(0, offset.get() + nextDirection * STEP_DISTANCE);
      scrollRef.current?.scrollTo({ y, animated: false });
    }, STEP_MS);
  }

  useEffect(() => () => clearInterval(timer.current), []);

  return {
    screenProps: {
      scrollRef,
      scrollEventThrottle: STEP_MS,
      onScroll: (event) => offset.set(event.nativeEvent.contentOffset.y),
    },
    offset,
    updateFingerPosition(windowY, translationY) {
      if (translationY > 0 && windowY > height - EDGE_HEIGHT) setDirection(1);
      else if (translationY < 0 && windowY < EDGE_HEIGHT) setDirection(-1);
      else setDirection(0);
    },
    stop: () => setDirection(0),
  };
}

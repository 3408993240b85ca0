import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import type { PlannedSession } from '@/domain/planning/types';
import type { EdgeScroll } from '@/hooks/planning/useEdgeScroll';
import type { SessionDrag } from '@/hooks/planning/useSessionDrag';
import { getSessionTitle } from '@/utils/sessionText';

import { SessionCard } from './SessionCard';

const LONG_PRESS_MS = 300;
/** Less than a scroll view's own threshold, so that the handle wins the touch. */
const HANDLE_ACTIVATION_DISTANCE = 3;
/** The release that ends a drag can also arrive as a press, which must open nothing. */
const PRESS_GUARD_MS = 150;
const RETURN_TIMING = { duration: 160 };
/** The lifted card shrinks, to show the outline of the day beneath it. */
const DRAG_SCALE = 0.94;

interface DraggableSessionProps {
  session: PlannedSession;
  isHighlighted: boolean;
  drag: SessionDrag;
  edgeScroll: EdgeScroll;
  onOpen: () => void;
  onChooseDay: () => void;
}

/** A session that drags at once by its handle, or by its body after a short hold. */
export function DraggableSession({
  session,
  isHighlighted,
  drag,
  edgeScroll,
  onOpen,
  onChooseDay,
}: DraggableSessionProps): ReactElement {
  const { t } = useTranslation('week');
  const { offset: scrollOffset, updateFingerPosition } = edgeScroll;
  const cardHeight = useRef(0);
  const wasDragged = useRef(false);
  const isDragging = useSharedValue(false);
  const initialFingerY = useSharedValue(0);
  const fingerDistance = useSharedValue(0);
  const initialScrollOffset = useSharedValue(0);
  const translationY = useSharedValue(0);

  function handleMove(distance: number): void {
    wasDragged.current = true;
    drag.move(session, cardHeight.current / 2 + distance);
  }

  function handleRelease(distance: number, isCancelled: boolean): void {
    edgeScroll.stop();
    setTimeout(() => (wasDragged.current = false), PRESS_GUARD_MS);
    if (isCancelled) drag.cancel();
    else drag.drop(session, cardHeight.current / 2 + distance);
  }

  // The card stays under the finger while the screen scrolls beneath it.
  useAnimatedReaction(
    () =>
      isDragging.get()
        ? fingerDistance.get() + scrollOffset.get() - initialScrollOffset.get()
        : null,
    (distance) => {
      if (distance === null) return;
      translationY.set(distance);
      scheduleOnRN(handleMove, distance);
    },
  );

  // Distances come from window coordinates, which the lifted card's scale cannot distort.
  const onActivate = (event: PanGestureActiveEvent) => {
    'worklet';
    initialScrollOffset.set(scrollOffset.get());
    initialFingerY.set(event.absoluteY - event.translationY);
    fingerDistance.set(0);
    isDragging.set(true);
  };
  const onUpdate = (event: PanGestureActiveEvent) => {
    'worklet';
    fingerDistance.set(event.absoluteY - initialFingerY.get());
    scheduleOnRN(updateFingerPosition, event.absoluteY, fingerDistance.get());
  };
  const onDeactivate = (event: PanGestureActiveEvent & { canceled: boolean }) => {
    'worklet';
    const distance = fingerDistance.get() + scrollOffset.get() - initialScrollOffset.get();
    isDragging.set(false);
    translationY.set(withTiming(0, RETURN_TIMING));
    scheduleOnRN(handleRelease, distance, event.canceled);
  };
  const bodyGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate,
    onUpdate,
    onDeactivate,
  });
  const handleGesture = usePanGesture({
    minDistance: HANDLE_ACTIVATION_DISTANCE,
    testID: `drag-${session.key}`,
    onActivate,
    onUpdate,
    onDeactivate,
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translationY.get() }, { scale: isDragging.get() ? DRAG_SCALE : 1 }],
  }));

  return (
    <Animated.View
      style={[{ zIndex: 1 }, animatedStyle]}
      onLayout={(event) => {
        cardHeight.current = event.nativeEvent.layout.height;
      }}
    >
      <GestureDetector gesture={bodyGesture}>
        <View collapsable={false} className="web:!touch-pan-y">
          <SessionCard
            session={session}
            isHighlighted={isHighlighted}
            onPress={() => !wasDragged.current && onOpen()}
            handle={
              <GestureDetector gesture={handleGesture}>
                <View collapsable={false} className="self-stretch">
                  <Pressable
                    role="button"
                    aria-label={t('move.handle', { name: getSessionTitle(session.template) })}
                    onPress={() => !wasDragged.current && onChooseDay()}
                    className="w-12 flex-1 items-center justify-center active:opacity-60"
                  >
                    <Icon name="reorder-three" size={24} tone="muted" />
                  </Pressable>
                </View>
              </GestureDetector>
            }
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

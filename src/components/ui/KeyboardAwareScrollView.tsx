import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';

const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);
/** Room below the input for its error, or for the button that submits it. */
const INPUT_CLEARANCE = 80;
const SCROLL_EVENT_INTERVAL_MS = 100;

interface KeyboardAwareScrollViewProps extends Omit<ScrollViewProps, 'ref'> {
  ref?: Ref<ScrollViewInstance>;
}

/** Scrolls the focused input into view once the keyboard has opened. Place it in a `KeyboardAvoidingView`. */
export function KeyboardAwareScrollView({
  ref,
  children,
  onScroll,
  ...props
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollViewInstance | null, ScrollViewInstance | null>(
    ref,
    () => scrollRef.current,
  );

  const revealFocusedInput = useCallback(() => {
    if (contentRef.current === null || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeightRef.current);
        if (y > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerClassName="grow"
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        // On Android the viewport shrinks only after `keyboardDidShow`.
        revealFocusedInput();
      }}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      {...props}
    >
      <View ref={contentRef} collapsable={false} className="grow">
        {children}
      </View>
    </ScrollView>
  );
}

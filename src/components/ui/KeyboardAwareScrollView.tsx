import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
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

interface KeyboardAwareScrollViewProps extends Omit<ScrollViewProps, 'ref'> {
  ref?: Ref<ScrollViewInstance>;
}

/** Scrolls the focused input into view once the keyboard has opened. Place it in a `KeyboardAvoidingView`. */
export function KeyboardAwareScrollView({
  ref,
  children,
  ...props
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportHeightRef = useRef(0);
  useImperativeHandle<ScrollViewInstance | null, ScrollViewInstance | null>(
    ref,
    () => scrollRef.current,
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      // The measurement does not call back for an input outside this view, such as one in a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const overflow = top + height + INPUT_CLEARANCE - viewportHeightRef.current;
          if (overflow > 0) scrollRef.current?.scrollTo({ y: Math.min(overflow, top) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerClassName="grow"
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
      }}
      {...props}
    >
      <View ref={contentRef} collapsable={false} className="grow">
        {children}
      </View>
    </ScrollView>
  );
}

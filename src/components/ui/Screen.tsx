import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const GUTTER = 16;

interface ScreenProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'scrollEnabled' | 'onScroll' | 'scrollEventThrottle'
> {
  children: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a FlatList does. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
}

/** The frame of every screen. It keeps content clear of the system bars, the tab bar and the keyboard. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  scrollRef,
  ...scrollProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = (tabBarHeight ?? insets.bottom) + GUTTER;
  const contentStyle = { paddingBottom: footer ? GUTTER : bottomInset };

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* The keyboard covers the bottom inset, so the offset removes it from the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1"
      >
        {isScrollable ? (
          <KeyboardAwareScrollView ref={scrollRef} {...scrollProps}>
            <View
              className="w-full max-w-[640px] grow gap-3 self-center px-4 pt-3"
              style={contentStyle}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View
            className="w-full max-w-[640px] flex-1 gap-3 self-center px-4 pt-3"
            style={contentStyle}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View
            className="w-full max-w-[640px] gap-2 self-center px-4 pt-2"
            style={{ paddingBottom: bottomInset }}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

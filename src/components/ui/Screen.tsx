import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/hooks/ui/useBottomPadding';

import { BottomFade } from './BottomFade';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const GUTTER = 16;

interface ScreenProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  children: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a FlatList does. The list then applies `useBottomPadding`. */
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
  const bottomPadding = useBottomPadding();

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
              style={{ paddingBottom: footer ? GUTTER : bottomPadding }}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="w-full max-w-[640px] flex-1 gap-3 self-center px-4 pt-3">
            {children}
          </View>
        )}
        {footer ? (
          <View
            className="w-full max-w-[640px] gap-2 self-center px-4 pt-2"
            style={{ paddingBottom: bottomPadding }}
          >
            <BottomFade opaqueOffset={1} className="-top-4 h-4" />
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

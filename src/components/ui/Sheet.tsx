import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrow } from '@/hooks/ui/useIsNarrow';

import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

/** Below this width a long title can fill the sheet, so it scrolls with the content. */
const MIN_FIXED_TITLE_WINDOW_WIDTH = 260;

interface SheetProps {
  visible: boolean;
  title: string;
  label?: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({
  visible,
  title,
  label,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow(MIN_FIXED_TITLE_WINDOW_WIDTH);

  useEffect(() => {
    // `KeyboardAvoidingView` does not avoid a keyboard that was open before it mounted.
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible) return null;

  const heading = (
    <View>
      {label ? <Text variant="label">{label}</Text> : null}
      <Text variant="heading" role="heading">
        {title}
      </Text>
    </View>
  );

  return (
    // iOS refuses to present a modal while another animates out, so the modal itself has no animation.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            marginTop: insets.top + 24,
            pointerEvents: 'box-none',
          }}
        >
          <SlideIn>
            <View
              onAccessibilityEscape={onClose}
              className="w-full max-w-[640px] shrink gap-3 self-center rounded-t-xl border-2 border-b-0 border-border bg-background pt-4"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="flex-row items-center gap-3 pl-5 pr-4">
                <View className="flex-1">{!isNarrow && heading}</View>
                <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
              </View>
              <KeyboardAwareScrollView className="grow-0">
                <View className="gap-3 px-4">
                  {isNarrow && heading}
                  {children}
                </View>
              </KeyboardAwareScrollView>
              {footer ? <View className="gap-2 px-4 pt-1">{footer}</View> : null}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

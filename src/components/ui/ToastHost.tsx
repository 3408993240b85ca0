import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';
import { hideToast, useToastStore } from '@/store/toastStore';

import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { TextButton } from './TextButton';

const MESSAGE_TIMEOUT_MS = 3500;
const UNDO_TIMEOUT_MS = 7000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 96;

/** Shows the toast from `showToast`. Mounted once, above the navigator. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation(['common', 'ui']);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function handleUndo(): void {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <View
      testID="toast"
      className="absolute inset-x-4"
      style={{ bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET }}
    >
      <SlideIn key={toast.message}>
        <View
          role="status"
          className="w-full max-w-[608px] flex-row items-center gap-2 self-center rounded-md bg-text py-0.5 pl-4"
        >
          <Text tone="inverse" className="flex-1 py-2">
            {toast.message}
          </Text>
          {toast.onUndo && (
            <TextButton
              label={t('actions.undo')}
              icon="arrow-undo"
              tone="inverse"
              onPress={handleUndo}
            />
          )}
          <IconButton
            icon="close"
            variant="plain"
            tone="inverse"
            label={t('ui:dismiss')}
            onPress={hideToast}
          />
        </View>
      </SlideIn>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useSignedInPlayer } from '@/hooks/store/useSignedInPlayer';

/** Stays above every screen from a failed write to the phone's storage until one succeeds. */
export function StorageFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const insets = useSafeAreaInsets();
  const { storage } = useSignedInPlayer().store;
  const hasWriteFailed = useStore(storage.state, (state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;

  return (
    <View className="bg-background px-4" style={{ paddingTop: insets.top + 8 }}>
      <Notice
        tone="danger"
        icon="warning"
        title={t('storage.writeFailedTitle')}
        message={t('storage.writeFailedMessage')}
        action={{ label: t('common:actions.retry'), onPress: () => storage.startFlush() }}
      />
    </View>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useSync } from '@/hooks/sync/useSync';
import { formatRelativeTime } from '@/utils/format';

interface SyncStatusLineProps {
  /** Renders nothing while sync is working. */
  isHiddenWhenHealthy?: boolean;
}

/** One quiet line with the last sync time or what is unsent. It opens the sync screen. */
export function SyncStatusLine({
  isHiddenWhenHealthy = false,
}: SyncStatusLineProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const now = useNow(30_000);
  const { status, lastSyncedAt, unsentCount, rejectedCount } = useSync();
  const isFailing = status === 'offline' || status === 'failed';
  if (isHiddenWhenHealthy && !isFailing && rejectedCount === 0) return null;

  function describeStatus(): string {
    if (rejectedCount > 0) return t('status.rejected', { count: rejectedCount });
    if (isFailing && unsentCount > 0 && isHiddenWhenHealthy)
      return t('status.unsent', { count: unsentCount });
    if (lastSyncedAt === null) return t('status.never');
    return t(isFailing ? `status.${status}` : 'status.synced', {
      time: formatRelativeTime(lastSyncedAt, now),
    });
  }

  const tone = rejectedCount > 0 ? 'warning' : 'muted';
  return (
    <Pressable
      role="link"
      onPress={() => router.push('/settings/sync')}
      className="min-h-11 flex-row items-center gap-2 px-1 active:opacity-60"
    >
      <Icon
        name={isFailing || rejectedCount > 0 ? 'cloud-offline' : 'cloud-done'}
        size={16}
        tone={tone}
      />
      <Text variant="caption" tone={tone} className="flex-1">
        {describeStatus()}
      </Text>
    </Pressable>
  );
}

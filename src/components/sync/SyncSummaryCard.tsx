import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useSync } from '@/hooks/sync/useSync';
import { formatRelativeTime } from '@/utils/format';

const BADGES = {
  upToDate: { icon: 'cloud-done', tone: 'success' },
  waiting: { icon: 'cloud-upload', tone: 'muted' },
  offline: { icon: 'cloud-offline', tone: 'muted' },
  failed: { icon: 'cloud-offline', tone: 'warning' },
} as const;

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation('sync');
  const now = useNow(30_000);
  const { status, lastSyncedAt, unsentCount, rejectedCount, syncNow } = useSync();
  const queueState = unsentCount + rejectedCount > 0 ? 'waiting' : 'upToDate';
  const state = status === 'offline' || status === 'failed' ? status : queueState;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge {...BADGES[state]} size="large" />
        <View className="flex-1">
          <Text variant="subheading" role="heading">
            {t(`screen.${state}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {lastSyncedAt === null
              ? t('status.never')
              : t('screen.lastSynced', { time: formatRelativeTime(lastSyncedAt, now) })}
          </Text>
        </View>
      </View>
      {unsentCount > 0 && <Text>{t('status.unsent', { count: unsentCount })}</Text>}
      <Button
        variant="secondary"
        icon="sync"
        label={t('screen.syncNow')}
        isLoading={status === 'syncing'}
        onPress={() => void syncNow()}
      />
    </Card>
  );
}

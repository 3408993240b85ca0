import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useRejectedRecords } from '@/hooks/sync/useRejectedRecords';
import { isDiscardable } from '@/services/sync/rejectedRecords';
import type { QueuedRecord } from '@/store/player/recordSelectors';
import { formatRelativeTime } from '@/utils/format';

export function RejectedRecordList(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const now = useNow(60_000);
  const { rejected, retryRecord, discardRecord } = useRejectedRecords();
  const [itemToDiscard, setItemToDiscard] = useState<QueuedRecord | null>(null);
  if (rejected.length === 0) return null;

  function confirmDiscard(): void {
    if (itemToDiscard !== null) discardRecord(itemToDiscard);
    setItemToDiscard(null);
  }

  return (
    <>
      <SectionLabel>{t('rejected.label')}</SectionLabel>
      <Text tone="muted" className="px-1">
        {t('rejected.description')}
      </Text>
      {rejected.map((item) => (
        <Card key={`${item.name}/${item.record.id}`} variant="warning" className="gap-3">
          <View>
            <Text variant="bodyStrong">{t(`collections.${item.name}`)}</Text>
            <Text variant="caption" tone="muted">
              {t('rejected.changedOn', {
                time: formatRelativeTime(new Date(item.record.updatedAt), now),
              })}
            </Text>
          </View>
          <View className="flex-row gap-2">
            <Button
              size="small"
              variant="secondary"
              className="flex-1"
              label={t('common:actions.retry')}
              onPress={() => retryRecord(item)}
            />
            {isDiscardable(item.name) && (
              <Button
                size="small"
                variant="secondary"
                className="flex-1"
                label={t('rejected.discard')}
                onPress={() => setItemToDiscard(item)}
              />
            )}
          </View>
        </Card>
      ))}
      <ConfirmSheet
        visible={itemToDiscard !== null}
        isDestructive
        title={t('rejected.confirmTitle')}
        message={t('rejected.confirmMessage')}
        confirmLabel={t('rejected.discard')}
        onConfirm={confirmDiscard}
        onCancel={() => setItemToDiscard(null)}
      />
    </>
  );
}

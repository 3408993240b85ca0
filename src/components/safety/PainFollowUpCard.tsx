import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getDueFollowUps } from '@/domain/safety/pain';
import { useRecords } from '@/hooks/store/useRecords';
import { useToday } from '@/hooks/time/useToday';
import { splitInstant } from '@/utils/splitInstant';

import { ResolvePainSheet } from './pain/ResolvePainSheet';

/** Asks about one earlier pain report at a time, and renders nothing when none is due. */
export function PainFollowUpCard(): ReactElement | null {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const [isResolving, setIsResolving] = useState(false);
  const [report] = getDueFollowUps(useRecords('painReports'), useToday());
  if (!report) return null;

  return (
    <Card variant="warning" className="gap-3">
      <View>
        <Text variant="label" tone="warning">
          {t('pain.followUp.label')}
        </Text>
        <Text variant="subheading" role="heading">
          {t('pain.followUp.title', { area: t(`areas.${report.area}`) })}
        </Text>
        <Text tone="muted">
          {t('pain.followUp.message', { score: report.score, ...splitInstant(report.reportedAt) })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('pain.followUp.update')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => router.push({ pathname: '/pain/report', params: { reportId: report.id } })}
        />
        <Button
          label={t('pain.followUp.resolve')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setIsResolving(true)}
        />
      </View>
      <ResolvePainSheet
        report={report}
        visible={isResolving}
        onClose={() => setIsResolving(false)}
      />
    </Card>
  );
}

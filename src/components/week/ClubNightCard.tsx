import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotClearedChip } from '@/components/safety/NotClearedChip';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TrainingNight } from '@/types/records';

interface ClubNightCardProps {
  night: TrainingNight;
  isNotCleared: boolean;
}

export function ClubNightCard({ night, isNotCleared }: ClubNightCardProps): ReactElement {
  const { t } = useTranslation('week');
  const label = t('clubTrainingLabel', { time: night.time });
  return (
    <Card
      variant="club"
      padding="none"
      accessible
      aria-label={isNotCleared ? `${label}. ${t('notCleared')}` : label}
      className="min-h-11 flex-row items-center gap-3 px-4 py-1.5"
    >
      <Icon name="lock-closed" size={18} tone="club" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="bodyStrong" tone="club">
          {t('clubTraining')}
        </Text>
        {isNotCleared ? (
          <NotClearedChip />
        ) : (
          <Text variant="figure" tone="club">
            {night.time}
          </Text>
        )}
      </View>
    </Card>
  );
}

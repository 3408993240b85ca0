import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { usePlanAccess } from '@/hooks/usePlanAccess';
import { useTodayCheckIn } from '@/hooks/useTodayCheckIn';

/** Renders nothing once today's check-in is done, or while a parent's approval is outstanding. */
export function CheckInPrompt(): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const router = useRouter();
  const checkIn = useTodayCheckIn();
  const access = usePlanAccess();
  if (checkIn || access === 'awaitingApproval') return null;

  return (
    <Card
      padding="compact"
      className="flex-row items-center gap-3"
      onPress={() => router.push('/check-in')}
    >
      <IconBadge icon="sunny" />
      <View className="flex-1">
        <Text variant="subheading">{t('prompt.title')}</Text>
        <Text variant="caption" tone="muted">
          {t('prompt.message')}
        </Text>
      </View>
      <Icon name="arrow-forward-circle" size={28} tone="accent" />
    </Card>
  );
}

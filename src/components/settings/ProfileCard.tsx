import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { firstName, email } = useAccount();
  const [initial] = firstName ?? email;
  return (
    <Card
      accessibilityHint={t('editProfile')}
      onPress={() => router.push('/settings/profile')}
      className="flex-row items-center gap-3"
    >
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
        <Text variant="heading" tone="onAccent" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {firstName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

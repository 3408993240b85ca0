import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';

const MIN_AVATAR_WINDOW_WIDTH = 260;
const ZERO_WIDTH_SPACE = '\u200B';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { firstName, email } = useAccount();
  const isNarrow = useIsNarrow(MIN_AVATAR_WINDOW_WIDTH);
  const [initial] = firstName ?? email;
  return (
    <Card
      accessibilityHint={t('editProfile')}
      onPress={() => router.push('/settings/profile')}
      className="flex-row items-center gap-3"
    >
      {!isNarrow && (
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
          <Text variant="heading" tone="onAccent" allowFontScaling={false}>
            {initial}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <Text variant="subheading" maxFontSizeMultiplier={1.5}>
          {firstName}
        </Text>
        <Text variant="caption" tone="muted">
          {/* Adds a line-break opportunity before the domain. */}
          {email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

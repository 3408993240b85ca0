import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function HeadInjuryPrompt(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="heading" role="heading">
          {t('tab.headInjuryTitle')}
        </Text>
        <Text tone="muted">{t('tab.headInjuryMessage')}</Text>
      </View>
      <Button
        label={t('tab.headInjury')}
        variant="danger"
        icon="warning"
        onPress={() => router.push('/head-injury/report')}
      />
    </Card>
  );
}

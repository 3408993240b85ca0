import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';

const TILES = [
  { id: 'pain', icon: 'bandage', tone: 'warning', href: '/pain/report' },
  { id: 'illness', icon: 'thermometer', tone: 'club', href: '/illness/report' },
] as const;

export function ReportTiles(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ id, icon, tone, href }) => (
        <Card
          key={id}
          aria-label={t(`tab.${id}`)}
          accessibilityHint={t(`tab.${id}Detail`)}
          className="grow basis-[150px] gap-1"
          onPress={() => router.push(href)}
        >
          <IconBadge icon={icon} tone={tone} />
          <Text variant="subheading" className="mt-1.5">
            {t(`tab.${id}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`tab.${id}Detail`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

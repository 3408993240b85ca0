import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { TodayPlan } from '@/domain/planning/todayPlan';
import { useMatches } from '@/hooks/planning/useMatches';

/** Asks for fixtures while the season has none ahead. It stays quiet after the season's last game. */
export function NoGamesCard({
  plan: { week, day, nextMatch },
}: {
  plan: TodayPlan;
}): ReactElement | null {
  const { t } = useTranslation('today');
  const router = useRouter();
  const hasPlayed = useMatches().length > 0;
  const isSeasonEnding =
    day.date > week.season.seasonEnd || (hasPlayed && week.phase === 'lastQuarter');
  if (nextMatch || day.matches.length > 0 || isSeasonEnding) return null;

  return (
    <Card
      variant="strong"
      padding="compact"
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2"
    >
      <View className="min-w-[45%] flex-1">
        <Text variant="subheading" role="heading">
          {t(hasPlayed ? 'noGames.titleAfterLast' : 'noGames.title')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('noGames.message')}
        </Text>
      </View>
      <Button
        label={t('noGames.add')}
        variant="secondary"
        size="small"
        onPress={() => router.push('/fixtures/new')}
      />
    </Card>
  );
}

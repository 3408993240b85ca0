import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { SeasonTotals } from '@/domain/progress/buildProgress';

export function SeasonTotalTiles({ totals }: { totals: SeasonTotals }): ReactElement {
  const { t } = useTranslation('progress');
  const { sessionCount, adherencePercent, matchCount } = totals;
  const tiles = [
    { figure: String(sessionCount), label: t('totals.sessions', { count: sessionCount }) },
    {
      figure:
        adherencePercent === null ? t('totals.none') : t('percent', { amount: adherencePercent }),
      label: t('totals.adherence'),
    },
    { figure: String(matchCount), label: t('totals.matches', { count: matchCount }) },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ figure, label }) => (
        <Card key={label} accessible padding="none" className="min-w-[30%] grow px-3 py-2.5">
          <Text variant="figureLarge">{figure}</Text>
          <Text variant="label">{label}</Text>
        </Card>
      ))}
    </View>
  );
}

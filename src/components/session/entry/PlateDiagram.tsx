import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { BarLoading, PlateKg } from '@/domain/session/plates';
import { formatNumber } from '@/utils/format';
import { joinClassNames } from '@/utils/joinClassNames';

/** The colours follow competition plates: red, blue, yellow, green, white. */
const PLATE_CLASS_NAMES: Record<PlateKg, string> = {
  25: 'h-10 w-2.5 bg-danger',
  20: 'h-10 w-2.5 bg-club',
  15: 'h-9 w-2.5 bg-warning',
  10: 'h-8 w-2.5 bg-success',
  5: 'h-6 w-2 bg-text',
  2.5: 'h-5 w-2 bg-text',
  1.25: 'h-4 w-1.5 bg-text-muted',
};

interface PlateDiagramProps {
  loading: BarLoading;
  /** A trap bar's mass varies, so the one assumed is stated. */
  showsBarMass: boolean;
}

/** One end of the bar, with the plates to load. */
export function PlateDiagram({ loading, showsBarMass }: PlateDiagramProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'plates' });
  const { barKg, platesPerSide, remainderKg } = loading;
  const hasPlates = platesPerSide.length > 0;
  const description = [
    hasPlates ? t('perSide', { plates: platesPerSide.join(' + ') }) : t('emptyBar', { barKg }),
    hasPlates && showsBarMass && t('trapBar', { barKg }),
    remainderKg > 0 && t('remainder', { kg: formatNumber(remainderKg) }),
  ];

  return (
    <View className="min-h-10 flex-row items-center gap-3 px-1">
      <View aria-hidden className="flex-row items-center gap-[3px]">
        <View className="h-1.5 w-7 rounded-full bg-text-muted" />
        {platesPerSide.map((plateKg, index) => (
          <View
            key={index}
            className={joinClassNames('rounded-[3px]', PLATE_CLASS_NAMES[plateKg])}
          />
        ))}
        <View className="h-1.5 w-3.5 rounded-full bg-text-muted" />
      </View>
      <Text variant="figureSmall" tone="muted" className="flex-1">
        {description.filter(Boolean).join(', ')}
      </Text>
    </View>
  );
}

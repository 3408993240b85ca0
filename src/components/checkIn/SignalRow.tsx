import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SignalComparison } from '@/domain/readiness/compareSignals';
import { formatChange } from '@/utils/formatChange';
import { getRatingWord } from '@/utils/ratingText';

const LEVEL_STYLES = {
  below: { icon: 'arrow-down', tone: 'warning' },
  normal: { icon: 'remove', tone: 'muted' },
  above: { icon: 'arrow-up', tone: 'success' },
} as const;

export function SignalRow({ signal, value, change }: SignalComparison): ReactElement {
  const { t } = useTranslation('checkIn');

  function formatValue(): string {
    if (signal !== 'jump') return getRatingWord(signal, value);
    // A phone's absolute height is unvalidated, so the change replaces it once there is a normal.
    return t('centimetres', { amount: change ? formatChange(change.amount, 1) : value.toFixed(0) });
  }

  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <Text tone="muted" className="grow">
        {t(`signals.${signal}`)}
      </Text>
      <Text variant="bodyStrong">{formatValue()}</Text>
      {change && (
        <View className="min-w-[72px] flex-row items-center gap-1">
          <Icon
            name={LEVEL_STYLES[change.level].icon}
            size={14}
            tone={LEVEL_STYLES[change.level].tone}
          />
          <Text variant="captionStrong" tone={LEVEL_STYLES[change.level].tone}>
            {t(`result.levels.${change.level}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

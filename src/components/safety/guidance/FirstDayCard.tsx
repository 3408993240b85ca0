import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { FIRST_DAY_ADVICE } from '@/domain/safety/headInjury/symptoms';

import { AdviceCard } from '../AdviceCard';

const ICONS: Record<(typeof FIRST_DAY_ADVICE)[number], IconName> = {
  stop: 'hand-left',
  company: 'people',
  driving: 'car',
  rest: 'moon',
  aspirin: 'medical',
  delay: 'time',
};

export function FirstDayCard(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <AdviceCard label={t('guidance.firstDay.label')}>
      {FIRST_DAY_ADVICE.map((id) => (
        <View key={id} className="flex-row items-center gap-3">
          <IconBadge icon={ICONS[id]} />
          <Text className="flex-1">{t(`firstDayAdvice.${id}`)}</Text>
        </View>
      ))}
    </AdviceCard>
  );
}

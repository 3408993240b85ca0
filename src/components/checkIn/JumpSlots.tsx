import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { JUMP_COUNT } from '@/hooks/checkIn/useJumpTest';

/** One tile per jump: its height once counted, and an outline on the one that is next. */
export function JumpSlots({ jumpsCm }: { jumpsCm: number[] }): ReactElement {
  const { t } = useTranslation('checkIn');
  return (
    <View className="flex-row flex-wrap gap-2">
      {Array.from({ length: JUMP_COUNT }, (_, index) => {
        const number = index + 1;
        const heightCm = jumpsCm[index]?.toFixed(0);
        return (
          <Card
            key={number}
            accessible
            aria-label={
              heightCm
                ? t('jumps.slotDone', { number, heightCm })
                : t('jumps.slotPending', { number })
            }
            variant={index === jumpsCm.length ? 'accent' : 'default'}
            padding="none"
            className="min-w-[30%] grow items-center px-2 py-2"
          >
            <Text variant="label">{t('jumps.slot', { number })}</Text>
            <Text variant="figureMedium" tone={heightCm ? 'default' : 'muted'}>
              {heightCm ? t('centimetres', { amount: heightCm }) : '–'}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

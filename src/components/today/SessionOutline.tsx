import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlotSummaryLine } from '@/components/programme/SlotSummaryLine';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ExerciseSlot } from '@/types/records';

const SHOWN_SLOT_COUNT = 3;

/** The first exercises of a session, and the protected work that it always holds. */
export function SessionOutline({ slots }: { slots: ExerciseSlot[] }): ReactElement {
  const { t } = useTranslation('today');
  const unprotectedSlots = slots.filter((slot) => slot.protectedCategory === null);
  const protectedNames = slots.flatMap(({ protectedCategory }) =>
    protectedCategory ? [t(`protected.${protectedCategory}`)] : [],
  );

  return (
    <View className="gap-1.5">
      {unprotectedSlots.slice(0, SHOWN_SLOT_COUNT).map((slot) => (
        <SlotSummaryLine key={slot.id} slot={slot} />
      ))}
      {protectedNames.length > 0 && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="shield-checkmark" size={15} tone="accent" />
          <Text variant="caption" tone="muted" className="flex-1">
            {t('protected.label', { list: [...new Set(protectedNames)].join(', ') })}
          </Text>
        </View>
      )}
    </View>
  );
}

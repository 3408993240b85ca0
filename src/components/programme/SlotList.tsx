import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { groupSlots, splitIntoSections } from '@/domain/programme/slotGroups';
import type { ExerciseSlot, Reason } from '@/types/records';

import { SlotGroup } from './SlotGroup';

interface SlotListProps {
  slots: ExerciseSlot[];
  /** When set, each automatic change to a slot shows under it with its Override button. */
  onOverride?: (reason: Reason) => void;
}

/** A session's exercises in the order performed. Each row opens its exercise. */
export function SlotList({ slots, onOverride }: SlotListProps): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'slotList' });
  return (
    <View className="gap-3">
      {splitIntoSections(slots).map((section) => (
        <View key={section.slots[0]?.id} className="mt-2 gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
            <Text variant="label" role="heading">
              {t(`sections.${section.name}`)}
            </Text>
            {section.slots.some((slot) => slot.protectedCategory !== null) && (
              <View className="flex-row items-center gap-1">
                <Icon name="shield-checkmark" size={14} tone="accent" />
                <Text variant="micro" tone="accent">
                  {t('protected')}
                </Text>
              </View>
            )}
          </View>
          <ListGroup>
            {groupSlots(section.slots).map((group) => (
              <SlotGroup key={group[0]?.id} slots={group} onOverride={onOverride} />
            ))}
          </ListGroup>
        </View>
      ))}
    </View>
  );
}

import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { Text } from '@/components/ui/Text';
import type { ExerciseSlot, Reason } from '@/types/records';
import { formatDuration } from '@/utils/format';

import { SlotRow } from './SlotRow';

interface SlotGroupProps {
  /** One slot, a superset of two, or a circuit. */
  slots: ExerciseSlot[];
  onOverride?: (reason: Reason) => void;
}

export function SlotGroup({ slots, onOverride }: SlotGroupProps): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'slotList' });
  const isGrouped = slots.length > 1;
  const kind = t(slots.length > 2 ? 'circuit' : 'superset');
  const hasRounds = slots.some((slot) => slot.targetSets > 1);
  const duration = formatDuration(Math.max(...slots.map((slot) => slot.restSeconds)));

  return (
    <View>
      {isGrouped && (
        <View className="flex-row items-center gap-1.5 pt-2.5">
          <Icon name="repeat" size={15} tone="accent" />
          <Text variant="micro" tone="accent" className="flex-1">
            {hasRounds ? t('groupRest', { kind, duration }) : kind}
          </Text>
        </View>
      )}
      {slots.map((slot) => (
        <Fragment key={slot.id}>
          <SlotRow slot={slot} isGrouped={isGrouped} />
          {onOverride &&
            slot.reasons
              .filter((reason) => reason.overrideKey !== null)
              .map((reason) => (
                <View key={reason.code} className="pb-2.5">
                  <ReasonLine reason={reason} onOverride={() => onOverride(reason)} />
                </View>
              ))}
        </Fragment>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { findSlotGroup, listPositions, type SetPosition } from '@/domain/session/setOrder';

interface GroupStripProps {
  started: SessionWithSets;
  position: SetPosition;
}

/** Shows how far round a superset or circuit the player is. Nothing for a single exercise. */
export function GroupStrip({ started, position }: GroupStripProps): ReactElement | null {
  const { t } = useTranslation('session', { keyPrefix: 'player' });
  const group = findSlotGroup(started.session.slots, position.slot.id);
  if (group.length < 2) return null;

  const positions = listPositions(group, started.sets);
  const round = positions.filter(({ setNumber }) => setNumber === position.setNumber);
  const kind = t(group.length > 2 ? 'circuit' : 'superset');
  const roundCount = positions.at(-1)?.setNumber ?? 1;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name="repeat" size={16} tone="accent" />
        <Text variant="label" tone="accent" className="shrink">
          {roundCount > 1
            ? t('round', { kind, number: position.setNumber, count: roundCount })
            : kind}
        </Text>
      </View>
      <View className="flex-row gap-1">
        {round.map(({ slot, log }, index) => {
          const isCurrent = slot.id === position.slot.id;
          const openIcon = isCurrent ? 'radio-button-on' : 'ellipse-outline';
          return (
            <Icon
              key={index}
              name={log ? 'checkmark-circle' : openIcon}
              size={16}
              tone={log || isCurrent ? 'accent' : 'muted'}
            />
          );
        })}
      </View>
    </View>
  );
}

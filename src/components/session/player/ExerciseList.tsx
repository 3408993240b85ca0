import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { SessionWithSets } from '@/domain/session/sessionHistory';
import { countSets, findSlotGroup } from '@/domain/session/setOrder';
import type { ExerciseSlot } from '@/types/records';
import { formatSlotSummary, getExerciseName } from '@/utils/exerciseText';
import { joinDetails } from '@/utils/joinDetails';

interface ExerciseListProps {
  started: SessionWithSets;
  currentSlotId?: string;
  onSelect: (slotId: string) => void;
}

/** Every exercise of the session with its progress. Protected work carries a shield. */
export function ExerciseList({
  started,
  currentSlotId,
  onSelect,
}: ExerciseListProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'player' });
  const { session, sets } = started;

  function describeSlot(slot: ExerciseSlot): string {
    const isSuperset = findSlotGroup(session.slots, slot.id).length > 1;
    const kind = slot.protectedCategory === null ? isSuperset && t('superset') : t('protected');
    return joinDetails([formatSlotSummary(slot), kind]);
  }

  return (
    <ListGroup>
      {session.slots.map((slot) => {
        const { loggedCount, totalCount } = countSets([slot], sets);
        const isDone = loggedCount === totalCount;
        const isCurrent = slot.id === currentSlotId;
        const openIcon = isCurrent ? 'radio-button-on' : 'ellipse-outline';
        return (
          <ListRow
            key={slot.id}
            title={getExerciseName(slot.exerciseId)}
            subtitle={describeSlot(slot)}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : openIcon}
                size={26}
                tone={isDone || isCurrent ? 'accent' : 'muted'}
              />
            }
            trailing={
              <View className="flex-row items-center gap-2">
                {slot.protectedCategory !== null && (
                  <Icon name="shield-checkmark" size={16} tone="accent" />
                )}
                <Text variant="figureSmall" tone="muted">
                  {loggedCount}/{totalCount}
                </Text>
              </View>
            }
            onPress={() => onSelect(slot.id)}
          />
        );
      })}
    </ListGroup>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { isFindingLoad } from '@/domain/progression/firstLoad';
import { findPreviousSet } from '@/domain/session/lastResult';
import { MAX_SETS_PER_SLOT } from '@/domain/session/sessionEdits';
import { getTargetValues } from '@/domain/session/setEntry';
import { listSlotPositions, type SetPosition } from '@/domain/session/setOrder';
import { useSessionEdits } from '@/hooks/session/useSessionEdits';
import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';
import type { ExerciseSlot } from '@/types/records';
import { formatSetResult } from '@/utils/exerciseText';

import { EditSetSheet } from '../entry/EditSetSheet';
import { SetLine } from '../entry/SetLine';
import { CurrentSetCard } from './CurrentSetCard';

interface SetListProps {
  player: SessionPlayer;
  slot: ExerciseSlot;
  onCurrentSetLayout: ViewProps['onLayout'];
}

/** The sets of one exercise: done, current and to come. */
export function SetList({ player, slot, onCurrentSetLayout }: SetListProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'set' });
  const { started, currentPosition, completeSet } = player;
  const { addSet } = useSessionEdits(player);
  const [editedPosition, setEditedPosition] = useState<SetPosition | null>(null);

  function renderPosition(position: SetPosition): ReactElement {
    const { setNumber, log } = position;
    if (setNumber === currentPosition?.setNumber) {
      return (
        <CurrentSetCard
          key={setNumber}
          started={started}
          position={position}
          onLog={(result) => completeSet(position, result)}
          onLayout={onCurrentSetLayout}
        />
      );
    }
    const previousKg = findPreviousSet(position, started.sets)?.kg;
    const kg = isFindingLoad(slot) ? null : (previousKg ?? slot.targetKg);
    return (
      <Card
        key={log?.id ?? setNumber}
        padding="none"
        className="px-3.5 py-0.5"
        onPress={log ? () => setEditedPosition(position) : undefined}
        accessibilityHint={log ? t('editHint') : undefined}
      >
        <SetLine position={position} openText={formatSetResult({ ...getTargetValues(slot), kg })} />
      </Card>
    );
  }

  return (
    <>
      {listSlotPositions(slot, started.sets).map(renderPosition)}
      <View className="-my-1 flex-row flex-wrap justify-evenly gap-x-4">
        <TextButton
          label={t('add')}
          icon="add"
          disabled={slot.targetSets >= MAX_SETS_PER_SLOT}
          onPress={() => addSet(slot)}
        />
        {currentPosition && (
          <TextButton
            label={t('skip')}
            icon="play-skip-forward-outline"
            tone="muted"
            onPress={() => completeSet(currentPosition, null)}
          />
        )}
      </View>
      {editedPosition && (
        <EditSetSheet
          session={started.session}
          position={editedPosition}
          onClose={() => setEditedPosition(null)}
        />
      )}
    </>
  );
}

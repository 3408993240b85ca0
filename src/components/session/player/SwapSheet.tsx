import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { findAlternatives } from '@/domain/programme/alternatives';
import type { Exercise } from '@/domain/programme/types';
import { useSafetyStatus } from '@/hooks/safety/useSafetyStatus';
import { useSessionEdits } from '@/hooks/session/useSessionEdits';
import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';
import type { ExerciseSlot } from '@/types/records';
import { formatBodyAreas, getExerciseName, getImplementName } from '@/utils/exerciseText';

interface SwapSheetProps {
  player: SessionPlayer;
  slot: ExerciseSlot;
  onClose: () => void;
}

export function SwapSheet({ player, slot, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'swap' });
  const { swapExercise } = useSessionEdits(player);
  const { painRestrictions } = useSafetyStatus();
  const [isLasting, setIsLasting] = useState(false);
  const { session, loadContext } = player.started;
  const alternatives = findAlternatives(slot.exerciseId, {
    equipment: session.equipment,
    avoidedAreas: painRestrictions.map(({ area }) => area),
    age: loadContext.age,
  }).filter(({ id }) => session.slots.every(({ exerciseId }) => exerciseId !== id));

  function handleSelect(replacement: Exercise): void {
    swapExercise(slot, replacement, { isLasting });
    onClose();
  }

  return (
    <Sheet
      visible
      label={t('label', { name: getExerciseName(slot.exerciseId) })}
      title={t('title')}
      onClose={onClose}
    >
      {alternatives.length === 0 ? (
        <Notice message={t('none')} />
      ) : (
        <>
          <SegmentedControl
            label={t('duration')}
            isLabelHidden
            options={[
              { value: false, label: t('today') },
              { value: true, label: t('lasting') },
            ]}
            value={isLasting}
            onChange={setIsLasting}
          />
          <ListGroup>
            {alternatives.map((exercise) => (
              <ListRow
                key={exercise.id}
                title={getExerciseName(exercise.id)}
                subtitle={`${getImplementName(exercise.implement)} · ${formatBodyAreas(exercise.primaryAreas)}`}
                trailing={<Icon name="swap-horizontal" size={18} tone="accent" />}
                onPress={() => handleSelect(exercise)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}

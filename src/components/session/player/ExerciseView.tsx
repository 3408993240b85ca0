import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';
import type { ExerciseSlot } from '@/types/records';

import { CompactCues } from './CompactCues';
import { ExerciseHeading } from './ExerciseHeading';
import { GroupStrip } from './GroupStrip';
import { RampSets } from './RampSets';
import { SetList } from './SetList';
import { SlotReasons } from './SlotReasons';
import { SwapSheet } from './SwapSheet';

interface ExerciseViewProps {
  player: SessionPlayer;
  slot: ExerciseSlot;
  onCurrentSetLayout: ViewProps['onLayout'];
}

export function ExerciseView({
  player,
  slot,
  onCurrentSetLayout,
}: ExerciseViewProps): ReactElement {
  const { started, currentPosition } = player;
  const [isSwapOpen, setIsSwapOpen] = useState(false);

  return (
    <>
      {currentPosition && <GroupStrip started={started} position={currentPosition} />}
      <ExerciseHeading
        slot={slot}
        onSwap={currentPosition ? () => setIsSwapOpen(true) : undefined}
      />
      <SlotReasons player={player} slot={slot} />
      {currentPosition?.setNumber === 1 && <RampSets sessionId={started.session.id} slot={slot} />}
      <SetList player={player} slot={slot} onCurrentSetLayout={onCurrentSetLayout} />
      <CompactCues exerciseId={slot.exerciseId} />
      {isSwapOpen && <SwapSheet player={player} slot={slot} onClose={() => setIsSwapOpen(false)} />}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPrompt } from '@/hooks/useNotificationPrompt';
import type { SessionPlayer } from '@/hooks/useSessionPlayer';
import type { ExerciseSlot } from '@/types/records';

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
  const { t } = useTranslation('session', { keyPrefix: 'player' });
  const { started, currentPosition } = player;
  const { canAsk, askPermission } = useNotificationPrompt();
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
      {canAsk && (
        <Notice
          icon="notifications"
          message={t('allowNotifications.message')}
          action={{ label: t('allowNotifications.action'), onPress: askPermission }}
        />
      )}
      {isSwapOpen && <SwapSheet player={player} slot={slot} onClose={() => setIsSwapOpen(false)} />}
    </>
  );
}

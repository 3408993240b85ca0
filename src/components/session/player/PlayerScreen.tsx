import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useScrollIntoView } from '@/hooks/ui/useScrollIntoView';
import { useSessionExit } from '@/hooks/session/useSessionExit';
import { useSessionPlayer } from '@/hooks/session/useSessionPlayer';
import { useWarmUpTimer } from '@/hooks/session/useWarmUpTimer';
import type { Session } from '@/types/records';
import { getSessionTitle } from '@/utils/sessionText';

import { ExerciseList } from './ExerciseList';
import { ExerciseView } from './ExerciseView';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { PlayerSheets, type PlayerSheetName } from './PlayerSheets';
import { WarmUpControls } from './WarmUpControls';
import { WarmUpView } from './WarmUpView';

/** The rest timer with the margins around it. */
const FOOTER_HEIGHT = 112;

export function PlayerScreen({ session: storedSession }: { session: Session }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('session');
  const player = useSessionPlayer(storedSession);
  const { started, slot, removalReasons } = player;
  const { slots, template } = started.session;
  const warmUp = useWarmUpTimer(started);
  const { finishSession } = useSessionExit(started);
  const { scrollRef, scrollToLayout } = useScrollIntoView(FOOTER_HEIGHT);
  const [openSheet, setOpenSheet] = useState<PlayerSheetName | null>(null);
  const openOverview = () => setOpenSheet('overview');

  function requestFinish(): void {
    if (started.sets.length === 0) setOpenSheet('discard');
    else if (player.firstOpenPosition) setOpenSheet('finish');
    else finishSession();
  }

  function selectSlot(slotId: string): void {
    warmUp.finishWarmUp();
    player.selectSlot(slotId);
  }

  function getCaption(): string {
    if (warmUp.isPending || !slot) return getSessionTitle(template);
    return t('player.position', { number: slots.indexOf(slot) + 1, count: slots.length });
  }

  function renderContent(): ReactElement {
    if (warmUp.isPending) return <WarmUpView timer={warmUp} />;
    if (slot) {
      const key = `${slot.id}:${slot.exerciseId}`;
      return (
        <ExerciseView key={key} player={player} slot={slot} onCurrentSetLayout={scrollToLayout} />
      );
    }
    return (
      <>
        <ScreenHeader label={t('player.allDone.label')} title={t('player.allDone.title')} />
        <ExerciseList started={started} onSelect={selectSlot} />
      </>
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        warmUp.isPending ? (
          <WarmUpControls timer={warmUp} />
        ) : (
          <PlayerFooter player={player} onOpenOverview={openOverview} onFinish={requestFinish} />
        )
      }
    >
      <PlayerHeader started={started} caption={getCaption()} onOpenOverview={openOverview} />
      {removalReasons.length > 0 && (
        <View className="-my-2 flex-row">
          <Chip
            label={t('player.changedForPain')}
            icon="bandage"
            tone="warning"
            onPress={openOverview}
          />
        </View>
      )}
      {renderContent()}
      <PlayerSheets
        player={player}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
        onSelectSlot={selectSlot}
        onFinish={requestFinish}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { countSets } from '@/domain/session/setOrder';
import { useSessionExit } from '@/hooks/session/useSessionExit';
import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';
import { getSessionTitle } from '@/utils/sessionText';

import { DiscardSessionSheet } from '../DiscardSessionSheet';
import { ExerciseList } from './ExerciseList';
import { SessionOptions } from './SessionOptions';

export type PlayerSheetName = 'overview' | 'finish' | 'discard';

interface PlayerSheetsProps {
  player: SessionPlayer;
  openSheet: PlayerSheetName | null;
  onChangeSheet: (sheet: PlayerSheetName | null) => void;
  onSelectSlot: (slotId: string) => void;
  onFinish: () => void;
}

/** The session's overview, and the two questions that it can lead to. */
export function PlayerSheets({
  player,
  openSheet,
  onChangeSheet,
  onSelectSlot,
  onFinish,
}: PlayerSheetsProps): ReactElement {
  const { t } = useTranslation('session');
  const { started } = player;
  const { finishSession, discardSession } = useSessionExit(started);
  const { loggedCount, totalCount } = countSets(started.session.slots, started.sets);
  const closeSheet = () => onChangeSheet(null);

  return (
    <>
      <Sheet
        visible={openSheet === 'overview'}
        label={t('player.progress', { loggedCount, totalCount })}
        title={getSessionTitle(started.session.template)}
        onClose={closeSheet}
        footer={<Button label={t('player.finish')} variant="secondary" onPress={onFinish} />}
      >
        {player.removalReasons.map((reason, index) => (
          <ReasonLine
            key={index}
            reason={reason}
            onOverride={player.overridePain}
            onOpenRule={closeSheet}
          />
        ))}
        <ExerciseList
          started={started}
          currentSlotId={player.slot?.id}
          onSelect={(slotId) => {
            closeSheet();
            onSelectSlot(slotId);
          }}
        />
        <SectionLabel>{t('options.title')}</SectionLabel>
        <SessionOptions
          player={player}
          onClose={closeSheet}
          onDiscard={() => onChangeSheet('discard')}
        />
      </Sheet>
      <ConfirmSheet
        visible={openSheet === 'finish'}
        title={t('finish.title')}
        message={t('finish.message', { count: totalCount - loggedCount })}
        confirmLabel={t('finish.confirm')}
        cancelLabel={t('finish.cancel')}
        onConfirm={finishSession}
        onCancel={closeSheet}
      />
      <DiscardSessionSheet
        visible={openSheet === 'discard'}
        setCount={started.sets.length}
        onConfirm={discardSession}
        onCancel={closeSheet}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { isPrehabDecision } from '@/domain/planning/decisions';
import type { PlannedSession, WeekPlan } from '@/domain/planning/types';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';

import { MoveSheet } from './MoveSheet';

interface SessionActionsProps {
  week: WeekPlan;
  session: PlannedSession;
}

/** Move, skip and undo, for a session that is still to do. */
export function SessionActions({ week, session }: SessionActionsProps): ReactElement {
  const { t } = useTranslation('week');
  const goBack = useGoBack('/week');
  const { skipSession, resetSession, removePrehab } = useUndoablePlanActions();
  const [isMoving, setIsMoving] = useState(false);
  const isAddedPrehab = session.decision !== null && isPrehabDecision(session.decision);

  function handleRemove(): void {
    goBack();
    removePrehab(session);
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        {session.isMovable && (
          <Button
            label={t('move.action')}
            icon="calendar"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => setIsMoving(true)}
          />
        )}
        <Button
          label={t(isAddedPrehab ? 'prehab.remove' : 'skip.action')}
          icon={isAddedPrehab ? 'trash' : 'play-skip-forward'}
          variant="secondary"
          size="small"
          className="grow"
          onPress={isAddedPrehab ? handleRemove : () => skipSession(session)}
        />
      </View>
      {session.decision && !isAddedPrehab && (
        <TextButton
          label={t('preview.reset')}
          icon="arrow-undo"
          size="small"
          className="-mb-2"
          onPress={() => resetSession(session)}
        />
      )}
      {isMoving && <MoveSheet week={week} session={session} onClose={() => setIsMoving(false)} />}
    </View>
  );
}

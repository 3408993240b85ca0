import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { findNextPosition } from '@/domain/session/setOrder';
import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';
import { useSessionTimer } from '@/hooks/session/useSessionTimer';
import { getExerciseName } from '@/utils/exerciseText';

import { RestTimer } from './RestTimer';

interface PlayerFooterProps {
  player: SessionPlayer;
  onOpenOverview: () => void;
  onFinish: () => void;
}

/** The rest timer while it runs; otherwise what comes next. */
export function PlayerFooter({
  player,
  onOpenOverview,
  onFinish,
}: PlayerFooterProps): ReactElement {
  const { t } = useTranslation('session');
  const { timer } = useSessionTimer();
  const { started, currentPosition, firstOpenPosition, selectSlot } = player;
  const { session, sets } = started;

  if (!firstOpenPosition) {
    return <Button label={t('player.finish')} icon="checkmark" onPress={onFinish} />;
  }
  if (timer?.kind === 'rest' && timer.sessionId === session.id) return <RestTimer timer={timer} />;
  if (!currentPosition) {
    const { id, exerciseId } = firstOpenPosition.slot;
    const label = t('player.goTo', { name: getExerciseName(exerciseId) });
    return <Button label={label} onPress={() => selectSlot(id)} />;
  }

  const next = findNextPosition(session.slots, sets, currentPosition);
  return (
    <Card
      padding="compact"
      className="flex-row items-center gap-3"
      accessibilityHint={t('player.overview')}
      onPress={onOpenOverview}
    >
      <View className="flex-1 justify-center py-1">
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {t('player.upNext')}
        </Text>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {next
            ? t('timer.nextSet', {
                name: getExerciseName(next.slot.exerciseId),
                setNumber: next.setNumber,
              })
            : t('player.lastSet')}
        </Text>
      </View>
      <Icon name="list" size={22} tone="accent" />
    </Card>
  );
}

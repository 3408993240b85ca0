import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listShorterLengths } from '@/domain/session/sessionEdits';
import { useSessionEdits } from '@/hooks/session/useSessionEdits';
import type { SessionPlayer } from '@/hooks/session/useSessionPlayer';

interface SessionOptionsProps {
  player: SessionPlayer;
  onClose: () => void;
  onDiscard: () => void;
}

export function SessionOptions({ player, onClose, onDiscard }: SessionOptionsProps): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'options' });
  const router = useRouter();
  const { changeEquipment, shortenSession } = useSessionEdits(player);
  const otherEquipment = player.started.session.equipment === 'gym' ? 'home' : 'gym';

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <ListGroup>
      <ListRow
        icon={otherEquipment === 'home' ? 'home' : 'barbell'}
        title={t(`switchTo.${otherEquipment}`)}
        subtitle={t(`switchHint.${otherEquipment}`)}
        onPress={() => closeAndRun(() => changeEquipment(otherEquipment))}
      />
      {listShorterLengths(player.started).map(({ minutes, droppedCount }) => (
        <ListRow
          key={minutes}
          icon="time"
          title={t('shorten', { minutes })}
          subtitle={t('shortenHint', { count: droppedCount })}
          onPress={() => closeAndRun(() => shortenSession(minutes))}
        />
      ))}
      <ListRow
        icon="bandage"
        tone="warning"
        title={t('pain')}
        onPress={() => closeAndRun(() => router.push('/pain/report'))}
      />
      <ListRow icon="trash" tone="danger" title={t('discard')} onPress={onDiscard} />
    </ListGroup>
  );
}

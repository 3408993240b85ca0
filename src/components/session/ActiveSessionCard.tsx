import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { countSets, listSlotFractions } from '@/domain/session/setOrder';
import { useActiveSession, type ActiveSession } from '@/hooks/session/useActiveSession';
import { useResumeConflict } from '@/hooks/session/useResumeConflict';
import { useSessionLifecycle } from '@/hooks/session/useSessionLifecycle';
import { useSessionPlayer } from '@/hooks/session/useSessionPlayer';
import { getExerciseName } from '@/utils/exerciseText';
import { getSessionTitle } from '@/utils/sessionText';

import { DiscardSessionSheet } from './DiscardSessionSheet';

function UnfinishedSessionCard({ active }: { active: ActiveSession }): ReactElement {
  const { t } = useTranslation('session');
  const router = useRouter();
  const { started, currentPosition, firstOpenPosition } = useSessionPlayer(active.session);
  const { session, sets } = started;
  const conflict = useResumeConflict(session);
  const { finishSession, deleteSession } = useSessionLifecycle();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const progress = t('player.progress', { ...countSets(session.slots, sets) });
  const next = currentPosition ?? firstOpenPosition;
  const { isFromEarlierDay } = active;
  const status = isFromEarlierDay
    ? t('active.leftOn', { date: session.date })
    : t('active.inProgress');

  return (
    <Card variant={isFromEarlierDay ? 'default' : 'accent'} className="gap-3">
      <View>
        <Text variant="label" tone={isFromEarlierDay ? 'warning' : 'accent'}>
          {status}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" role="heading">
            {getSessionTitle(session.template)}
          </Text>
          <Text variant="figureSmall" tone="muted">
            {progress}
          </Text>
        </View>
      </View>
      <SegmentedProgress fractions={listSlotFractions(session.slots, sets)} label={progress} />
      {conflict ? (
        <ReasonLine reason={conflict} />
      ) : (
        <>
          <Text>
            {next
              ? t('active.next', {
                  name: getExerciseName(next.slot.exerciseId),
                  setNumber: next.setNumber,
                })
              : t('active.allLogged')}
          </Text>
          <Button
            label={t('active.resume')}
            icon="play"
            variant={isFromEarlierDay ? 'secondary' : 'primary'}
            onPress={() => router.push({ pathname: '/session/[id]', params: { id: session.id } })}
          />
        </>
      )}
      {isFromEarlierDay && (
        <View className="-my-2 flex-row flex-wrap justify-evenly gap-x-4">
          {sets.length > 0 && (
            <TextButton label={t('active.finish')} onPress={() => finishSession(started)} />
          )}
          <TextButton
            label={t('active.discard')}
            tone="muted"
            onPress={() => setIsDiscardOpen(true)}
          />
        </View>
      )}
      <DiscardSessionSheet
        visible={isDiscardOpen}
        setCount={sets.length}
        onConfirm={() => deleteSession(started)}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </Card>
  );
}

/** The session in progress, or one left unfinished on an earlier day. Nothing when there is neither. */
export function ActiveSessionCard(): ReactElement | null {
  const active = useActiveSession();
  return active && <UnfinishedSessionCard key={active.session.id} active={active} />;
}

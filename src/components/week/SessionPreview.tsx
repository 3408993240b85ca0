import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlotList } from '@/components/programme/SlotList';
import { PainFollowUpCard } from '@/components/safety/PainFollowUpCard';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PlannedSession, WeekPlan } from '@/domain/planning/types';
import { getSessionWarmUp, sumStepSeconds } from '@/domain/programme/warmUp';
import { useUndoablePlanActions } from '@/hooks/planning/useUndoablePlanActions';
import type { Reason } from '@/types/records';
import { formatMinutes } from '@/utils/format';

import { SessionActions } from './SessionActions';
import { PlannedSessionOptions } from './PlannedSessionOptions';
import { SessionPreviewFooter } from './SessionPreviewFooter';
import { SessionPreviewHeader } from './SessionPreviewHeader';
import { SessionReasons } from './SessionReasons';

interface SessionPreviewProps {
  week: WeekPlan;
  session: PlannedSession;
}

export function SessionPreview({ week, session }: SessionPreviewProps): ReactElement {
  const { t } = useTranslation('week');
  const { overrideSession } = useUndoablePlanActions();
  const { status } = session;
  const isStillToDo = status === 'planned' || status === 'missed';
  const warmUpMinutes = sumStepSeconds(getSessionWarmUp(session.template)) / 60;

  function overrideSlot({ overrideKey }: Reason): void {
    if (overrideKey !== null) overrideSession(session, overrideKey);
  }

  return (
    <Screen footer={<SessionPreviewFooter week={week} session={session} />}>
      <SessionPreviewHeader session={session} />
      <View className="flex-row flex-wrap gap-2 px-1">
        {status !== 'planned' && (
          <Chip label={t(`statuses.${status}`)} tone={status === 'done' ? 'success' : 'warning'} />
        )}
        <Chip label={formatMinutes(session.minutes)} icon="time" tone="accent" />
        <Chip label={t('preview.exercises', { count: session.slots.length })} icon="list" />
        {session.isMorning && <Chip label={t('preview.beforeClub')} icon="sunny" tone="club" />}
      </View>
      <PainFollowUpCard />
      <View className="gap-1.5">
        <ReasonLine reason={session.placement} icon="calendar" />
        {isStillToDo && <SessionReasons session={session} />}
      </View>
      {isStillToDo && <PlannedSessionOptions session={session} />}
      {isStillToDo && <SessionActions week={week} session={session} />}
      {warmUpMinutes > 0 && (
        <View className="mt-2">
          <ListGroup>
            <ListRow
              icon="flame"
              tone="accent"
              title={t('preview.warmUp')}
              trailing={<Text variant="figure">{formatMinutes(warmUpMinutes)}</Text>}
            />
          </ListGroup>
        </View>
      )}
      <SlotList slots={session.slots} onOverride={isStillToDo ? overrideSlot : undefined} />
    </Screen>
  );
}

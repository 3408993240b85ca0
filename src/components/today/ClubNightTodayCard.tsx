import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubNightCard } from '@/components/week/ClubNightCard';
import type { PlannedSession } from '@/domain/planning/types';
import type { TrainingLock } from '@/domain/safety/types';
import type { TrainingNight } from '@/types/records';

import { DayCard } from './DayCard';
import { NextSessionLink } from './NextSessionLink';

interface ClubNightTodayCardProps {
  night: TrainingNight;
  /** True when another card leads the day, so that the club night is one line below it. */
  isCompact: boolean;
  lock: TrainingLock | null;
  nextSession: PlannedSession | null;
}

export function ClubNightTodayCard({
  night,
  isCompact,
  lock,
  nextSession,
}: ClubNightTodayCardProps): ReactElement {
  const { t } = useTranslation(['today', 'week']);
  if (isCompact || lock)
    return <ClubNightCard night={night} isNotCleared={lock?.kind === 'headInjury'} />;
  return (
    <DayCard
      icon="lock-closed"
      tone="club"
      label={t('club.label', { time: night.time })}
      title={t('week:clubTraining')}
      message={t('club.message')}
    >
      {nextSession && <NextSessionLink session={nextSession} />}
    </DayCard>
  );
}

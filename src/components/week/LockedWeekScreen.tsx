import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingLockCard } from '@/components/safety/TrainingLockCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { TrainingLock } from '@/domain/safety/types';

/** Takes the place of the paywall, so that a player who must not train is not sold a plan. */
export function LockedWeekScreen({ lock }: { lock: TrainingLock }): ReactElement {
  const { t } = useTranslation('week');
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <TrainingLockCard lock={lock} />
    </Screen>
  );
}

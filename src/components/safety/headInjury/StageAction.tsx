import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getNextAction, getNextStageAvailability } from '@/domain/safety/headInjury/progress';
import { CONTACT_STAGE } from '@/domain/safety/headInjury/timelines';
import type { HeadInjuryCase } from '@/domain/safety/headInjury/types';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

import { ConfirmButton } from '../ConfirmButton';

/** Shows the one thing that the player can do next in `injuryCase` today. */
export function StageAction({ injuryCase }: { injuryCase: HeadInjuryCase }): ReactElement | null {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const { timestamp, advanceStage } = useHeadInjury();
  const nextStage = getNextStageAvailability(injuryCase, timestamp.date);
  const advanceLabel = t('headInjury.stage.advance', { stage: nextStage?.stage });

  switch (getNextAction(injuryCase, timestamp)) {
    case 'check':
      return (
        <Button
          label={t('headInjury.stage.check')}
          onPress={() => router.push('/head-injury/check')}
        />
      );
    case 'rest':
      return (
        <Notice
          tone="warning"
          title={t('headInjury.stage.restTitle')}
          message={t('headInjury.stage.rest')}
        />
      );
    case 'wait':
      return (
        nextStage && (
          <Notice
            tone="success"
            title={t('headInjury.stage.clear')}
            message={t(
              nextStage.time ? 'headInjury.stage.waitForTime' : 'headInjury.stage.waitForDate',
              nextStage,
            )}
          />
        )
      );
    case 'advance':
      return nextStage?.stage === CONTACT_STAGE ? (
        <ConfirmButton
          label={advanceLabel}
          title={t('headInjury.stage.contactTitle')}
          message={t('headInjury.stage.contactMessage')}
          confirmLabel={t('headInjury.stage.contactConfirm')}
          onConfirm={advanceStage}
        />
      ) : (
        <Button label={advanceLabel} onPress={advanceStage} />
      );
    case 'confirmClearance':
      return (
        <Button
          label={t('headInjury.stage.confirmClearance')}
          onPress={() => router.push('/head-injury/clearance')}
        />
      );
  }
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInPrompt } from '@/components/checkIn/CheckInPrompt';
import { PromptCard } from '@/components/ui/PromptCard';
import { getNextAction } from '@/domain/safety/headInjury/progress';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

/** Asks for one thing at a time: a head injury's symptom check, and then the morning check-in. */
export function DailyPrompt(): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const { currentCase, timestamp } = useHeadInjury();
  if (!currentCase || getNextAction(currentCase, timestamp) !== 'check') return <CheckInPrompt />;

  function openSymptomCheck(): void {
    // The check returns to the screen beneath it, and only Safety shows its result.
    router.navigate('/safety');
    router.push('/head-injury/check');
  }

  const { stage } = currentCase;
  return (
    <PromptCard
      icon="medkit"
      title={t('headInjury.check.label')}
      message={t('headInjury.summary.active', { stage, name: t(`stages.${stage}.name`) })}
      onPress={openSymptomCheck}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingFields } from '@/components/account/TrainingFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useOnboarding } from '@/hooks/account/useOnboarding';

import { OnboardingHeader } from './OnboardingHeader';

export function TrainingStep(): ReactElement {
  const { t } = useTranslation();
  const { openStep } = useOnboarding();
  return (
    <Screen footer={<Button label={t('actions.continue')} onPress={() => openStep('strength')} />}>
      <OnboardingHeader step="training" />
      <TrainingFields />
    </Screen>
  );
}

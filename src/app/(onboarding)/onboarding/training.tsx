import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingFields } from '@/components/account/TrainingFields';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { Button } from '@/components/ui/Button';
import { useOnboarding } from '@/hooks/useOnboarding';

export default function TrainingStepScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { openStep } = useOnboarding();
  return (
    <OnboardingScreen
      step="training"
      label={t('training.label')}
      title={t('training.title')}
      description={t('training.description')}
      footer={<Button label={t('common:actions.continue')} onPress={() => openStep('strength')} />}
    >
      <TrainingFields />
    </OnboardingScreen>
  );
}

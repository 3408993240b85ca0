import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionFields } from '@/components/account/PositionFields';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { Button } from '@/components/ui/Button';
import { useOnboarding } from '@/hooks/useOnboarding';
import { useProfileEditor } from '@/hooks/useProfileEditor';

export default function PositionStepScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'account']);
  const { openStep } = useOnboarding();
  const { profile } = useProfileEditor();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submit(): void {
    setIsSubmitted(true);
    if (profile) openStep('training');
  }

  return (
    <OnboardingScreen
      step="position"
      label={t('position.label')}
      title={t('position.title')}
      description={t('position.description')}
      footer={<Button label={t('common:actions.continue')} onPress={submit} />}
    >
      <PositionFields
        error={isSubmitted && !profile ? t('account:position.required') : undefined}
      />
    </OnboardingScreen>
  );
}

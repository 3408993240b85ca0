import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionFields } from '@/components/account/PositionFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useOnboarding } from '@/hooks/account/useOnboarding';
import { useProfile } from '@/hooks/account/useProfile';

import { OnboardingHeader } from './OnboardingHeader';

export function PositionStep(): ReactElement {
  const { t } = useTranslation(['common', 'account']);
  const { openStep } = useOnboarding();
  const profile = useProfile();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submit(): void {
    setIsSubmitted(true);
    if (profile) openStep('training');
  }

  return (
    <Screen footer={<Button label={t('actions.continue')} onPress={submit} />}>
      <OnboardingHeader step="position" />
      <PositionFields
        error={isSubmitted && !profile ? t('account:position.required') : undefined}
      />
    </Screen>
  );
}

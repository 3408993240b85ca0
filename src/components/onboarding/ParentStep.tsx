import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalPanel } from '@/components/account/ApprovalPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useOnboarding } from '@/hooks/account/useOnboarding';

import { OnboardingHeader } from './OnboardingHeader';

export function ParentStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { approval } = useAccount();
  const { openStep } = useOnboarding();
  return (
    <Screen
      footer={
        approval !== 'none' && (
          <Button label={t('parent.continue')} onPress={() => openStep('position')} />
        )
      }
    >
      <OnboardingHeader step="parent" />
      <ApprovalPanel />
    </Screen>
  );
}

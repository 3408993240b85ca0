import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalPanel } from '@/components/account/ApprovalPanel';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useOnboarding } from '@/hooks/useOnboarding';

export default function ParentStepScreen(): ReactElement {
  const { t } = useTranslation(['account', 'onboarding']);
  const { approval } = useAccount();
  const { openStep } = useOnboarding();
  return (
    <OnboardingScreen
      step="parent"
      label={t('approval.label')}
      title={t(`approval.${approval}.title`)}
      description={t(`approval.${approval}.message`)}
      footer={
        approval !== 'none' && (
          <Button label={t('onboarding:parent.continue')} onPress={() => openStep('position')} />
        )
      }
    >
      <ApprovalPanel />
    </OnboardingScreen>
  );
}

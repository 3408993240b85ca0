import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import type { OnboardingStep } from '@/domain/account/onboarding';
import { useAccount } from '@/hooks/account/useAccount';
import { useOnboarding } from '@/hooks/account/useOnboarding';

function StepTitle({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation(['onboarding', 'account']);
  const { approval } = useAccount();
  if (step === 'parent') {
    return (
      <ScreenHeader
        label={t('account:approval.label')}
        title={t(`account:approval.${approval}.title`)}
        description={t(`account:approval.${approval}.message`)}
      />
    );
  }
  return (
    <ScreenHeader
      label={t(`${step}.label`)}
      title={t(`${step}.title`)}
      description={t(`${step}.description`)}
    />
  );
}

/** The top of every step: back, progress, the way to safety guidance and the title. */
export function OnboardingHeader({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'auth']);
  const router = useRouter();
  const { steps, previousStep, openStep } = useOnboarding();
  const stepIndex = steps.indexOf(step);
  const progressText = t('progress', { step: stepIndex + 1, total: steps.length });

  return (
    <>
      <View className="flex-row items-center">
        <View className="w-11">
          {previousStep && (
            <IconButton
              icon="chevron-back"
              label={t('common:actions.back')}
              onPress={() => openStep(previousStep)}
            />
          )}
        </View>
        <Text variant="label" className="flex-1 text-center">
          {progressText}
        </Text>
        <IconButton
          icon="medkit"
          tone="muted"
          label={t('auth:safetyLink')}
          onPress={() => router.push('/guidance')}
        />
      </View>
      <SegmentedProgress
        label={progressText}
        fractions={steps.map((_, index) => (index <= stepIndex ? 1 : 0))}
      />
      <StepTitle step={step} />
    </>
  );
}

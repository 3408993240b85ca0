import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import type { OnboardingStep } from '@/domain/account/onboarding';
import { useOnboarding } from '@/hooks/useOnboarding';

interface OnboardingScreenProps {
  step: OnboardingStep;
  label: string;
  title: string;
  description: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step: back, progress, the way to safety guidance and the title. */
export function OnboardingScreen({
  step,
  footer,
  children,
  ...headerProps
}: OnboardingScreenProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'auth']);
  const router = useRouter();
  const { steps, returnToStep } = useOnboarding();
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const progressText = t('progress', { step: stepIndex + 1, total: steps.length });

  return (
    <Screen footer={footer}>
      <View className="flex-row items-center">
        <View className="w-11">
          {previousStep && (
            <IconButton
              icon="chevron-back"
              label={t('common:actions.back')}
              onPress={() => returnToStep(previousStep)}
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
      <ScreenHeader {...headerProps} />
      {children}
    </Screen>
  );
}

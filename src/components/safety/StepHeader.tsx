import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface StepHeaderProps {
  label: string;
  title: string;
  description?: string;
  stepIndex: number;
  stepCount: number;
  onChangeStep: (stepIndex: number) => void;
}

/** Closes the flow from its first step, and goes back one step from any other. */
export function StepHeader({
  stepIndex,
  stepCount,
  onChangeStep,
  ...headerProps
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation('safety');
  const isFirstStep = stepIndex === 0;
  return (
    <ScreenHeader
      {...headerProps}
      caption={t('headInjury.steps.caption', { step: stepIndex + 1, count: stepCount })}
      navigation={isFirstStep ? 'close' : 'back'}
      onNavigate={isFirstStep ? undefined : () => onChangeStep(stepIndex - 1)}
      fallbackHref="/safety"
    />
  );
}

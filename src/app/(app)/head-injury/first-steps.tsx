import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencySignsCard } from '@/components/safety/guidance/EmergencySignsCard';
import { FirstDayCard } from '@/components/safety/guidance/FirstDayCard';
import { GuidanceCountryField } from '@/components/safety/guidance/GuidanceCountryField';
import { UrgentCareCards } from '@/components/safety/guidance/UrgentCareCards';
import { SafetyScreen } from '@/components/safety/SafetyScreen';
import { StepHeader } from '@/components/safety/StepHeader';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useOpenSafetyTab } from '@/hooks/safety/useOpenSafetyTab';

const STEPS = ['emergency', 'urgent', 'firstDay'] as const;

export default function HeadInjuryFirstStepsRoute(): ReactElement {
  const { t } = useTranslation('safety');
  const openSafetyTab = useOpenSafetyTab();
  const { requestPermission } = useNotificationPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'firstDay';

  // The system prompt comes last, so that it cannot cover the emergency signs.
  function finishSteps(): void {
    openSafetyTab();
    void requestPermission();
  }

  const footer =
    step === 'firstDay' ? (
      <Button label={t('headInjury.steps.finish')} onPress={finishSteps} />
    ) : (
      <Button label={t('headInjury.steps.next')} onPress={() => setStepIndex(stepIndex + 1)} />
    );

  return (
    <SafetyScreen key={step} footer={footer}>
      <StepHeader
        label={t('headInjury.steps.label')}
        title={t(`guidance.${step}.step`)}
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onChangeStep={setStepIndex}
      />
      {step === 'emergency' && <EmergencySignsCard />}
      {step === 'urgent' && <UrgentCareCards />}
      {step === 'firstDay' ? (
        <>
          <FirstDayCard />
          <Notice icon="notifications" message={t('headInjury.steps.reminder')} />
        </>
      ) : (
        <GuidanceCountryField />
      )}
    </SafetyScreen>
  );
}

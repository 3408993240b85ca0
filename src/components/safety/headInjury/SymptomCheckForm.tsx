import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { DAILY_SYMPTOMS, EMERGENCY_SIGNS } from '@/domain/safety/headInjury/symptoms';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';

import { Checklist } from '../Checklist';
import { EmergencyCallButtons } from '../guidance/EmergencyCallButtons';
import { SafetyScreen } from '../SafetyScreen';
import { StepHeader } from '../StepHeader';

interface FormValues {
  emergencySigns: string[];
  symptoms: string[];
}

interface SymptomCheckFormProps {
  onSubmit: (symptoms: string[], isEmergency: boolean) => void;
}

/** Asks the emergency signs first. Any of them ends the check at once. */
export function SymptomCheckForm({ onSubmit }: SymptomCheckFormProps): ReactElement {
  const { t } = useTranslation('safety');
  const [stepIndex, setStepIndex] = useState(0);
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: { emergencySigns: [], symptoms: [] },
  });
  const { field: emergencySigns } = useController({ control, name: 'emergencySigns' });
  const { field: symptoms } = useController({ control, name: 'symptoms' });
  const guard = useDiscardGuard(formState.isDirty);
  const isEmergency = emergencySigns.value.length > 0;
  const step = stepIndex === 0 ? 'emergency' : 'symptoms';

  const submit = handleSubmit((values) => {
    guard.allowLeaving();
    onSubmit([...values.emergencySigns, ...values.symptoms], isEmergency);
  });

  function renderFooter(): ReactElement {
    if (isEmergency) {
      return (
        <>
          <EmergencyCallButtons />
          <Button
            label={t('headInjury.check.saveEmergency')}
            variant="secondary"
            onPress={submit}
          />
        </>
      );
    }
    if (step === 'emergency')
      return <Button label={t('headInjury.check.none')} onPress={() => setStepIndex(1)} />;
    const labelKey = symptoms.value.length > 0 ? 'saveSymptoms' : 'noSymptoms';
    return <Button label={t(`headInjury.check.${labelKey}`)} onPress={submit} />;
  }

  return (
    <>
      <SafetyScreen key={step} footer={renderFooter()}>
        <StepHeader
          label={t('headInjury.check.label')}
          title={t(`headInjury.check.${step}Title`)}
          description={t(`headInjury.check.${step}Description`)}
          stepIndex={stepIndex}
          stepCount={2}
          onChangeStep={setStepIndex}
        />
        {step === 'emergency' ? (
          <Checklist
            tone="danger"
            ids={EMERGENCY_SIGNS}
            getLabel={(id) => t(`emergencySigns.${id}`)}
            value={emergencySigns.value}
            onChange={emergencySigns.onChange}
          />
        ) : (
          <Checklist
            ids={DAILY_SYMPTOMS}
            getLabel={(id) => t(`dailySymptoms.${id}`)}
            value={symptoms.value}
            onChange={symptoms.onChange}
          />
        )}
      </SafetyScreen>
      <DiscardSheet guard={guard} />
    </>
  );
}

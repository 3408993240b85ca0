import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Notice } from '@/components/ui/Notice';
import { getHighestTier } from '@/domain/safety/redFlags';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import type { BodyArea, PainReport } from '@/types/records';

import { EmergencyCallButtons } from '../guidance/EmergencyCallButtons';
import { SafetyScreen } from '../SafetyScreen';
import { StepHeader } from '../StepHeader';
import { AreaPicker } from './AreaPicker';
import { RedFlagChecklist } from './RedFlagChecklist';
import { ScorePicker } from './ScorePicker';

const NEW_REPORT_STEPS = ['area', 'score', 'redFlags'] as const;
const FOLLOW_UP_STEPS = ['score', 'redFlags'] as const;

interface FormValues {
  area: BodyArea | null;
  score: number | null;
  redFlags: string[];
}

interface PainFormProps {
  /** Makes this a follow-up. Its red flags start ticked, so that only the player removes one. */
  previousReport: PainReport | undefined;
  onSubmit: (answers: Pick<PainReport, 'area' | 'score' | 'redFlags'>) => void;
}

export function PainForm({ previousReport, onSubmit }: PainFormProps): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const [stepIndex, setStepIndex] = useState(0);
  const { control, handleSubmit, trigger, clearErrors, formState } = useForm<FormValues>({
    defaultValues: {
      area: previousReport?.area ?? null,
      score: null,
      redFlags: previousReport?.redFlags ?? [],
    },
  });
  const { field: area } = useController({
    control,
    name: 'area',
    rules: { required: t('pain.areaRequired') },
  });
  const { field: score } = useController({
    control,
    name: 'score',
    rules: { validate: (value) => value !== null || t('pain.scoreRequired') },
  });
  const { field: redFlags } = useController({ control, name: 'redFlags' });
  const guard = useDiscardGuard(formState.isDirty);
  const steps = previousReport ? FOLLOW_UP_STEPS : NEW_REPORT_STEPS;
  const step = steps[stepIndex] ?? 'redFlags';
  const errorMessage = formState.errors[step]?.message;
  const flowLabel = t(previousReport ? 'pain.followUpLabel' : 'pain.label');

  function selectArea(selectedArea: BodyArea): void {
    // Each area has its own checklist, in which another area's ticks would be hidden.
    if (selectedArea !== area.value) redFlags.onChange([]);
    area.onChange(selectedArea);
    clearErrors('area');
  }

  function selectScore(selectedScore: number): void {
    score.onChange(selectedScore);
    clearErrors('score');
  }

  async function completeStep(): Promise<void> {
    if (await trigger(step)) setStepIndex(stepIndex + 1);
  }

  const submit = handleSubmit((values) => {
    if (values.area === null || values.score === null) return;
    guard.allowLeaving();
    onSubmit({ area: values.area, score: values.score, redFlags: values.redFlags });
  });

  const footer =
    step === 'redFlags' ? (
      <>
        {getHighestTier(redFlags.value) === 'emergency' && <EmergencyCallButtons />}
        <Button
          label={t(redFlags.value.length > 0 ? 'pain.save' : 'pain.saveWithoutRedFlags')}
          disabled={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={submit}
        />
      </>
    ) : (
      <>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button label={t('common:actions.continue')} onPress={completeStep} />
      </>
    );

  return (
    <>
      <SafetyScreen key={step} footer={footer}>
        <StepHeader
          label={area.value ? `${flowLabel} · ${t(`areas.${area.value}`)}` : flowLabel}
          title={t(`pain.${step}Title`)}
          stepIndex={stepIndex}
          stepCount={steps.length}
          onChangeStep={setStepIndex}
        />
        {step === 'area' && <AreaPicker value={area.value} onChange={selectArea} />}
        {step === 'score' && <ScorePicker value={score.value} onChange={selectScore} />}
        {step === 'redFlags' && area.value && (
          <RedFlagChecklist area={area.value} value={redFlags.value} onChange={redFlags.onChange} />
        )}
        {step === 'redFlags' && area.value === 'neck' && <Notice message={t('pain.headHint')} />}
      </SafetyScreen>
      <DiscardSheet guard={guard} />
    </>
  );
}

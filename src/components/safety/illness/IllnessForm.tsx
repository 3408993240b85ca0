import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getIllnessSeverity, ILLNESS_SYMPTOMS } from '@/domain/safety/illness';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';

import { Checklist } from '../Checklist';
import { EmergencyCallButtons } from '../guidance/EmergencyCallButtons';
import { SafetyScreen } from '../SafetyScreen';

const GROUPS = ['emergency', 'belowNeck', 'stomach', 'headCold'] as const;

export function IllnessForm({
  onSubmit,
}: {
  onSubmit: (symptoms: string[]) => void;
}): ReactElement {
  const { t } = useTranslation('safety');
  const { control, handleSubmit, formState } = useForm<{ symptoms: string[] }>({
    defaultValues: { symptoms: [] },
  });
  const { field, fieldState } = useController({
    control,
    name: 'symptoms',
    rules: { required: t('illness.required') },
  });
  const guard = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(({ symptoms }) => {
    guard.allowLeaving();
    onSubmit(symptoms);
  });

  return (
    <SafetyScreen
      footer={
        <>
          {fieldState.error?.message ? (
            <Notice tone="danger" message={fieldState.error.message} />
          ) : null}
          {getIllnessSeverity(field.value) === 'emergency' && <EmergencyCallButtons />}
          <Button
            label={t('illness.save')}
            disabled={formState.isSubmitting || formState.isSubmitSuccessful}
            onPress={submit}
          />
        </>
      }
    >
      <ScreenHeader
        navigation="close"
        fallbackHref="/safety"
        label={t('illness.label')}
        title={t('illness.title')}
      />
      {GROUPS.map((group) => (
        <Checklist
          key={group}
          label={t(`illness.groups.${group}`)}
          tone={group === 'emergency' ? 'danger' : 'accent'}
          ids={ILLNESS_SYMPTOMS[group]}
          getLabel={(id) => t(`illnessSymptoms.${id}`)}
          value={field.value}
          onChange={field.onChange}
        />
      ))}
      <DiscardSheet guard={guard} />
    </SafetyScreen>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getClosureBlocker } from '@/domain/safety/headInjury/transitions';
import type { ClosureKind } from '@/domain/safety/headInjury/types';
import { useHeadInjury } from '@/hooks/safety/useHeadInjury';

import { MissingRecordScreen } from '../MissingRecordScreen';
import { SafetyScreen } from '../SafetyScreen';

/** Records a doctor's decision, in the player's own statement, or says what must happen first. */
export function ClosureScreen({ kind }: { kind: ClosureKind }): ReactElement {
  const { t } = useTranslation('safety');
  const router = useRouter();
  const { currentCase, timestamp, closeCase } = useHeadInjury();
  const { control, handleSubmit } = useForm({ defaultValues: { isConfirmed: false } });
  const { field, fieldState } = useController({
    control,
    name: 'isConfirmed',
    rules: { required: t('headInjury.closure.required') },
  });
  if (!currentCase) return <MissingRecordScreen subject="headInjury.noCase" />;

  const blocker = getClosureBlocker(currentCase, kind, timestamp.date);
  const checkAction = {
    label: t('headInjury.stage.check'),
    onPress: () => router.push('/head-injury/check'),
  };
  const submit = handleSubmit(() => {
    closeCase(currentCase, kind);
    router.replace({ pathname: '/head-injury/[id]', params: { id: currentCase.id } });
  });

  return (
    <SafetyScreen
      footer={
        blocker === null && <Button label={t('headInjury.closure.confirm')} onPress={submit} />
      }
    >
      <ScreenHeader
        navigation="close"
        fallbackHref="/safety"
        label={t('headInjury.closure.label', { date: currentCase.injuryDate })}
        title={t(`headInjury.closure.${kind}.title`)}
        description={t(`headInjury.closure.${kind}.description`)}
      />
      {blocker ? (
        <EmptyState
          icon="lock-closed"
          tone="warning"
          title={t(`headInjury.closure.${blocker}.title`)}
          message={t(`headInjury.closure.${blocker}.message`)}
          action={blocker === 'needsCheck' ? checkAction : undefined}
        />
      ) : (
        <>
          <Notice tone="warning" message={t('headInjury.closure.warning')} />
          <Field label={t('headInjury.closure.statementLabel')} error={fieldState.error?.message}>
            <Card variant="strong" padding="compact">
              <CheckboxRow
                label={t(`headInjury.closure.${kind}.statement`)}
                value={field.value}
                onChange={field.onChange}
              />
            </Card>
          </Field>
        </>
      )}
    </SafetyScreen>
  );
}

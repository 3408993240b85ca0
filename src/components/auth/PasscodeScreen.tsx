import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormErrors } from '@/hooks/ui/useFormErrors';
import { useVerifyPasscode } from '@/hooks/account/usePasscode';

import { PASSCODE_LENGTH, PasscodeInput } from './PasscodeInput';
import { ResendPasscodeButton } from './ResendPasscodeButton';

export function PasscodeScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'verify' });
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const showErrors = useFormErrors(form);
  const verification = useVerifyPasscode(email);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: (code) => code.length === PASSCODE_LENGTH || t('incomplete') },
  });

  const submit = form.handleSubmit(({ code }) =>
    verification.mutate(code, { onError: showErrors }),
  );

  function handleChange(code: string): void {
    // Every submission uses one of the passcode's five attempts.
    if (code === field.value || verification.isPending) return;
    form.clearErrors();
    field.onChange(code);
    if (code.length === PASSCODE_LENGTH) void submit();
  }

  return (
    <Screen
      footer={
        <Button
          label={t('submit')}
          isLoading={verification.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <ScreenHeader
        navigation="back"
        fallbackHref="/welcome"
        label={t('label')}
        title={t('title')}
        description={t('description', { email })}
      />
      <PasscodeInput
        label={t('code')}
        hint={t('hint')}
        error={fieldState.error?.message}
        value={field.value}
        onChange={handleChange}
      />
      <FormError control={form.control} />
      <ResendPasscodeButton email={email} onSent={() => form.reset()} onError={showErrors} />
    </Screen>
  );
}

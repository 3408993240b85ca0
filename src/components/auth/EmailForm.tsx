import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { isEmailAddress } from '@/domain/account/email';
import { useFormErrors } from '@/hooks/ui/useFormErrors';
import { useRequestPasscode } from '@/hooks/account/usePasscode';

import { EMAIL_INPUT_PROPS } from './emailInputProps';

export function EmailForm(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const form = useForm({ defaultValues: { email: '' } });
  const showErrors = useFormErrors(form);
  const passcodeRequest = useRequestPasscode();

  const submit = form.handleSubmit((values) => {
    const email = values.email.trim();
    passcodeRequest.mutate(email, {
      onSuccess: () => router.push({ pathname: '/verify', params: { email } }),
      onError: showErrors,
    });
  });

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        rules={{ validate: (email) => isEmailAddress(email) || t('invalidEmail') }}
        label={t('welcome.email')}
        isLabelHidden
        placeholder={t('welcome.email')}
        autoComplete="email"
        onSubmitEditing={() => void submit()}
      />
      <FormError control={form.control} />
      <Button
        label={t('welcome.submit')}
        isLoading={passcodeRequest.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}

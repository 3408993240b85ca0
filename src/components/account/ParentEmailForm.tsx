import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS } from '@/components/auth/emailInputProps';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { isEmailAddress } from '@/domain/account/email';
import { useAccount } from '@/hooks/account/useAccount';
import { useRequestApproval } from '@/hooks/account/useAccountActions';
import { useFormErrors } from '@/hooks/ui/useFormErrors';

export function ParentEmailForm({ onSent }: { onSent: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const form = useForm({ defaultValues: { parentEmail: useAccount().parentEmail ?? '' } });
  const showErrors = useFormErrors(form);
  const approvalRequest = useRequestApproval();

  const submit = form.handleSubmit(({ parentEmail }) =>
    approvalRequest.mutate(parentEmail.trim(), { onSuccess: onSent, onError: showErrors }),
  );

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="parentEmail"
        rules={{ validate: (email) => isEmailAddress(email) || t('auth:invalidEmail') }}
        label={t('approval.parentEmail')}
        hint={t('approval.parentEmailHint')}
        autoComplete="off"
        onSubmitEditing={() => void submit()}
      />
      <FormError control={form.control} />
      <Button
        label={t('approval.send')}
        icon="mail"
        isLoading={approvalRequest.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}

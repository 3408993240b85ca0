import { useForm, type UseFormReturn } from 'react-hook-form';

import type { AccountUpdate } from '@/services/api/account';

import { useAccount } from './useAccount';
import { useSaveAccount } from './useAccountActions';
import { useFormErrors } from '@/hooks/ui/useFormErrors';

interface AccountForm {
  form: UseFormReturn<AccountUpdate>;
  isSaving: boolean;
  saveAccount(values: AccountUpdate, onSaved: () => void): void;
}

/** The form behind `AccountFields`, filled from the signed-in account. */
export function useAccountForm(): AccountForm {
  const { firstName, dateOfBirth, country } = useAccount();
  const form = useForm<AccountUpdate>({
    defaultValues: {
      firstName: firstName ?? '',
      dateOfBirth: dateOfBirth ?? undefined,
      country: country ?? undefined,
    },
  });
  const showErrors = useFormErrors(form);
  const { mutate, isPending } = useSaveAccount();

  return {
    form,
    isSaving: isPending,
    saveAccount: (values, onSaved) =>
      mutate(
        { ...values, firstName: values.firstName.trim() },
        { onSuccess: onSaved, onError: showErrors },
      ),
  };
}

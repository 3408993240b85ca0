import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/services/api/errors';

import { useErrorMessage } from './useErrorMessage';

/** Returns the function that shows a failed API call at the fields it names, or else in `errors.root`. */
export function useFormErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const fieldErrors = Object.entries(toApiError(error).fields).filter(
      ([name]) => name in form.getValues(),
    );
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    for (const [name, message] of fieldErrors)
      form.setError(name as FieldPath<Values>, { message });
  };
}

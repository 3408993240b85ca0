import { useTranslation } from 'react-i18next';

import { toApiError } from '@/services/api/errors';

/** Returns the function that words a failed API call for the player. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const { status, code } = toApiError(error);
    if (status === 429) return t('errors.rateLimited');
    if (code === 'unreachable' || (status !== null && status > 500)) return t('errors.unreachable');
    return t('errors.unexpected');
  };
}

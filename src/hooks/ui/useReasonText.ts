import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reason } from '@/types/records';

/** Returns the function that turns a reason into its sentence. */
export function useReasonText(): (reason: Reason) => string {
  const { t } = useTranslation('reasons');
  return useCallback(
    // A stored reason may come from a newer version of the app, with a code that this one lacks.
    (reason) =>
      t(reason.code as ParseKeys<'reasons'>, {
        ...reason.values,
        defaultValue: t('reason.unknown', { ns: 'ui' }),
      }),
    [t],
  );
}

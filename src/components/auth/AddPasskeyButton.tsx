import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { useRegisterPasskey } from '@/hooks/account/usePasskeys';

export function AddPasskeyButton(
  props: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>,
): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const registration = useRegisterPasskey();
  return (
    <>
      {registration.isError && (
        <Notice tone="danger" message={getErrorMessage(registration.error)} />
      )}
      <Button
        {...props}
        label={t('passkeys.add')}
        icon="key"
        isLoading={registration.isPending}
        onPress={() => registration.mutate()}
      />
    </>
  );
}

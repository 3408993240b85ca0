import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePasskeySignIn } from '@/hooks/account/usePasskeys';

export function PasskeySignInButton(): ReactElement {
  const { t } = useTranslation('auth');
  const signIn = usePasskeySignIn();
  return (
    <>
      <Button
        label={t('welcome.passkey')}
        icon="key"
        variant="secondary"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.isError && <Notice tone="danger" message={t('passkeys.signInFailed')} />}
    </>
  );
}

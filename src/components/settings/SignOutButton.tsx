import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAuth } from '@/hooks/account/useAuth';
import { useSync } from '@/hooks/sync/useSync';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { signOut } = useAuth();
  const { unsentCount, rejectedCount, syncNow } = useSync();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = unsentCount + rejectedCount;

  function requestSignOut(): void {
    // The warning clears by itself if this sync gets through.
    void syncNow();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t('action')}
        icon="log-out-outline"
        variant="secondary"
        onPress={requestSignOut}
        className="mt-2"
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('title')}
        message={count > 0 ? t('unsent', { count }) : t('message')}
        confirmLabel={t(count > 0 ? 'confirmUnsent' : 'action')}
        isDestructive={count > 0}
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { toCalendarDate } from '@/domain/calendar';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { usePasskeys, useRemovePasskey } from '@/hooks/account/usePasskeys';
import type { Passkey } from '@/services/api/passkeys';

function RemovePasskeySheet({
  passkey,
  onClose,
}: {
  passkey: Passkey;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const removal = useRemovePasskey();
  return (
    <ConfirmSheet
      visible
      title={t('passkeys.removeTitle')}
      message={t('passkeys.removeMessage', { name: passkey.name })}
      confirmLabel={t('common:actions.remove')}
      isDestructive
      isLoading={removal.isPending}
      error={removal.isError ? getErrorMessage(removal.error) : undefined}
      onConfirm={() => removal.mutate(passkey.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function PasskeyList(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'passkeys' });
  const getErrorMessage = useErrorMessage();
  const query = usePasskeys();
  const [removedId, setRemovedId] = useState<string | null>(null);

  if (query.isPending) return <Skeleton count={2} />;
  if (query.isError)
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  if (query.data.length === 0)
    return <EmptyState icon="finger-print" title={t('emptyTitle')} message={t('emptyMessage')} />;

  const passkeyToRemove = query.data.find(({ id }) => id === removedId);
  return (
    <>
      <ListGroup>
        {query.data.map(({ id, name, createdAt, lastUsedAt }) => (
          <ListRow
            key={id}
            icon="key"
            tone="accent"
            title={name}
            subtitle={t(lastUsedAt ? 'usedOn' : 'addedOn', {
              date: toCalendarDate(new Date(lastUsedAt ?? createdAt)),
            })}
            trailing={
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={t('remove', { name })}
                onPress={() => setRemovedId(id)}
              />
            }
          />
        ))}
      </ListGroup>
      {passkeyToRemove && (
        <RemovePasskeySheet passkey={passkeyToRemove} onClose={() => setRemovedId(null)} />
      )}
    </>
  );
}

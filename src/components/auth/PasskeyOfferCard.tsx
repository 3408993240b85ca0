import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { usePasskeyOfferStore } from '@/store/passkeyOfferStore';

import { AddPasskeyButton } from './AddPasskeyButton';

/** Offers a passkey after a sign-in by passcode. */
export function PasskeyOfferCard(): ReactElement | null {
  const { t } = useTranslation('auth', { keyPrefix: 'passkeys' });
  const isOffered = usePasskeyOfferStore((state) => state.isOffered);
  if (!isOffered) return null;

  return (
    <Card padding="none" className="gap-1 px-3.5 pb-3.5">
      <ListRow
        icon="finger-print"
        title={t('offerTitle')}
        subtitle={t('offerMessage')}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            tone="muted"
            label={t('offerDismiss')}
            onPress={() => usePasskeyOfferStore.setState({ isOffered: false })}
          />
        }
      />
      <AddPasskeyButton variant="secondary" size="small" />
    </Card>
  );
}

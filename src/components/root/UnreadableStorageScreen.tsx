import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';

export function UnreadableStorageScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  return (
    <MessageScreen
      isKickWide
      label={t('common:appName')}
      title={t('storage.unreadableTitle')}
      message={t('storage.unreadableMessage')}
      footer={<Button label={t('common:actions.retry')} onPress={onRetry} />}
    />
  );
}

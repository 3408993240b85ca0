import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation('ui', { keyPrefix: 'notFound' });
  const router = useRouter();
  return (
    <MessageScreen
      label={t('label')}
      title={t('title')}
      message={t('message')}
      isFailure
      footer={<Button label={t('action')} onPress={() => router.dismissTo('/')} />}
    />
  );
}

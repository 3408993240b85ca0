import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/ui/UnavailableScreen';

export function SessionNotFound(): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'notFound' });
  const router = useRouter();
  return (
    <UnavailableScreen
      navigation="close"
      headerTitle={t('header')}
      icon="barbell"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

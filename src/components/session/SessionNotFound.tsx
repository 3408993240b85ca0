import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SessionNotFound(): ReactElement {
  const { t } = useTranslation('session', { keyPrefix: 'notFound' });
  const router = useRouter();
  return (
    <Screen>
      <ScreenHeader navigation="close" title={t('header')} />
      <EmptyState
        icon="barbell"
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

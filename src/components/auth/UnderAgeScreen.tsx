import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useAuthStore } from '@/store/authStore';

import { SafetyAdviceLink } from './SafetyAdviceLink';

export function UnderAgeScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'underAge' });
  return (
    <MessageScreen label={t('label')} title={t('title')} message={t('message')}>
      <Button
        label={t('action')}
        variant="secondary"
        onPress={() => useAuthStore.setState({ signOutCause: null })}
      />
      <SafetyAdviceLink />
    </MessageScreen>
  );
}

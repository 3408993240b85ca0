import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailForm } from '@/components/auth/EmailForm';
import { PasskeySignInButton } from '@/components/auth/PasskeySignInButton';
import { SafetyAdviceLink } from '@/components/auth/SafetyAdviceLink';
import { UnderAgeScreen } from '@/components/auth/UnderAgeScreen';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { Notice } from '@/components/ui/Notice';
import { useAuthStore } from '@/store/authStore';

export default function WelcomeRoute(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const signOutCause = useAuthStore((state) => state.signOutCause);
  if (signOutCause === 'underAge') return <UnderAgeScreen />;

  return (
    <MessageScreen
      label={t('common:appName')}
      title={t('welcome.title')}
      message={t('welcome.message')}
    >
      {signOutCause && <Notice message={t(`signOutCause.${signOutCause}`)} />}
      <EmailForm />
      <PasskeySignInButton />
      <SafetyAdviceLink />
    </MessageScreen>
  );
}

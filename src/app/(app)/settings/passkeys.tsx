import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPasskeyButton } from '@/components/auth/AddPasskeyButton';
import { PasskeyList } from '@/components/settings/PasskeyList';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { Screen } from '@/components/ui/Screen';

export default function PasskeysRoute(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'passkeys' });
  return (
    <Screen footer={<AddPasskeyButton />}>
      <SettingsHeader title={t('title')} description={t('description')} />
      <PasskeyList />
    </Screen>
  );
}

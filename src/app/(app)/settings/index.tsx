import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSettings } from '@/components/settings/AboutSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DeviceSettings } from '@/components/settings/DeviceSettings';
import { PlanSettings } from '@/components/settings/PlanSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader navigation="back" label={t('label')} title={t('title')} />
      <ProfileCard />
      <PlanSettings />
      <DeviceSettings />
      <AccountSettings />
      <AboutSettings />
      <SignOutButton />
    </Screen>
  );
}

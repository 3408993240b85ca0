import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionFields } from '@/components/account/PositionFields';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { Screen } from '@/components/ui/Screen';

export default function PositionSettingsRoute(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <SettingsHeader title={t('rows.position')} description={t('autoSave')} />
      <PositionFields />
    </Screen>
  );
}

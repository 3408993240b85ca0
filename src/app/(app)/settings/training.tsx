import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OneRmModeField } from '@/components/account/OneRmModeField';
import { TrainingFields } from '@/components/account/TrainingFields';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { Screen } from '@/components/ui/Screen';

export default function TrainingSettingsRoute(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <SettingsHeader title={t('rows.training')} description={t('autoSave')} />
      <TrainingFields />
      <OneRmModeField />
    </Screen>
  );
}
